import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Meters } from '../../audio/AudioEngine';
import { SOURCE_STRINGS } from '../../constants/strings/mainPanel';
import { COLORS, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useStandaloneServices } from '../../store';
import { clamp } from '../../utils/clamp';
import { FixedPaintBounds } from '../FixedPaintBounds';
import { usePolledValue } from '../hooks/usePolledValue';
import { usePanelMetrics } from '../panel/panelMetrics';
import { Text } from '../Text';

const SIGNALS = ['input', 'output'] as const;
const FLOOR_DB = -60;
const WARNING_DB = -3;
const CLIPPING_DB = -0.5;
const FALL_DB_PER_MS = 0.04;
const RESOLUTION_DB = 0.25;
const ACCESSIBLE_VALUE_INTERVAL_MS = 1000 / 6;
const THICKNESS = 5;

interface MeterBarProps {
  readonly signal: keyof Meters;
  readonly vertical?: boolean;
}

function getLevelColor(levelDb: number): string {
  if (levelDb >= CLIPPING_DB) return COLORS.danger;
  return levelDb >= WARNING_DB ? COLORS.warning : COLORS.success;
}

function useLevelDb(signal: keyof Meters, intervalMs?: number): number {
  const { engine } = useStandaloneServices();
  const readLevel = useMemo(() => {
    let displayedDb = FLOOR_DB;
    return (elapsedMs: number) => {
      const peakDb = 20 * Math.log10(engine.getMeters()[signal]);
      displayedDb = clamp(Math.max(peakDb, displayedDb - FALL_DB_PER_MS * elapsedMs), FLOOR_DB, 0);
      return Math.round(displayedDb / RESOLUTION_DB) * RESOLUTION_DB;
    };
  }, [engine, signal]);
  return usePolledValue(readLevel, intervalMs);
}

/** Not a `Rect` or a scaled view: Chromium assigns compositor layers again when either changes. */
function MeterFill({ signal, vertical }: MeterBarProps): ReactElement {
  const levelDb = useLevelDb(signal);
  const percent = (100 * (1 - levelDb / FLOOR_DB)).toFixed(1);
  const path = vertical ? `M0 100v-${percent}H100V100Z` : `M0 0h${percent}V100H0Z`;
  return <Path testID={`${signal}-meter-fill`} d={path} fill={getLevelColor(levelDb)} />;
}

function MeterBar({ signal, vertical = false }: MeterBarProps): ReactElement {
  const levelDb = useLevelDb(signal, ACCESSIBLE_VALUE_INTERVAL_MS);
  return (
    <View
      accessible
      role="meter"
      aria-label={SOURCE_STRINGS.meters[signal].name}
      aria-valuemin={FLOOR_DB}
      aria-valuemax={0}
      aria-valuenow={Math.round(levelDb)}
      style={[styles.track, vertical ? styles.verticalTrack : styles.horizontalTrack]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <FixedPaintBounds />
        <MeterFill signal={signal} vertical={vertical} />
      </Svg>
    </View>
  );
}

export function LevelMeters({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement {
  const { fontScale } = usePanelMetrics();
  return (
    <View style={[styles.meters, style]}>
      {SIGNALS.map((signal) => (
        <View key={signal} style={styles.row}>
          <Text
            aria-hidden
            variant="value"
            color={COLORS.secondary}
            style={{ width: SPACING.xxl * fontScale }}
          >
            {SOURCE_STRINGS.meters[signal].label}
          </Text>
          <MeterBar signal={signal} />
        </View>
      ))}
    </View>
  );
}

/** Input on the left and output on the right, for a row with no room for labels. */
export function VerticalLevelMeters(): ReactElement {
  return (
    <View style={styles.verticalMeters}>
      {SIGNALS.map((signal) => (
        <MeterBar key={signal} signal={signal} vertical />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meters: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
  },
  verticalMeters: { flexDirection: 'row', gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { overflow: 'hidden', backgroundColor: COLORS.line, borderRadius: RADIUS.round },
  horizontalTrack: { flex: 1, height: THICKNESS },
  verticalTrack: { width: THICKNESS, height: TOUCH_TARGET - SPACING.sm },
});
