import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  KNOB_PARAMETERS,
  type NumberParameterId,
  type ParameterGroup,
} from '../../constants/parameters';
import { SPACING } from '../../constants/theme';
import { useSound } from '../../store';
import { Knob } from '../knob/Knob';
import { usePanelMetrics } from './panelMetrics';

/** Holds the widest value at the normal text size. Knobs wrap rather than go below it. */
const MIN_KNOB_WIDTH = 48;
const INLINE_KNOB_SIZE = 44;

interface KnobGroupProps {
  readonly group: ParameterGroup;
  readonly inline?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function getKnobIds(group: ParameterGroup): NumberParameterId[] {
  return KNOB_PARAMETERS.filter((parameter) => parameter.group === group).map(
    (parameter) => parameter.id,
  );
}

/** The knobs of one group of the parameter table, evenly spaced. */
export function KnobGroup({ group, inline = false, style }: KnobGroupProps): ReactElement {
  const { knobSize, fontScale } = usePanelMetrics();
  const autoFreeze = useSound((state) => state.params.autoFreeze);
  const knobStyle = useMemo<ViewStyle>(
    () => ({ flexGrow: 1, flexBasis: MIN_KNOB_WIDTH * fontScale }),
    [fontScale],
  );
  return (
    <View style={[styles.group, style]}>
      {getKnobIds(group).map((id) => (
        <Knob
          key={id}
          id={id}
          size={inline ? INLINE_KNOB_SIZE : knobSize}
          inline={inline}
          dimmed={id === 'autoFreezeSensitivity' && !autoFreeze}
          style={!inline && knobStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    rowGap: SPACING.sm,
  },
});
