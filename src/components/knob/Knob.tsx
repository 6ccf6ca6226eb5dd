import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PARAMETER_BY_ID, type NumberParameterId } from '../../constants/parameters';
import { CONTROL_STRINGS } from '../../constants/strings/mainPanel';
import { addAlpha, COLORS, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useMidi, useSettings, useSound } from '../../store';
import { useAccent } from '../AccentContext';
import { GestureSurface } from '../GestureSurface';
import { Text } from '../Text';
import { Dial } from './Dial';
import { FormattedValue } from './FormattedValue';
import { getEffectiveValue } from './knobValues';
import { useKnobInput } from './useKnobInput';
import { ValueText } from './ValueText';

const VALUE_WIDTH = 58;
/** No inline knob shows a frequency, the longest kind of value. */
const INLINE_VALUE_WIDTH = 50;

interface KnobProps {
  readonly id: NumberParameterId;
  /** The dial's diameter. */
  readonly size: number;
  /** Puts the label and the value beside the dial instead of below it. */
  readonly inline?: boolean;
  /** For a knob that has no effect in the current mode. It stays operable and legible. */
  readonly dimmed?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

interface KnobControlProps extends Pick<KnobProps, 'id' | 'style'> {
  readonly children: ReactNode;
}

/** Takes the input and tells screen readers the value. `children` do not render along with it. */
function KnobControl({ id, style, children }: KnobControlProps): ReactElement {
  const { gesture, viewProps } = useKnobInput(id);
  return (
    <View {...viewProps} style={style}>
      {children}
      <GestureSurface gesture={gesture} />
    </View>
  );
}

/** The knob of one row of the parameter table. During MIDI learn it shows its controller. */
export const Knob = memo(function Knob({ id, size, inline, dimmed, style }: KnobProps) {
  const parameter = PARAMETER_BY_ID[id];
  const accent = useAccent();
  const pushed = useSound(({ params }) => getEffectiveValue(params, id) !== params[id]);
  const dragging = useSound((state) => state.activeGestures.includes(id));
  const learning = useMidi((state) => state.learning);
  const isLearnTarget = useMidi((state) => state.learnTarget === id);
  const controller = useSettings((state) => state.midiBindings[id]);

  function getValueColor(): string {
    if (learning) return controller === undefined ? COLORS.secondary : accent;
    if (pushed) return COLORS.warning;
    return dragging ? accent : COLORS.secondary;
  }

  const labelColor = dimmed ? COLORS.secondary : COLORS.text;
  return (
    <KnobControl
      id={id}
      style={[
        styles.knob,
        inline && styles.inlineKnob,
        isLearnTarget && {
          backgroundColor: addAlpha(accent, 0.12),
          boxShadow: `0 0 0 1px ${accent}`,
        },
        style,
      ]}
    >
      <Dial
        id={id}
        size={size}
        arcColor={dimmed ? COLORS.inactive : accent}
        pointerColor={dragging ? accent : labelColor}
      />
      <View style={!inline && styles.texts}>
        <Text variant="smallLabel" color={labelColor}>
          {parameter.label}
        </Text>
        <ValueText
          variant="value"
          color={getValueColor()}
          width={inline ? INLINE_VALUE_WIDTH : VALUE_WIDTH}
          textAlign={inline ? 'left' : 'center'}
        >
          {learning ? CONTROL_STRINGS.describeController(controller) : <FormattedValue id={id} />}
        </ValueText>
      </View>
    </KnobControl>
  );
});

const styles = StyleSheet.create({
  knob: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    borderRadius: RADIUS.inner,
  },
  inlineKnob: { flexDirection: 'row', gap: SPACING.sm },
  // A long label may overhang into the space beside its neighbours' short ones.
  texts: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginHorizontal: -SPACING.md,
    pointerEvents: 'none',
  },
});
