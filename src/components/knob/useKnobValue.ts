import type { NumberParameterId } from '../../constants/parameters';
import { useSound } from '../../store';
import { getEffectiveValue } from './knobValues';

/** The calling component renders on every move of a drag, so it should be a small one. */
export function useKnobValue(id: NumberParameterId): number {
  return useSound((state) => getEffectiveValue(state.params, id));
}
