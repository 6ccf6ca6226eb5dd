import { memo, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

type GestureSurfaceProps = Pick<ComponentProps<typeof GestureDetector>, 'gesture' | 'touchAction'>;

/**
 * Covers its parent and receives `gesture`. As a separate view, it is not reconfigured each time
 * the parent renders, and gesture-handler does not turn the parent's key presses into taps.
 */
export const GestureSurface = memo(function GestureSurface(props: GestureSurfaceProps) {
  return (
    <GestureDetector enableContextMenu={false} {...props}>
      <View collapsable={false} style={styles.surface} />
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, cursor: 'pointer' },
});
