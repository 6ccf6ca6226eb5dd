import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LONG_PRESS_MS } from '../../constants/engine';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import type { Size } from '../hooks/useLayoutSize';
import { usePolledValue } from '../hooks/usePolledValue';
import { RING_DELAY_MS } from './usePadInput';

const FRAME_INTERVAL_MS = 1000 / 60;
const INSET = SPACING.sm;
const CORNER_RADIUS = RADIUS.pad - INSET;

/** Closes clockwise from the moment it mounts. It follows the pad's edge, which no finger hides. */
export function LongPressRing({ width, height }: Size): ReactElement {
  const [startTimeMs] = useState(() => performance.now());
  const progress = usePolledValue(
    useCallback(
      () => Math.min(1, (performance.now() - startTimeMs) / (LONG_PRESS_MS - RING_DELAY_MS)),
      [startTimeMs],
    ),
    FRAME_INTERVAL_MS,
  );

  const edgeWidth = width - 2 * RADIUS.pad;
  const edgeHeight = height - 2 * RADIUS.pad;
  const perimeter = 2 * (edgeWidth + edgeHeight + Math.PI * CORNER_RADIUS);
  const buildCorner = (x: number, y: number): string =>
    `a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1 ${x * CORNER_RADIUS} ${y * CORNER_RADIUS}`;
  const path =
    `M${width / 2} ${INSET}h${edgeWidth / 2}${buildCorner(1, 1)}v${edgeHeight}${buildCorner(-1, 1)}` +
    `h${-edgeWidth}${buildCorner(-1, -1)}v${-edgeHeight}${buildCorner(1, -1)}Z`;

  return (
    <Svg testID="long-press-ring" width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={path}
        fill="none"
        stroke={COLORS.warning}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray={[progress * perimeter, perimeter]}
      />
    </Svg>
  );
}
