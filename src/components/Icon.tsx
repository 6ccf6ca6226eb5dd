import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import { COLORS } from '../constants/theme';

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: string;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 20, color = COLORS.text }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />;
}
