import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { useSong, useStandaloneServices } from '../../store';
import { formatTime } from '../../utils/formatTime';
import { usePolledValue } from '../hooks/usePolledValue';
import { Text } from '../Text';
import { SeekableWaveform } from '../Waveform';

/** The song's waveform, which seeks, and its position. */
export function SongControls(): ReactElement | null {
  const { engine } = useStandaloneServices();
  const { song, waveform, markers, seek } = useSong((state) => state);
  const getPositionSec = useCallback(() => engine.getSongPositionSec(), [engine]);
  const position = usePolledValue(
    useCallback(() => formatTime(getPositionSec()), [getPositionSec]),
  );
  if (!song) return null;
  return (
    <View style={styles.row}>
      <SeekableWaveform
        peaks={waveform}
        durationSec={song.durationSec}
        markers={markers}
        getPositionSec={getPositionSec}
        onSeek={seek}
        style={styles.waveform}
      />
      <Text variant="value" color={COLORS.secondary}>
        {`${position} / ${formatTime(song.durationSec)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  waveform: { flex: 1 },
});
