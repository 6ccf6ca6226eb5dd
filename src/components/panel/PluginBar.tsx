import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PARAMETER_BY_ID } from '../../constants/parameters';
import { CONTROL_STRINGS } from '../../constants/strings/mainPanel';
import { COLORS, SPACING } from '../../constants/theme';
import { useSound } from '../../store';
import { Text } from '../Text';
import { ToggleButton } from '../ToggleButton';
import { PanelRow } from './PanelRow';

/** Takes the source bar's row in a plugin's editor. */
export function PluginBar(): ReactElement {
  const clearOnStart = useSound((state) => state.clearOnStart);
  const setClearOnStart = useSound((state) => state.setClearOnStart);
  return (
    <PanelRow style={styles.bar}>
      <Text variant="caption" color={COLORS.secondary} style={styles.note}>
        {CONTROL_STRINGS.holdNotSaved}
      </Text>
      <ToggleButton
        label={PARAMETER_BY_ID.clearOnStart.label}
        value={clearOnStart}
        onChange={setClearOnStart}
      />
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center' },
  note: { flex: 1, paddingLeft: SPACING.xs },
});
