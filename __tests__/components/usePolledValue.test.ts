import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { usePolledValue } from '../../src/components/hooks/usePolledValue';
import { advanceTimers } from '../../test/ui/events';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.useFakeTimers();

function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => listener(state));
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(useIsFocused).mockReturnValue(true);
});

test('it follows a change that comes after an idle period', () => {
  const readValue = jest.fn(() => 1);
  const { result } = renderHook(() => usePolledValue(readValue));
  advanceTimers(5000);
  readValue.mockReturnValue(2);
  advanceTimers(120);
  expect(result.current).toBe(2);
});

test('it polls a constant value at most 10 times a second', () => {
  const readValue = jest.fn(() => ({ level: 1 }));
  renderHook(() => usePolledValue(readValue));
  advanceTimers(1000);
  readValue.mockClear();
  advanceTimers(1000);
  expect(readValue.mock.calls.length).toBeLessThanOrEqual(10);
});

test('two values share one animation frame callback', () => {
  const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame');
  const readValue = () => 1;
  renderHook(() => [usePolledValue(readValue), usePolledValue(readValue)]);
  expect(requestFrame).toHaveBeenCalledTimes(1);
});

test('it keeps polling after another value has unmounted', () => {
  const readValue = jest.fn(() => 1);
  const other = renderHook(() => usePolledValue(readValue));
  const { result } = renderHook(() => usePolledValue(readValue));
  other.unmount();
  readValue.mockReturnValue(2);
  advanceTimers(120);
  expect(result.current).toBe(2);
});

test('it does not poll while the screen is covered', () => {
  const readValue = jest.fn(() => 1);
  const { rerender } = renderHook(() => usePolledValue(readValue));
  jest.mocked(useIsFocused).mockReturnValue(false);
  rerender({});
  readValue.mockClear();
  advanceTimers(1000);
  expect(readValue).not.toHaveBeenCalled();
});

test.each(['inactive', 'background'])('it does not poll while the app state is %s', (state) => {
  const readValue = jest.fn(() => 1);
  renderHook(() => usePolledValue(readValue));
  changeAppState(state);
  readValue.mockClear();
  advanceTimers(1000);
  expect(readValue).not.toHaveBeenCalled();
});

test('it polls again when the app returns to the foreground', () => {
  const readValue = jest.fn(() => 1);
  const { result } = renderHook(() => usePolledValue(readValue));
  changeAppState('background');
  changeAppState('active');
  readValue.mockReturnValue(2);
  advanceTimers(120);
  expect(result.current).toBe(2);
});
