import { render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { Dialog } from '../../src/components/Dialog';

test("on iOS the width limit applies to Paper's outer view, which draws the background", () => {
  render(<Dialog visible title="Delete" actions={[]} onDismiss={jest.fn()} />, {
    wrapper: PaperProvider,
  });
  expect(screen.getByTestId('modal-surface-outer-layer')).toHaveStyle({ width: 420 });
});
