import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import type { Services } from '../../src/services/Services';
import { PHONE_SIZE } from '../windowSizes';

/** Renders the whole app in a window of `size`, and resolves when the Main Panel is shown. */
export async function renderApp<AppServices extends Services>(
  services: AppServices,
  size = PHONE_SIZE,
) {
  const initialMetrics = {
    frame: { x: 0, y: 0, ...size },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
  };
  render(
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await screen.findByRole('button', { name: 'Freeze' }, { timeout: 30_000 });
  return services;
}
