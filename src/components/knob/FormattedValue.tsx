import { PARAMETER_BY_ID, type NumberParameterId } from '../../constants/parameters';
import { formatValue } from './formatValue';
import { useKnobValue } from './useKnobValue';

/** The content of a `Text`, which itself then does not render when the value changes. */
export function FormattedValue({ id }: { readonly id: NumberParameterId }): string {
  return formatValue(PARAMETER_BY_ID[id], useKnobValue(id));
}
