import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { addAlpha, COLORS, RADIUS, SPACING } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: COLORS.background,
  secondary: COLORS.text,
  plain: COLORS.ice,
  danger: COLORS.danger,
} as const;

export const BUTTON_FRAME_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: SPACING.sm,
  borderRadius: RADIUS.card,
  borderWidth: 1,
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  /** `primary` is a screen's one main action. */
  readonly variant?: keyof typeof CONTENT_COLORS;
  readonly icon?: IconName;
  /** Shows a spinner and ignores presses. */
  readonly busy?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  icon,
  busy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={color} />}
      {icon && !busy && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...BUTTON_FRAME_STYLE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  primary: { backgroundColor: COLORS.ice, borderColor: COLORS.ice },
  secondary: { borderColor: COLORS.track },
  plain: { borderColor: 'transparent' },
  danger: { borderColor: addAlpha(COLORS.danger, 0.45) },
  label: { flexShrink: 1, textAlign: 'center' },
});
