import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADER_STRINGS } from '../../constants/strings/mainPanel';
import { addAlpha, COLORS, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useRecording } from '../../store';
import { formatTime } from '../../utils/formatTime';
import { usePolledValue } from '../hooks/usePolledValue';
import { usePanelMetrics } from '../panel/panelMetrics';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function ElapsedTime({ startedAtMs }: { readonly startedAtMs: number }): ReactElement {
  const elapsedTime = usePolledValue(
    useCallback(() => formatTime((Date.now() - startedAtMs) / 1000), [startedAtMs]),
  );
  return (
    <Text role="timer" variant="value">
      {elapsedTime}
    </Text>
  );
}

export function RecordButton(): ReactElement {
  const { compact } = usePanelMetrics();
  const startedAtMs = useRecording((state) => state.startedAtMs);
  const toggleRecording = useRecording((state) => state.toggleRecording);
  const recording = startedAtMs !== null;
  const faceStyle = [styles.face, !compact && styles.wideFace];
  return (
    <View>
      {/* Outside the button, because a screen reader does not read a button's children. */}
      {recording && (
        <View style={[faceStyle, styles.recordingFace]}>
          <View style={styles.stopSymbol} />
          <ElapsedTime startedAtMs={startedAtMs} />
        </View>
      )}
      <Touchable
        aria-label={recording ? HEADER_STRINGS.stopRecording : HEADER_STRINGS.record}
        onPress={toggleRecording}
        style={recording ? styles.stopButton : faceStyle}
      >
        {!recording && <View style={styles.recordSymbol} />}
        {!recording && !compact && <Text variant="label">{HEADER_STRINGS.record}</Text>}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    borderColor: COLORS.track,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  wideFace: {
    minWidth: 100,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  recordingFace: { borderColor: COLORS.danger },
  stopButton: {
    position: 'absolute',
    inset: 0,
    backgroundColor: addAlpha(COLORS.danger, 0.14),
    borderRadius: RADIUS.card,
  },
  recordSymbol: {
    width: 12,
    height: 12,
    backgroundColor: COLORS.danger,
    borderRadius: RADIUS.round,
  },
  stopSymbol: {
    width: 10,
    height: 10,
    marginVertical: 1,
    backgroundColor: COLORS.danger,
    borderRadius: 2,
  },
});
