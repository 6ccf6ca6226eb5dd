import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Runs the gesture `testId` from touch-down to release. */
export function fireGesture(testId: string, event = {}) {
  act(() => fireGestureHandler(getByGestureTestId(testId), [{ state: State.ACTIVE, ...event }]));
}

/** Puts a finger down on the pan `testId`. Unlike `fireGestureHandler`, it leaves the pan open. */
export function beginPan(testId: string) {
  const { handlerTag } = getByGestureTestId(testId);
  let event = {
    handlerTag,
    state: State.UNDETERMINED as State,
    absoluteX: 0,
    absoluteY: 0,
    translationX: 0,
    translationY: 0,
  };

  function changeState(state: State) {
    const oldState = event.state;
    event = { ...event, state };
    act(() => DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState }));
  }

  changeState(State.BEGAN);
  changeState(State.ACTIVE);
  return {
    moveTo(translationX: number, translationY: number) {
      event = { ...event, translationX, translationY };
      act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
    },
    release: () => changeState(State.END),
    cancel: () => changeState(State.CANCELLED),
  };
}
