import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled control and presses it. `name` also matches any text inside it. */
export async function pressControl(role, name) {
  const options = { name, disabled: false };
  await screen.findByRole(role, options);
  // The control can remount while the promise settles, so it is looked up again.
  await act(async () => fireEvent.press(screen.getByRole(role, options)));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses twice, with no render between the presses. */
export async function doublePressButton(name) {
  const button = await screen.findByRole('button', { name });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function pickDateTime(timestamp) {
  const picker = await screen.findByTestId('date-time-picker');
  await act(async () => picker.props.onConfirm(timestamp));
}

export function setOnline(services, isOnline) {
  return act(async () => services.connectivity.setOnline(isOnline));
}
