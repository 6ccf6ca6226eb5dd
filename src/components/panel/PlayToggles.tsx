import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_STRINGS } from '../../constants/strings/mainPanel';
import { SPACING } from '../../constants/theme';
import { useMidi } from '../../store';
import { ToggleButton } from '../ToggleButton';
import { usePanelMetrics } from './panelMetrics';
import { ParameterToggle } from './ParameterToggle';

/** The switches of the Play group. */
export function PlayToggles({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement {
  const { compact } = usePanelMetrics();
  const { available, enabled, learning, setEnabled, setLearning } = useMidi((state) => state);
  const sharedProps = { compact, style: styles.toggle };
  return (
    <View style={[styles.row, { gap: compact ? SPACING.xs : SPACING.sm }, style]}>
      <ParameterToggle id="autoFreeze" {...sharedProps} />
      <ParameterToggle id="momentary" {...sharedProps} />
      {available && (
        <>
          <ToggleButton
            label={CONTROL_STRINGS.midi}
            value={enabled}
            onChange={setEnabled}
            {...sharedProps}
          />
          <ToggleButton
            label={CONTROL_STRINGS.learn}
            value={learning}
            onChange={setLearning}
            disabled={!enabled}
            {...sharedProps}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  toggle: { flexGrow: 1 },
});
