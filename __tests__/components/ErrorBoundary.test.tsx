import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { Text } from '../../src/components/Text';

test('a rendering error shows its cause, and the button mounts the children again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) throw new Error('Invalid layout');
    return <Text>Panel</Text>;
  }
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Invalid layout')).toBeOnTheScreen();

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Reopen the panel' }));
  expect(screen.getByText('Panel')).toBeOnTheScreen();
});
