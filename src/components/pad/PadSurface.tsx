import { memo, useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { addAlpha, COLORS, RADIUS } from '../../constants/theme';
import { useAccent, useDeepAccent } from '../AccentContext';
import type { Size } from '../hooks/useLayoutSize';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { ISOLATED_LAYER_STYLE } from '../renderingHints';
import { FACETS_PATH, FRACTURES_PATH, ICE_PATTERN_SIZE } from './icePattern';

const FADE_IN_MS = 50;
const FADE_OUT_MS = 350;
const PATTERN_CENTER = ICE_PATTERN_SIZE / 2;

interface FadingLayerProps {
  readonly opacity: number;
  readonly style: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

function FadingLayer({ opacity, style, children }: FadingLayerProps): ReactElement {
  const [animatedOpacity] = useState(() => new Animated.Value(opacity));
  const reducedMotion = useReducedMotion();
  useEffect(() => {
    const durationMs = opacity === 1 ? FADE_IN_MS : FADE_OUT_MS;
    const animation = Animated.timing(animatedOpacity, {
      toValue: opacity,
      duration: reducedMotion ? 0 : durationMs,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [animatedOpacity, opacity, reducedMotion]);
  return (
    <Animated.View style={[styles.layer, style, { opacity: animatedOpacity }]}>
      {children}
    </Animated.View>
  );
}

/** `brightness` is from 0 to 1. The fractures fade towards the centre, behind the text. */
const Ice = memo(function Ice({
  size,
  brightness,
}: {
  readonly size: Size;
  readonly brightness: number;
}) {
  const accent = useAccent();
  const deepAccent = useDeepAccent();
  const glowId = useId();
  const fractureId = useId();
  return (
    <View style={[styles.layer, styles.ice, { borderColor: addAlpha(accent, brightness) }]}>
      <Svg
        {...size}
        style={StyleSheet.absoluteFill}
        viewBox={`0 0 ${ICE_PATTERN_SIZE} ${ICE_PATTERN_SIZE}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <RadialGradient id={glowId} r="62%">
            <Stop offset={0} stopColor={deepAccent} stopOpacity={0.5 * brightness} />
            <Stop offset={0.5} stopColor={deepAccent} stopOpacity={0.25 * brightness} />
            <Stop offset={1} stopColor={deepAccent} stopOpacity={0.06 * brightness} />
          </RadialGradient>
          <RadialGradient
            id={fractureId}
            gradientUnits="userSpaceOnUse"
            cx={PATTERN_CENTER}
            cy={PATTERN_CENTER}
            r={PATTERN_CENTER * 1.1}
          >
            <Stop offset={0.3} stopColor={accent} stopOpacity={0} />
            <Stop offset={0.9} stopColor={accent} stopOpacity={0.42 * brightness} />
          </RadialGradient>
        </Defs>
        <Rect width={ICE_PATTERN_SIZE} height={ICE_PATTERN_SIZE} fill={`url(#${glowId})`} />
        <Path d={FACETS_PATH} fill={`url(#${fractureId})`} fillOpacity={0.18} />
        <Path d={FRACTURES_PATH} fill="none" stroke={`url(#${fractureId})`} strokeWidth={0.6} />
      </Svg>
    </View>
  );
});

interface PadSurfaceProps {
  readonly size: Size;
  /** Input is playing, so a tap would capture it. */
  readonly ready: boolean;
  /** From 0 (nothing held) to 1. */
  readonly glow: number;
  readonly pressed: boolean;
}

export function PadSurface({ size, ready, glow, pressed }: PadSurfaceProps): ReactElement {
  const deepAccent = useDeepAccent();
  return (
    <>
      <Ice size={size} brightness={ready ? 0.45 : 0.3} />
      <FadingLayer opacity={glow} style={{ boxShadow: `0 0 22px ${addAlpha(deepAccent, 0.45)}` }}>
        <Ice size={size} brightness={1} />
      </FadingLayer>
      <FadingLayer
        opacity={pressed ? 1 : 0}
        style={{ backgroundColor: addAlpha(deepAccent, 0.16) }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...ISOLATED_LAYER_STYLE, position: 'absolute', inset: 0, borderRadius: RADIUS.pad },
  ice: { overflow: 'hidden', backgroundColor: COLORS.card, borderWidth: 1 },
});
