import type { ReactElement } from 'react';

import { PARAMETER_BY_ID } from '../../constants/parameters';
import { useSound } from '../../store';
import { ToggleButton, type ToggleButtonProps } from '../ToggleButton';

interface ParameterToggleProps extends Omit<ToggleButtonProps, 'label' | 'value' | 'onChange'> {
  readonly id: 'layer' | 'autoFreeze' | 'momentary';
}

export function ParameterToggle({ id, ...toggleProps }: ParameterToggleProps): ReactElement {
  const value = useSound((state) => state.params[id]);
  const setParam = useSound((state) => state.setParam);
  return (
    <ToggleButton
      label={PARAMETER_BY_ID[id].label}
      value={value}
      onChange={(enabled) => setParam(id, enabled)}
      {...toggleProps}
    />
  );
}
