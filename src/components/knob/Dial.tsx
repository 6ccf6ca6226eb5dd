import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { convertValueToPosition } from '../../constants/parameterCurves';
import { PARAMETER_BY_ID, type NumberParameterId } from '../../constants/parameters';
import { COLORS } from '../../constants/theme';
import { FixedPaintBounds } from '../FixedPaintBounds';
import { getArcOrigin } from './knobValues';
import { useKnobValue } from './useKnobValue';

const SWEEP_RADIANS = 1.5 * Math.PI;
const ARC_RADIUS = 45;
const ARC_STYLE = { fill: 'none', strokeWidth: 6, strokeLinecap: 'round' } as const;

interface IndicatorProps {
  readonly id: NumberParameterId;
  readonly arcColor: string;
  readonly pointerColor: string;
}

interface DialProps extends IndicatorProps {
  readonly size: number;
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

function Indicator({ id, arcColor, pointerColor }: IndicatorProps): ReactElement {
  const parameter = PARAMETER_BY_ID[id];
  const position = convertValueToPosition(parameter, useKnobValue(id));
  return (
    <>
      <Path d={buildArcPath(getArcOrigin(parameter), position)} stroke={arcColor} {...ARC_STYLE} />
      <Path
        d={`M${formatPoint(position, 13)}L${formatPoint(position, 26)}`}
        stroke={pointerColor}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    </>
  );
}

export function Dial({ size, ...indicatorProps }: DialProps): ReactElement {
  const dimensions = { width: size, height: size * 0.9 };
  return (
    <View style={dimensions}>
      {/* Out of the flow, because a browser lays out the whole panel when a flex item's drawing changes. */}
      <Svg {...dimensions} viewBox="-50 -50 100 90" style={StyleSheet.absoluteFill}>
        {TRACK_AND_CAP}
        <Indicator {...indicatorProps} />
      </Svg>
    </View>
  );
}
