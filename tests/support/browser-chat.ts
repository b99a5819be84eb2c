import { expect } from '@playwright/test';

/** Types `text` in the composer, presses Send and waits until the composer is empty. */
export async function submitMessage(page, t, text) {
  const input = page.getByRole('textbox', { name: t('chat.message') });

  await input.fill(text);
  await page.getByRole('button', { name: t('chat.send'), exact: true }).click();
  await expect(input).toHaveValue('');
}

export function findInThread(page, text) {
  return page.getByTestId('message-list').getByText(text, { exact: true });
}

/** The distance of `text` from the top edge of the list. */
export async function getRowOffset(page, text) {
  const textBox = await findInThread(page, text).boundingBox();
  const listBox = await page.getByTestId('message-list').boundingBox();

  return textBox.y - listBox.y;
}
