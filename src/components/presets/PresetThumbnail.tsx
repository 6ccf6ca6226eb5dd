import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Interval, ParameterSet } from '../../constants/parameters';
import { addAlpha, COLORS, MODE_ACCENTS } from '../../constants/theme';

export const THUMBNAIL_WIDTH = 56;
const THUMBNAIL_HEIGHT = 36;
const MIN_HZ = 30;
const OCTAVE_COUNT = 8.5;
const RANGE_DB = 30;
const REFERENCE_PARTIALS_HZ = [165, 330, 495, 825, 1320];
const SHIMMER_RATIOS: Record<Interval, number> = { oct: 2, fifth: 1.5, octFifth: 3, twoOct: 4 };

function listPartials(params: ParameterSet): { frequencyHz: number; level: number }[] {
  const held = REFERENCE_PARTIALS_HZ.map((frequencyHz, index) => ({
    frequencyHz: frequencyHz * 2 ** (params.pitchSemitones / 12),
    level: (index + 1) ** (params.warp - 1),
  })).filter(({ level }) => level >= params.sparkle ** 2);
  const generations = params.mode === 'shimmer' ? [1, 2, 3, 4] : [];
  const highestHz = held[held.length - 1].frequencyHz;
  return held.concat(
    generations.map((generation) => ({
      frequencyHz: highestHz * SHIMMER_RATIOS[params.interval] ** generation,
      level: 0.6 * params.regen ** (generation - 1),
    })),
  );
}

function buildPath(params: ParameterSet): string {
  const partials = listPartials(params);
  const lobeOctaves = 0.13 + 0.6 * params.blur;
  const levels = Array.from({ length: THUMBNAIL_WIDTH + 1 }, (_, x) => {
    const hz = MIN_HZ * 2 ** ((x / THUMBNAIL_WIDTH) * OCTAVE_COUNT);
    const lobes = partials.map(
      ({ frequencyHz, level }) =>
        level * Math.exp(-((Math.log2(hz / frequencyHz) / lobeOctaves) ** 2)),
    );
    const tiltGain = (hz / 1000) ** (params.tiltDb / 24);
    const cutGain = 1 / Math.hypot(1, (params.lowCutHz / hz) ** 2, (hz / params.highCutHz) ** 2);
    return (Math.max(...lobes) + 0.03 + 0.07 * params.reverb) * tiltGain * cutGain;
  });
  const maxLevel = Math.max(...levels);
  const points = levels.map((level, x) => {
    const height =
      0.8 * THUMBNAIL_HEIGHT * Math.max(0, 1 + (20 * Math.log10(level / maxLevel)) / RANGE_DB);
    return `L${x} ${(THUMBNAIL_HEIGHT - height).toFixed(1)}`;
  });
  return `M-2 ${THUMBNAIL_HEIGHT + 1}${points.join('')}L${THUMBNAIL_WIDTH + 2} ${THUMBNAIL_HEIGHT + 1}`;
}

/** An illustration, not a measurement, of how `params` shape the spectrum of one held note. */
export function PresetThumbnail({ params }: { readonly params: ParameterSet }): ReactElement {
  const accent = MODE_ACCENTS[params.mode];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={THUMBNAIL_WIDTH} height={THUMBNAIL_HEIGHT}>
        <Path
          d={buildPath(params)}
          fill={addAlpha(accent, 0.24)}
          stroke={accent}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: COLORS.background, borderRadius: 8 },
});
