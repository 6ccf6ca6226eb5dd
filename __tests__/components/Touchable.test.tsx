import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Touchable } from '../../src/components/Touchable';
import { fireGesture } from '../../test/ui/gestures';

function renderTouchable(props = {}) {
  const onPress = jest.fn();
  render(<Touchable onPress={onPress} {...props} />, { wrapper: GestureHandlerRootView });
  return onPress;
}

/** React Native and gesture-handler both receive it. */
function tapWithFirstFinger() {
  const surface = screen.getByTestId('second-finger-surface');
  fireEvent(surface, 'touchStart');
  fireEvent.press(surface);
  fireGesture('second-finger-tap');
}

describe('on Android', () => {
  beforeAll(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('a second finger presses the control', () => {
    const onPress = renderTouchable();
    fireGesture('second-finger-tap');
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('a first finger presses the control only once', () => {
    const onPress = renderTouchable();
    tapWithFirstFinger();
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('an earlier tap by a first finger does not block a second finger', () => {
    const onPress = renderTouchable();
    tapWithFirstFinger();
    fireGesture('second-finger-tap');
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('a disabled control takes no second finger', () => {
    renderTouchable({ disabled: true });
    expect(screen.queryByTestId('second-finger-surface')).toBeNull();
  });
});
