import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { MAX_LAYER_COUNT } from '../../constants/engine';
import { PAD_STRINGS } from '../../constants/strings/mainPanel';
import { addAlpha, COLORS, FONTS, RADIUS, SPACING } from '../../constants/theme';
import { useHold, useSound } from '../../store';
import { clamp } from '../../utils/clamp';
import { useAccent } from '../AccentContext';
import { GestureSurface } from '../GestureSurface';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { Text } from '../Text';
import { getPadStatus, type InputState, type PadState } from './getPadStatus';
import { LongPressRing } from './LongPressRing';
import { PadSurface } from './PadSurface';
import { usePadInput } from './usePadInput';

const HINT_COLOR = addAlpha(COLORS.text, 0.85);

interface FreezePadProps {
  readonly inputState: InputState;
  readonly style?: StyleProp<ViewStyle>;
}

function getGlow({ frozen, clearing, pressed, mode, inputState }: PadState): number {
  if (frozen) return inputState === 'interrupted' ? 0.3 : 1;
  if (mode === 'smear' && pressed) return 1;
  return clearing ? 0.3 : 0;
}

function LayerPips({ layerCount }: { readonly layerCount: number }): ReactElement {
  const accent = useAccent();
  return (
    <View style={styles.pips}>
      {Array.from({ length: MAX_LAYER_COUNT }, (_, index) => (
        <View key={index} style={[styles.pip, index < layerCount && { backgroundColor: accent }]} />
      ))}
    </View>
  );
}

export function FreezePad({ inputState, style }: FreezePadProps): ReactElement {
  const hold = useHold((state) => state);
  const params = useSound(
    useShallow(({ params: { mode, layer, momentary, autoFreeze } }) => ({
      mode,
      layer,
      momentary,
      autoFreeze,
    })),
  );
  const { gesture, viewProps, longPressing } = usePadInput();
  const [size, handleLayout] = useLayoutSize();

  const state: PadState = { ...hold, ...params, inputState, longPressing };
  const padStatus = getPadStatus(state);
  const titleSize = Math.round(clamp(Math.min(size.width / 11, size.height / 6), 20, 40));
  const letterSpacing = titleSize * 0.32;

  return (
    <View testID="freeze-pad" onLayout={handleLayout} style={style}>
      <PadSurface
        size={size}
        ready={inputState === 'playing'}
        glow={getGlow(state)}
        pressed={hold.pressed}
      />
      {longPressing && <LongPressRing {...size} />}
      <View style={[styles.content, { gap: clamp(size.height / 16 - 3, 2, SPACING.lg) }]}>
        <Text
          aria-hidden
          allowFontScaling={false}
          // The padding balances the spacing after the last letter.
          style={[
            styles.title,
            {
              fontSize: titleSize,
              lineHeight: titleSize * 1.2,
              letterSpacing,
              paddingLeft: letterSpacing,
            },
          ]}
        >
          {PAD_STRINGS.freeze}
        </Text>
        <View aria-live="polite">
          <Text
            variant="label"
            color={padStatus.warning ? COLORS.warning : COLORS.text}
            style={styles.centered}
          >
            {padStatus.status}
          </Text>
          <Text variant="caption" color={HINT_COLOR} style={styles.centered}>
            {padStatus.hint}
          </Text>
        </View>
        <LayerPips layerCount={hold.layerCount} />
      </View>
      {/* Beside the status, because a screen reader does not read a button's children. */}
      <View
        {...viewProps}
        accessible
        tabIndex={0}
        role="button"
        aria-label={PAD_STRINGS.freeze}
        accessibilityHint={padStatus.hint}
        style={styles.button}
      >
        <GestureSurface gesture={gesture} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', inset: 0, borderRadius: RADIUS.pad },
  // Out of the flow, so that a change of text never resizes the pad under a finger.
  content: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  title: { fontFamily: FONTS.semiBold, textTransform: 'uppercase' },
  centered: { textAlign: 'center' },
  pips: { flexDirection: 'row', gap: SPACING.xs, paddingTop: SPACING.xs },
  pip: {
    width: 14,
    height: 4,
    backgroundColor: addAlpha(COLORS.text, 0.14),
    borderRadius: RADIUS.round,
  },
});
