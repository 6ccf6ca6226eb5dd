import { screen } from '@testing-library/react-native';

export function getKnob(name: string) {
  return screen.getByRole('adjustable', { name });
}

export function getPad() {
  return screen.getByTestId('freeze-pad');
}

export function getPadButton() {
  return screen.getByRole('button', { name: 'Freeze' });
}
