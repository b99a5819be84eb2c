import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/render-app';
import { pressButton } from '@/tests/support/screen-actions';
import { waitUntil } from '@/tests/support/wait-until';

/** `options.user` defaults to the fixture's student. */
export function renderChapter({ student, supervisionId, chapterId }, options = {}) {
  const url = `/supervisions/${supervisionId}/chapters/${chapterId}`;
  return renderApp({ user: student, url, ...options });
}

/** `options.user` defaults to the fixture's student. */
export function renderDraft({ student, supervisionId, draftId }, options = {}) {
  const url = `/supervisions/${supervisionId}/drafts/${draftId}`;
  return renderApp({ user: student, url, ...options });
}

/** Presses the button that shows the document picker, which returns `file`. */
export async function pickFile({ documentPicker }, file, buttonName = /^Upload version/) {
  documentPicker.pickDocument.mockResolvedValueOnce(file);
  await pressButton(buttonName);
}

export function waitUntilSheetCloses(title) {
  return waitUntil(() => !screen.queryByRole('heading', { name: title }));
}
