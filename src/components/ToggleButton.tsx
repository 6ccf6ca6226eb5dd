import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addAlpha, COLORS, RADIUS, SPACING } from '../constants/theme';
import { useAccent } from './AccentContext';
import { BUTTON_FRAME_STYLE } from './Button';
import { createSwitchProps, type SwitchOptions } from './switchProps';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ToggleButtonProps extends TouchableProps, SwitchOptions {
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
      {...createSwitchProps({ label, value, onChange })}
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
    ...BUTTON_FRAME_STYLE,
    paddingHorizontal: SPACING.md,
    borderColor: COLORS.track,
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
