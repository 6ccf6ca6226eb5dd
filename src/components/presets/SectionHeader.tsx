import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRESET_STRINGS as STRINGS } from '../../constants/strings/presetBrowser';
import { COLORS, SPACING } from '../../constants/theme';
import { usePresetFiles, usePresets } from '../../store';
import { Button } from '../Button';
import { MaxFontScaleContext, Text } from '../Text';
import type { Section } from './useListItems';

/** The header has a fixed height, so its three labels cannot wrap. */
const MAX_FONT_SCALE = 1.4;

function PresetFileButtons(): ReactElement {
  const userPresets = usePresets((state) => state.userPresets);
  const { importPresets, exportPresets } = usePresetFiles((state) => state);
  return (
    <>
      <Button
        variant="plain"
        icon="tray-arrow-down"
        label={STRINGS.import}
        aria-label={STRINGS.importLabel}
        onPress={importPresets}
        style={styles.button}
      />
      <Button
        variant="plain"
        icon="tray-arrow-up"
        label={STRINGS.export}
        aria-label={STRINGS.exportLabel}
        disabled={userPresets.length === 0}
        onPress={() => exportPresets(userPresets)}
        style={styles.button}
      />
    </>
  );
}

export function SectionHeader({ section }: { readonly section: Section }): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="overline"
          color={COLORS.secondary}
          style={styles.title}
        >
          {STRINGS.sectionTitles[section]}
        </Text>
        {section === 'user' && <PresetFileButtons />}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.sm },
  title: { flex: 1, paddingLeft: SPACING.sm },
  button: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
