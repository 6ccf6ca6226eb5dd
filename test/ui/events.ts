import { setImmediate } from 'node:timers/promises';

import { act, fireEvent, screen } from '@testing-library/react-native';

export function pressControl(role: string, name: string | RegExp) {
  return act(async () => void fireEvent.press(screen.getByRole(role, { name })));
}

export function createKeyEvent(key: string, overrides = {}) {
  return {
    key,
    shiftKey: false,
    preventDefault: jest.fn(),
    stopPropagation: jest.fn(),
    ...overrides,
  };
}

export function fireAccessibilityAction(element, actionName: string) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function fireLayout(element, width: number, height: number) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width, height } } });
  // gesture-handler applies a changed gesture in a real immediate, even with fake timers.
  await act(() => setImmediate());
}

export function advanceTimers(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}
