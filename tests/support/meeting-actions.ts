import { screen, waitFor } from '@testing-library/react-native';

import { pickDateTime, pressButton } from '@/tests/support/screen-actions';

/** Opens the date or time field that has `label`, and picks `timestamp`. */
export async function pickFieldTime(label, timestamp) {
  await pressButton(new RegExp(`^${label}, `));
  await pickDateTime(timestamp);
}

export function waitForButtonRemoval(name) {
  return waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());
}

/** Presses a sheet's submit button, and waits until the sheet has closed. */
export async function submitSheet(buttonName) {
  await pressButton(buttonName);
  await waitForButtonRemoval(buttonName);
}
