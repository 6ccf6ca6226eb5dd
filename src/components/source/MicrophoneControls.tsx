import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MICROPHONE_STRINGS } from '../../constants/strings/mainPanel';
import { usePlayback } from '../../store';
import { Button } from '../Button';
import { usePanelMetrics } from '../panel/panelMetrics';
import { PanelRow } from '../panel/PanelRow';
import { ToggleButton } from '../ToggleButton';
import { InputDialog } from './InputDialog';

/** Monitor, and the button that opens the choice of input. */
export function MicrophoneControls(): ReactElement {
  const { compact } = usePanelMetrics();
  const { monitor, setMonitor, refreshInputs } = usePlayback((state) => state);
  const [dialogVisible, setDialogVisible] = useState(false);

  function openDialog(): void {
    void refreshInputs();
    setDialogVisible(true);
  }

  return (
    <PanelRow>
      <ToggleButton
        label={MICROPHONE_STRINGS.monitor}
        accessibilityHint={MICROPHONE_STRINGS.monitorHint}
        value={monitor}
        onChange={setMonitor}
        style={compact && styles.growing}
      />
      <Button
        icon="microphone-outline"
        label={MICROPHONE_STRINGS.input}
        onPress={openDialog}
        style={compact && styles.growing}
      />
      <InputDialog visible={dialogVisible} onDismiss={() => setDialogVisible(false)} />
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
