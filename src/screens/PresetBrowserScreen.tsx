import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { PresetDialog, type PresetDialogRequest } from '../components/presets/PresetDialog';
import { PresetList } from '../components/presets/PresetList';
import { PresetStorageBanner } from '../components/presets/PresetStorageBanner';
import { Screen } from '../components/Screen';
import { SwitchRow } from '../components/SwitchRow';
import { TextField } from '../components/TextField';
import { PRESET_STRINGS as STRINGS } from '../constants/strings/presetBrowser';
import { SPACING } from '../constants/theme';
import {
  useCurrentPreset,
  usePresets,
  useSettings,
  useSound,
  useSuspendedPanelKeys,
} from '../store';

export function PresetBrowserScreen(): ReactElement {
  const currentPreset = useCurrentPreset();
  const savePreset = useSound((state) => state.savePreset);
  const refreshPresets = usePresets((state) => state.refreshPresets);
  const mixLock = useSettings((state) => state.mixLock);
  const updateSettings = useSettings((state) => state.updateSettings);
  const [query, setQuery] = useState('');
  const [dialogRequest, setDialogRequest] = useState<PresetDialogRequest | null>(null);
  const [draftNames] = useState(() => new Map<string, string>());

  useSuspendedPanelKeys();
  useEffect(() => void refreshPresets(), [refreshPresets]);

  const footer = (
    <View style={styles.row}>
      <Button
        label={STRINGS.save}
        disabled={currentPreset.isFactory}
        onPress={savePreset}
        style={styles.fill}
      />
      <Button
        variant="primary"
        label={STRINGS.saveAs}
        onPress={() => setDialogRequest({ kind: 'saveAs', preset: currentPreset })}
        style={styles.fill}
      />
    </View>
  );

  return (
    <Screen scrollable={false} footer={footer}>
      <View style={styles.toolbar}>
        <View style={styles.row}>
          <TextField
            labelHidden
            inputMode="search"
            label={STRINGS.searchLabel}
            placeholder={STRINGS.search}
            value={query}
            onChangeText={setQuery}
            style={styles.fill}
          />
          <SwitchRow
            label={STRINGS.mixLock}
            value={mixLock}
            onChange={(value) => updateSettings({ mixLock: value })}
          />
        </View>
        <PresetStorageBanner />
      </View>
      <PresetList query={query} onOpenDialog={setDialogRequest} />
      {dialogRequest && (
        <PresetDialog
          request={dialogRequest}
          draftNames={draftNames}
          onClose={() => setDialogRequest(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  toolbar: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
