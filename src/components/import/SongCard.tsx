import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportedSong } from '../../audio/AudioEngine';
import { IMPORT_STRINGS as STRINGS } from '../../constants/strings/import';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useSettings, useSong } from '../../store';
import { formatSampleRate } from '../../utils/formatSampleRate';
import { formatPreciseTime } from '../../utils/formatTime';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { SeekableWaveform } from '../Waveform';
import { SongDamageBanner } from './SongDamageBanner';

interface SongCardProps {
  readonly song: ImportedSong;
  readonly waveform: Float32Array | null;
  /** Must be memoized. */
  readonly getPositionSec: () => number;
  readonly onSeek: (timeSec: number) => void;
}

export function SongCard({ song, waveform, getPositionSec, onSeek }: SongCardProps): ReactElement {
  const loop = useSettings((state) => state.loop);
  const setLoop = useSong((state) => state.setLoop);
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="title" numberOfLines={3}>
        {song.name}
      </Text>
      <SongDamageBanner song={song} />
      <View style={styles.waveformFrame}>
        <SeekableWaveform
          peaks={waveform}
          durationSec={song.durationSec}
          getPositionSec={getPositionSec}
          onSeek={onSeek}
          style={styles.waveform}
        />
      </View>
      <FactRow
        facts={[
          { label: STRINGS.duration, value: formatPreciseTime(song.durationSec) },
          { label: STRINGS.sampleRate, value: formatSampleRate(song.sampleRate) },
          { label: STRINGS.channels, value: STRINGS.describeChannels(song.channels) },
        ]}
      />
      <SwitchRow
        label={STRINGS.loop}
        description={STRINGS.loopDescription}
        value={loop}
        onChange={setLoop}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  waveformFrame: {
    padding: SPACING.sm,
    backgroundColor: COLORS.background,
    borderRadius: RADIUS.inner,
  },
  waveform: { height: 96 },
});
