import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addAlpha, COLORS, RADIUS, SPACING } from '../constants/theme';
import { useAccent } from './AccentContext';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ToggleButtonProps extends TouchableProps {
  readonly label: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  /** Smaller text and padding, for narrow rows. */
  readonly compact?: boolean;
}

/** A switch drawn as a latching button with an indicator light. `children` follow the label. */
export function ToggleButton({
  label,
  value,
  onChange,
  compact = false,
  style,
  children,
  ...touchableProps
}: ToggleButtonProps): ReactElement {
  const accent = useAccent();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      style={[
        styles.button,
        compact && styles.compactButton,
        value && { borderColor: addAlpha(accent, 0.7), backgroundColor: addAlpha(accent, 0.08) },
        style,
      ]}
      {...touchableProps}
    >
      <View style={[styles.light, value && { backgroundColor: accent, borderColor: accent }]} />
      <Text variant={compact ? 'smallLabel' : 'label'}>{label}</Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderColor: COLORS.track,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  compactButton: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.inner },
  light: {
    width: 7,
    height: 7,
    borderColor: COLORS.secondary,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
});
