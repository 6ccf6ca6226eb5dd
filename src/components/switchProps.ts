import type { TouchableProps } from './Touchable';

export interface SwitchOptions {
  readonly label: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The role, state and press that make a `Touchable` a switch. */
export function createSwitchProps({ label, value, onChange }: SwitchOptions): TouchableProps {
  return {
    role: 'switch',
    'aria-checked': value,
    'aria-label': label,
    onPress: () => onChange(!value),
  };
}
