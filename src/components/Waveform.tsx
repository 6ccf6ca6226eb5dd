import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import type { Marker } from '../audio/AudioEngine';
import { isCaptureMarker } from '../audio/isCaptureMarker';
import { COMMON_STRINGS } from '../constants/strings/common';
import { COLORS, RADIUS, TOUCH_TARGET } from '../constants/theme';
import { clamp } from '../utils/clamp';
import { formatTime } from '../utils/formatTime';
import { useAccent } from './AccentContext';
import { GestureSurface } from './GestureSurface';
import { useLayoutSize, type Size } from './hooks/useLayoutSize';
import { usePolledValue } from './hooks/usePolledValue';
import { createSliderProps } from './sliderProps';

const BAR_WIDTH = 2;
const BAR_PITCH = 4;
const BAR_INSET = 7;
const SEEK_STEP_SEC = 5;
const DRAG_THRESHOLD = 4;

interface WaveformProps {
  /** Any number of peak levels across the song, or `null` while they load. */
  readonly peaks: Float32Array | null;
  readonly durationSec: number;
  readonly markers?: readonly Marker[];
  readonly selectedMarkerId?: number | null;
  readonly style?: StyleProp<ViewStyle>;
}

interface SeekableWaveformProps extends WaveformProps {
  /** Polled for the playhead. Must be memoized. */
  readonly getPositionSec: () => number;
  readonly onSeek: (timeSec: number) => void;
}

function buildBarsPath(peaks: Float32Array | null, { width, height }: Size): string {
  const levels = peaks ?? new Float32Array(1);
  const maxLevel = Math.max(...levels, 0.01);
  const barCount = Math.floor(width / BAR_PITCH);
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index / barCount) * levels.length);
    const end = Math.ceil(((index + 1) / barCount) * levels.length);
    const level = Math.max(0, ...levels.subarray(start, end)) / maxLevel;
    const barHeight = Math.max(1, Math.round(level * (height - 2 * BAR_INSET)));
    return `M${(index + 0.5) * BAR_PITCH} ${(height - barHeight) / 2}v${barHeight}`;
  }).join('');
}

const Bars = memo(function Bars(props: { peaks: Float32Array | null; size: Size; color: string }) {
  const { peaks, size, color } = props;
  return (
    <Svg width={size.width} height={size.height} style={styles.layer}>
      <Path
        d={buildBarsPath(peaks, size)}
        stroke={color}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
});

const Markers = memo(function Markers(props: Omit<WaveformProps, 'peaks' | 'style'>) {
  const { markers = [], durationSec, selectedMarkerId } = props;
  const accent = useAccent();
  return markers.map((marker) => {
    const { id, timeSec } = marker;
    const backgroundColor = isCaptureMarker(marker) ? accent : COLORS.warning;
    const left = `${clamp(timeSec / durationSec, 0, 1) * 100}%` as const;
    return (
      <View key={id} testID="waveform-marker" style={[styles.line, { left, backgroundColor }]}>
        <View
          style={[styles.head, id === selectedMarkerId && styles.selectedHead, { backgroundColor }]}
        />
      </View>
    );
  });
});

/** A song's peaks and markers, without a playhead. */
export function Waveform({ peaks, style, ...markerProps }: WaveformProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={[styles.waveform, style]}>
      <Bars peaks={peaks} size={size} color={COLORS.inactive} />
      <Markers {...markerProps} />
    </View>
  );
}

/** A waveform with a playhead. A tap seeks at once, and a drag when it ends. */
export function SeekableWaveform(props: SeekableWaveformProps): ReactElement {
  const { peaks, style, getPositionSec, onSeek, ...markerProps } = props;
  const { durationSec } = props;
  const [size, handleLayout] = useLayoutSize();
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const secondsPerPoint = durationSec / Math.max(1, size.width);

  // Quantized, so that a render moves the playhead by a point or the spoken time by a second.
  const readPosition = useCallback(() => {
    const stepsPerSecond = Math.ceil(1 / secondsPerPoint);
    return Math.floor(getPositionSec() * stepsPerSecond) / stepsPerSecond;
  }, [getPositionSec, secondsPerPoint]);
  const playedSec = usePolledValue(readPosition);
  const positionSec = clamp(draggedSec ?? playedSec, 0, durationSec);
  const playheadX = positionSec / secondsPerPoint;

  const gesture = useMemo(() => {
    const getTimeSec = (x: number): number => clamp(x * secondsPerPoint, 0, durationSec);
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => setDraggedSec(getTimeSec(x)))
      .onEnd(({ x }, completed) => completed && onSeek(getTimeSec(x)))
      .onFinalize(() => setDraggedSec(null));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .withTestId('waveform-tap')
      .onStart(({ x }) => onSeek(getTimeSec(x)));
    return Gesture.Race(drag, tap);
  }, [durationSec, onSeek, secondsPerPoint]);

  const sliderProps = createSliderProps({
    label: COMMON_STRINGS.songPosition,
    min: 0,
    max: Math.floor(durationSec),
    value: Math.floor(positionSec),
    valueText: COMMON_STRINGS.describePosition(formatTime(positionSec), formatTime(durationSec)),
    onStep: (stepCount) => onSeek(clamp(positionSec + stepCount * SEEK_STEP_SEC, 0, durationSec)),
    onChange: onSeek,
  });

  return (
    <View {...sliderProps} onLayout={handleLayout} style={[styles.waveform, style]}>
      <Bars peaks={peaks} size={size} color={COLORS.inactive} />
      <View style={[styles.layer, styles.played, { width: playheadX }]}>
        <Bars peaks={peaks} size={size} color={COLORS.secondary} />
      </View>
      <Markers {...markerProps} />
      <View style={[styles.line, styles.playhead, { left: playheadX }]} />
      <GestureSurface gesture={gesture} touchAction="pan-y" />
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { height: TOUCH_TARGET },
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  played: { bottom: 0, overflow: 'hidden' },
  line: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    width: 2,
    marginLeft: -1,
    alignItems: 'center',
    borderRadius: 1,
    pointerEvents: 'none',
  },
  playhead: { backgroundColor: COLORS.text },
  head: { width: 6, height: 6, borderRadius: RADIUS.round },
  selectedHead: { width: 12, height: 12, marginTop: -3 },
});
