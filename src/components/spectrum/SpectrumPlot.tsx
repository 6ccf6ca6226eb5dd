import { memo, useId, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { COLORS } from '../../constants/theme';
import { useServices } from '../../store';
import { useAccent, useDeepAccent } from '../AccentContext';
import { FixedPaintBounds } from '../FixedPaintBounds';
import type { Size } from '../hooks/useLayoutSize';
import { usePolledValue } from '../hooks/usePolledValue';
import { ALIASED_SHAPE_PROPS, ISOLATED_LAYER_STYLE } from '../renderingHints';
import { PATH_UNITS_PER_POINT, SpectrumTrace } from './SpectrumTrace';

/** The only part of the display that renders on each frame. */
function Traces({
  size,
  heldFill,
}: {
  readonly size: Size;
  readonly heldFill: string;
}): ReactElement {
  const { engine } = useServices();
  const accent = useAccent();
  const readPaths = useMemo(() => {
    const liveTrace = new SpectrumTrace(size);
    const heldTrace = new SpectrumTrace(size);
    return (elapsedMs: number) => {
      const { live, held, sampleRate } = engine.getSpectrum();
      return {
        live: liveTrace.advancePath(live, sampleRate, elapsedMs),
        held: heldTrace.advancePath(held, sampleRate, elapsedMs),
      };
    };
  }, [engine, size]);
  const paths = usePolledValue(readPaths);
  return (
    <>
      {paths.live !== '' && (
        <Path
          testID="live-spectrum"
          d={paths.live}
          fill={COLORS.secondary}
          fillOpacity={0.26}
          {...ALIASED_SHAPE_PROPS}
        />
      )}
      {paths.held !== '' && (
        <>
          <Path testID="held-spectrum" d={paths.held} fill={heldFill} {...ALIASED_SHAPE_PROPS} />
          <Path
            d={paths.held}
            fill="none"
            stroke={accent}
            strokeWidth={PATH_UNITS_PER_POINT}
            strokeLinejoin="bevel"
          />
        </>
      )}
    </>
  );
}

export const SpectrumPlot = memo(function SpectrumPlot({ size }: { readonly size: Size }) {
  const accent = useAccent();
  const deepAccent = useDeepAccent();
  const gradientId = useId();
  return (
    <Svg
      width={size.width}
      height={size.height}
      viewBox={`0 0 ${size.width * PATH_UNITS_PER_POINT} ${size.height * PATH_UNITS_PER_POINT}`}
      style={[StyleSheet.absoluteFill, ISOLATED_LAYER_STYLE]}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={accent} stopOpacity={0.65} />
          <Stop offset={0.45} stopColor={deepAccent} stopOpacity={0.4} />
          <Stop offset={1} stopColor={deepAccent} stopOpacity={0.1} />
        </LinearGradient>
      </Defs>
      <FixedPaintBounds />
      <Traces size={size} heldFill={`url(#${gradientId})`} />
    </Svg>
  );
});
