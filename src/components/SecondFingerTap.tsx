import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/**
 * For Android, where React Native sends every finger's events to the first finger's view: a
 * `Pressable` gets none while the pad or a knob is held. This covers its parent, and calls `onTap`
 * for the taps that only gesture-handler received.
 */
export function SecondFingerTap({ onTap }: { readonly onTap: () => void }): ReactElement {
  const hasReceivedTouch = useRef(false);
  const gesture = Gesture.Tap()
    .runOnJS(true)
    .withTestId('second-finger-tap')
    .onFinalize((_event, succeeded) => {
      if (succeeded && !hasReceivedTouch.current) onTap();
      hasReceivedTouch.current = false;
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="second-finger-surface"
        collapsable={false}
        onTouchStart={() => (hasReceivedTouch.current = true)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
