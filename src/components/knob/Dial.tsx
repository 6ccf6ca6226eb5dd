import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { COLORS } from '../../constants/theme';
import { FixedPaintBounds } from '../FixedPaintBounds';

const SWEEP_RADIANS = 1.5 * Math.PI;
const ARC_RADIUS = 45;
const ARC_STYLE = { fill: 'none', strokeWidth: 6, strokeLinecap: 'round' } as const;

interface DialProps {
  readonly size: number;
  /** From 0 to 1, like `origin`. */
  readonly position: number;
  readonly origin: number;
  readonly arcColor: string;
  readonly pointerColor: string;
}

function formatPoint(position: number, radius: number): string {
  const angle = (position - 0.5) * SWEEP_RADIANS;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

function buildArcPath(start: number, end: number): string {
  const largeArcFlag = Number(Math.abs(end - start) * SWEEP_RADIANS > Math.PI);
  const sweepFlag = Number(end > start);
  const arc = `A${ARC_RADIUS} ${ARC_RADIUS} 0 ${largeArcFlag} ${sweepFlag}`;
  return `M${formatPoint(start, ARC_RADIUS)}${arc} ${formatPoint(end, ARC_RADIUS)}`;
}

const TRACK_AND_CAP = (
  <G>
    <FixedPaintBounds />
    <Path d={buildArcPath(0, 1)} stroke={COLORS.track} {...ARC_STYLE} />
    <Circle cy={3} r={34} fill={COLORS.background} />
    <Circle r={33} fill={COLORS.track} />
    <Circle cy={1} r={32} fill={COLORS.line} />
  </G>
);

export const Dial = memo(function Dial(props: DialProps) {
  const { size, position, origin, arcColor, pointerColor } = props;
  const dimensions = { width: size, height: size * 0.9 };
  return (
    <View style={dimensions}>
      {/* Out of the flow, because a browser lays out the whole panel when a flex item's drawing changes. */}
      <Svg {...dimensions} viewBox="-50 -50 100 90" style={StyleSheet.absoluteFill}>
        {TRACK_AND_CAP}
        <Path d={buildArcPath(origin, position)} stroke={arcColor} {...ARC_STYLE} />
        <Path
          d={`M${formatPoint(position, 13)}L${formatPoint(position, 26)}`}
          stroke={pointerColor}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});
