import { Alert } from 'react-native';

import { confirmationDialog } from '@/lib/device/confirmation-dialog';

function openDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

  const result = confirmationDialog.requestConfirmation({
    title: 'Delete Bab 1?',
    message: 'Its drafts will be removed.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });

  const [, , [cancelButton, confirmButton], options] = alertSpy.mock.lastCall;
  return { result, cancelButton, confirmButton, options };
}

it('labels and styles the buttons of a destructive confirmation', () => {
  expect(openDialog()).toMatchObject({
    cancelButton: { text: 'Cancel', style: 'cancel' },
    confirmButton: { text: 'Delete', style: 'destructive' },
  });
});

it.each([
  [true, 'confirmButton'],
  [false, 'cancelButton'],
])('resolves to %s when %s is pressed', async (expectedResult, buttonName) => {
  const dialog = openDialog();

  dialog[buttonName].onPress();

  expect(await dialog.result).toBe(expectedResult);
});

it('resolves to false when the dialog is dismissed', async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  expect(await result).toBe(false);
});
