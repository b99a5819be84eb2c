import { screen } from '@testing-library/react-native';

import { createChapterFixture } from '@/dev/backend/chapter-fixture';
import {
  createLecturer,
  createStudent,
  createSupervisionFixture,
} from '@/dev/backend/supervision-fixture';
import { createInviteCode } from '@/tests/support/invite-code';
import { listRecords } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { failNextRequest } from '@/tests/support/request-faults';
import { fillField, pressButton, pressControl } from '@/tests/support/screen-actions';

describe('the first supervisor', () => {
  it('accepts a spaced lower-case code and a title with line breaks', async () => {
    const code = await createInviteCode(await createLecturer());
    const student = await createStudent();
    await renderApp({ user: student });
    await fillField('Invite code', `${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
    await fillField('Thesis title', ' Queue prediction\nfor  clinics ');

    await pressButton('Join supervision');

    await screen.findByText('Your thesis');
    expect(await listRecords('supervisions', { studentId: student.uid })).toMatchObject([
      { thesisTitle: 'Queue prediction for clinics' },
    ]);
  });

  it.each([
    ['OOOOOO', 'Code invalid or expired'],
    ['K7M', 'Enter all 6 characters of the code.'],
  ])('refuses code=%s at the field and keeps the title', async (code, expectedError) => {
    await renderApp({ user: await createStudent() });
    await fillField('Invite code', code);
    await fillField('Thesis title', 'Queue prediction');

    await pressButton('Join supervision');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Queue prediction')).toBeOnTheScreen();
  });

  it('opens Settings from the link form', async () => {
    await renderApp({ user: await createStudent() });

    await pressButton('Settings');

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  it('explains a pasted message that holds no code', async () => {
    await renderApp({ user: await createStudent() });

    await fillField('Invite code', 'See you on Monday');

    expect(await screen.findByText(/No code was found/)).toBeOnTheScreen();
  });
});

describe('a second supervisor', () => {
  async function enterSecondCode(student, lecturer) {
    const code = await createInviteCode(lecturer);
    await renderApp({ user: student, url: '/settings' });
    await pressButton('Add second supervisor');
    await fillField('Invite code', code);
    await screen.findByRole('checkbox', { name: 'Use the same chapter names' });
  }

  it('opens the new supervision with the same title and chapter names', async () => {
    const { student } = await createChapterFixture();
    await enterSecondCode(student, await createLecturer({ fullName: 'Budi Santoso' }));

    await pressButton('Join supervision');

    await screen.findByText('Budi Santoso');
    expect(await screen.findByRole('button', { name: 'Research Method' })).toBeOnTheScreen();
    expect(screen.getByText('Detecting rice leaf disease from phone photos')).toBeOnTheScreen();
  });

  it('starts without chapters when the student unchecks the option', async () => {
    const { student } = await createChapterFixture();
    await enterSecondCode(student, await createLecturer());
    await pressControl('checkbox', 'Use the same chapter names');

    await pressButton('Join supervision');

    expect(await screen.findByText('Add your first chapter')).toBeOnTheScreen();
  });

  describe('after the chapter copy has failed', () => {
    async function linkWithFailedChapterCopy() {
      const { student } = await createChapterFixture();
      await enterSecondCode(student, await createLecturer({ fullName: 'Budi Santoso' }));
      failNextRequest(/createChapters/);
      await pressButton('Join supervision');
      await screen.findByText("You've joined. The chapter names haven't been added yet.");
    }

    it('adds the chapters on a retry without redeeming the code again', async () => {
      await linkWithFailedChapterCopy();

      await pressButton('Continue');

      await screen.findByText('Budi Santoso');
      expect(await screen.findByRole('button', { name: 'Research Method' })).toBeOnTheScreen();
    });

    it('removes the title field, which a retry would not save', async () => {
      await linkWithFailedChapterCopy();

      expect(screen.queryByLabelText('Thesis title')).not.toBeOnTheScreen();
    });
  });

  it('explains the limit when another supervision has started meanwhile', async () => {
    const { student } = await createChapterFixture();
    await enterSecondCode(student, await createLecturer());
    await createSupervisionFixture({ student });

    await pressButton('Join supervision');

    expect(await screen.findByText(/You can have two active supervisions/)).toBeOnTheScreen();
  });

  it('explains a code from the first supervisor', async () => {
    const { student, lecturer } = await createChapterFixture();
    await enterSecondCode(student, lecturer);

    await pressButton('Join supervision');

    expect(await screen.findByText(/This lecturer already supervises you/)).toBeOnTheScreen();
  });
});
