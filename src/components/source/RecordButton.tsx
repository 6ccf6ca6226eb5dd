import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADER_STRINGS } from '../../constants/strings/mainPanel';
import { addAlpha, COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useRecording } from '../../store';
import { formatTime } from '../formatTime';
import { usePolledValue } from '../hooks/usePolledValue';
import { usePanelMetrics } from '../panel/panelMetrics';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function ElapsedTime({ startedAtMs }: { readonly startedAtMs: number }): ReactElement {
  const elapsedTime = usePolledValue(
    useCallback(() => formatTime((Date.now() - startedAtMs) / 1000), [startedAtMs]),
  );
  return <Text variant="value">{elapsedTime}</Text>;
}

export function RecordButton(): ReactElement {
  const { compact } = usePanelMetrics();
  const startedAtMs = useRecording((state) => state.startedAtMs);
  const toggleRecording = useRecording((state) => state.toggleRecording);
  const recording = startedAtMs !== null;
  return (
    <Touchable
      aria-label={recording ? HEADER_STRINGS.stopRecording : HEADER_STRINGS.record}
      onPress={toggleRecording}
      style={[styles.button, !compact && styles.wideButton, recording && styles.recordingButton]}
    >
      <View style={recording ? styles.stopSymbol : styles.recordSymbol} />
      {recording && <ElapsedTime startedAtMs={startedAtMs} />}
      {!recording && !compact && <Text variant="label">{HEADER_STRINGS.record}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    borderColor: COLORS.track,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  wideButton: {
    minWidth: 100,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  recordingButton: { backgroundColor: addAlpha(COLORS.danger, 0.12), borderColor: COLORS.danger },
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
