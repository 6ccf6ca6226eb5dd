import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { COLORS, RADIUS } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconName;
  /** The accessible name. */
  readonly label: string;
  readonly color?: string;
  readonly outlined?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  outlined = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, outlined && styles.outlined, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
  outlined: { borderWidth: 1, borderColor: COLORS.track },
});
