import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { DAY_MS, HOUR_MS } from '@/domain/time';
import { renderLogHtml } from '@/lib/supervision-log/log-html';
import { createI18n } from '@/locales/create-i18n';

const MARKUP = '<b>R&D</b> {{name}} $t(common.save) &amp;';
const FIRST_HELD_AT = Date.parse('2026-03-04T10:00+07:00');
const ADVICE =
  'Jelaskan cara pengambilan 1.200 foto di empat kecamatan, lalu bandingkan hasilnya dalam satu tabel. ';

const SUPERVISION = {
  studentName: 'Ni Made Ayu Lestari Dwipayani',
  studentIdNumber: 'D121201045',
  lecturerName: 'Dr. Ir. Sri Wahyuni, M.Kom.',
  lecturerIdNumber: '19850312 201012 2 001',
  thesisTitle: ''.padEnd(200, 'Deteksi Penyakit Daun Padi dari Foto Ponsel dengan CNN Ringan '),
  requiredLogEntryCount: 8,
};

/** A row's text starts with `Topic-N.` and ends with `End-N.`, which locate it in the PDF. */
function buildLogEntry(rowNumber, topic, advice) {
  const heldAt = FIRST_HELD_AT + rowNumber * 7 * DAY_MS;

  return {
    heldAt,
    signedAt: heldAt + HOUR_MS,
    topic: `Topic-${rowNumber}. ${topic}`,
    advice: `${advice} End-${rowNumber}.`,
  };
}

function buildLogEntries(rowCount) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildLogEntry(index + 1, 'Metode penelitian', ADVICE.repeat(index % 7 === 3 ? 9 : 1)),
  );
}

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

/** Returns the text of each page, without the whitespace that line wrapping changes. */
async function printLog(page, locale, logEntries, supervision = SUPERVISION) {
  const path = test.info().outputPath('log.pdf');
  const exportedAt = Date.parse('2027-01-11T08:00+07:00');

  await page.setContent(
    renderLogHtml(createI18n(locale).t, { supervision, logEntries, locale, exportedAt }),
  );
  await page.pdf({ path, preferCSSPageSize: true });

  const text = execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' });
  return text.split('\f').slice(0, -1).map(removeWhitespace);
}

function listWholeRowNumbers(pageTexts) {
  return pageTexts.flatMap((pageText) =>
    [...pageText.matchAll(/Topic-(\d+)\..*?End-\1\./g)].map((match) => Number(match[1])),
  );
}

for (const locale of ['en', 'id']) {
  const { t } = createI18n(locale);

  test.describe(`locale=${locale}`, () => {
    for (const rowCount of [0, 8, 40]) {
      test(`prints the title, ${rowCount} unsplit rows and the signature block`, async ({
        page,
      }) => {
        const logEntries = buildLogEntries(rowCount);

        const pageTexts = await printLog(page, locale, logEntries);

        expect(pageTexts[0]).toContain(removeWhitespace(SUPERVISION.thesisTitle));
        expect(listWholeRowNumbers(pageTexts)).toEqual(logEntries.map((_, index) => index + 1));
        expect(pageTexts.at(-1)).toContain(removeWhitespace(t('supervisionLog.pdf.placeAndDate')));
        expect(pageTexts.at(-1)).toContain(removeWhitespace(SUPERVISION.lecturerIdNumber));
      });
    }

    test('repeats the table header on every page', async ({ page }) => {
      const expectedHeader = removeWhitespace(t('supervisionLog.pdf.topicAndAdvice'));

      const pageTexts = await printLog(page, locale, buildLogEntries(40));

      expect(pageTexts.length).toBeGreaterThan(1);
      expect(pageTexts.filter((pageText) => !pageText.includes(expectedHeader))).toEqual([]);
    });

    test('prints markup as text in every field that a user types', async ({ page }) => {
      const typedFields = {
        studentName: MARKUP,
        studentIdNumber: MARKUP,
        lecturerName: MARKUP,
        lecturerIdNumber: MARKUP,
        thesisTitle: MARKUP,
      };

      const [pageText] = await printLog(page, locale, [buildLogEntry(1, MARKUP, MARKUP)], {
        ...SUPERVISION,
        ...typedFields,
      });

      // Five details, the row's two texts, and two lines under each of the two signatures.
      expect(pageText.split(removeWhitespace(MARKUP)).length - 1).toBe(11);
    });
  });
}

test('fits a row with the longest topic and minutes, or 150 lines, on one page', async ({
  page,
}) => {
  const logEntries = [
    buildLogEntry(1, 'Metode penelitian', ADVICE),
    buildLogEntry(2, ''.padEnd(1000, ADVICE), ''.padEnd(4000, ADVICE)),
    buildLogEntry(3, 'Daftar perbaikan', '- Perbaiki tabel\n'.repeat(150)),
  ];

  const pageTexts = await printLog(page, 'id', logEntries);

  expect(listWholeRowNumbers(pageTexts)).toEqual([1, 2, 3]);
});
