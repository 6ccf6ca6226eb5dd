import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPECTRUM_STRINGS } from '../../constants/strings/mainPanel';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useHold, useSound } from '../../store';
import { useAccent } from '../AccentContext';
import { Card } from '../Card';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { DragReadout } from '../knob/DragReadout';
import { Text } from '../Text';
import { SpectrumPlot } from './SpectrumPlot';
import { getFrequencyPosition } from './SpectrumTrace';

const DECADE_FREQUENCIES_HZ = [100, 1000, 10_000];
const DETAILED_FREQUENCIES_HZ = [50, 100, 200, 500, 1000, 2000, 5000, 10_000];
const DETAILED_GRID_MIN_WIDTH = 520;
const LEGEND_MIN_HEIGHT = 96;

interface SpectrumDisplayProps {
  readonly playing: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

function GridLine({ frequencyHz }: { readonly frequencyHz: number }): ReactElement {
  return (
    <View style={[styles.gridLine, { left: `${getFrequencyPosition(frequencyHz) * 100}%` }]}>
      <Text allowFontScaling={false} variant="value" color={COLORS.secondary}>
        {frequencyHz < 1000 ? frequencyHz : `${frequencyHz / 1000}k`}
      </Text>
    </View>
  );
}

function LegendItem({
  label,
  color,
}: {
  readonly label: string;
  readonly color: string;
}): ReactElement {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text allowFontScaling={false} variant="value" color={COLORS.secondary}>
        {label}
      </Text>
    </View>
  );
}

/** The live input in grey and the held spectrum in the mode's accent. */
export function SpectrumDisplay({ playing, style }: SpectrumDisplayProps): ReactElement {
  const accent = useAccent();
  const [size, handleLayout] = useLayoutSize();
  const holding = useHold((state) => state.frozen || state.clearing);
  const dragging = useSound((state) => state.activeGestures.length > 0);
  const empty = !playing && !holding;
  const detailed = size.width >= DETAILED_GRID_MIN_WIDTH;

  return (
    <Card style={[styles.card, style]}>
      <View
        accessible
        role="img"
        aria-label={SPECTRUM_STRINGS.label}
        onLayout={handleLayout}
        style={styles.plot}
      >
        {(detailed ? DETAILED_FREQUENCIES_HZ : DECADE_FREQUENCIES_HZ).map((frequencyHz) => (
          <GridLine key={frequencyHz} frequencyHz={frequencyHz} />
        ))}
        <SpectrumPlot size={size} />
        {!empty && size.height >= LEGEND_MIN_HEIGHT && (
          <View style={styles.legend}>
            <LegendItem label={SPECTRUM_STRINGS.live} color={COLORS.inactive} />
            <LegendItem label={SPECTRUM_STRINGS.held} color={accent} />
          </View>
        )}
        {empty && !dragging && (
          <Text
            variant={detailed ? 'title' : 'caption'}
            color={COLORS.secondary}
            style={styles.welcome}
          >
            {SPECTRUM_STRINGS.welcome}
          </Text>
        )}
      </View>
      <DragReadout />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  plot: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  gridLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.xs,
    borderLeftColor: COLORS.line,
    borderLeftWidth: 1,
  },
  legend: {
    position: 'absolute',
    top: SPACING.xl,
    right: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 7, height: 7, borderRadius: RADIUS.round },
  welcome: {
    marginTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    backgroundColor: COLORS.card,
    textAlign: 'center',
  },
});
