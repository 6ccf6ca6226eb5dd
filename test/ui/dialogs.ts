import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** A dialog's button can have the same name as one on the screen behind it. */
export function pressDialogButton(name: string) {
  const dialog = within(screen.UNSAFE_getByType(Modal));
  return act(async () => void fireEvent.press(dialog.getByRole('button', { name })));
}
