import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { addAlpha, COLORS, RADIUS, SPACING } from '../constants/theme';
import { useAccent } from './AccentContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly {
    readonly value: Value;
    readonly label: string;
    readonly disabled?: boolean;
  }[];
  readonly value: Value;
  /** Also called when the selected option is pressed again. */
  readonly onChange: (value: Value) => void;
  /** Smaller text and padding, for narrow rows. */
  readonly compact?: boolean;
  /** Drops the accent and the fill. The control stays operable and legible. */
  readonly dimmed?: boolean;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  compact = false,
  dimmed = false,
  disabled = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const accent = useAccent();
  const selectedColor = dimmed ? COLORS.secondary : accent;
  const selectedFill = { backgroundColor: addAlpha(selectedColor, dimmed ? 0.1 : 0.16) };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={[styles.outline, !dimmed && styles.filled]} />
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            aria-label={option.label}
            disabled={disabled || option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, compact && styles.compactSegment]}
          >
            {selected && <View style={[styles.selection, selectedFill]} />}
            <Text
              variant={compact ? 'smallLabel' : 'label'}
              color={selected ? selectedColor : COLORS.secondary}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  // An overlay, so that the border takes no height from the segments' touch targets.
  outline: {
    position: 'absolute',
    inset: 0,
    borderColor: COLORS.line,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  filled: { backgroundColor: COLORS.card },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  compactSegment: { paddingHorizontal: SPACING.xs },
  selection: { position: 'absolute', inset: SPACING.xs, borderRadius: RADIUS.inner },
  label: { textAlign: 'center' },
});
