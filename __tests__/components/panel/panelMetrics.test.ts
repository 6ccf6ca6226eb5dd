import { getPanelMetrics } from '../../../src/components/panel/panelMetrics';

test.each([
  [320, 640, 'portrait'],
  [390, 780, 'portrait'],
  [844, 390, 'landscape'],
  [820, 1180, 'tablet'],
  [1024, 1366, 'tablet'],
  [1180, 820, 'desktop'],
  [1440, 900, 'desktop'],
])('%d×%d has the %s arrangement', (width, height, expected) => {
  expect(getPanelMetrics({ width, height }, 1).arrangement).toBe(expected);
});

test('large text puts the knobs in tabs where they no longer fit side by side', () => {
  expect(getPanelMetrics({ width: 1024, height: 768 }, 2).compact).toBe(true);
});
