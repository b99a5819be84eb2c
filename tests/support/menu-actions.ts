import { act, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { pressButton, pressControl } from '@/tests/support/screen-actions';

/** Opens a menu, presses an item and reports the modal's dismissal, which iOS waits for. */
export async function selectMenuItem(itemName, buttonName = 'More actions') {
  await pressButton(buttonName);
  const modal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);

  await pressControl('menuitem', itemName);
  if (Platform.OS === 'ios') {
    await act(async () => modal.props.onDismiss());
  }
}
