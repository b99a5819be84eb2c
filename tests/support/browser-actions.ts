export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
