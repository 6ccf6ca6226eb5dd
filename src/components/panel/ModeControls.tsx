import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PARAMETER_BY_ID } from '../../constants/parameters';
import { useSound } from '../../store';
import { Knob } from '../knob/Knob';
import { SegmentedControl } from '../SegmentedControl';
import { usePanelMetrics } from './panelMetrics';
import { PanelRow } from './PanelRow';

const REGEN_KNOB_SIZE = 42;

/** The mode selector and the Shimmer row, which is dimmed in the other modes. */
export function ModeControls(): ReactElement {
  const { compact, gap } = usePanelMetrics();
  const mode = useSound((state) => state.params.mode);
  const interval = useSound((state) => state.params.interval);
  const setParam = useSound((state) => state.setParam);
  const dimmed = mode !== 'shimmer';
  return (
    <View style={[{ gap }, !compact && styles.row]}>
      <SegmentedControl
        label={PARAMETER_BY_ID.mode.label}
        options={PARAMETER_BY_ID.mode.choices}
        value={mode}
        onChange={(value) => setParam('mode', value)}
        style={!compact && styles.modes}
      />
      <PanelRow style={[compact ? styles.wrapping : styles.shimmer, dimmed && styles.dimmed]}>
        <SegmentedControl
          label={PARAMETER_BY_ID.interval.label}
          options={PARAMETER_BY_ID.interval.choices}
          value={interval}
          onChange={(value) => setParam('interval', value)}
          compact={compact}
          dimmed={dimmed}
          style={styles.intervals}
        />
        <Knob id="regen" size={REGEN_KNOB_SIZE} inline dimmed={dimmed} />
      </PanelRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  modes: { flex: 2 },
  shimmer: { flex: 3 },
  // The lowest opacity at which the labels keep a contrast of 4.5.
  dimmed: { opacity: 0.82 },
  intervals: { flexGrow: 1 },
});
