import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IMPORT_STRINGS as STRINGS } from '../../constants/strings/import';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useImport, useStandaloneServices } from '../../store';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Opens the file picker. Without a song it is also the screen's empty state. */
export function FileChooser({ hasSong }: { readonly hasSong: boolean }): ReactElement {
  const { onFileDropped } = useStandaloneServices();
  const opening = useImport((state) => state.opening);
  const pickFile = useImport((state) => state.pickFile);
  return (
    <View style={[styles.chooser, !hasSong && styles.empty]}>
      {!hasSong && (
        <>
          <Icon name="file-music-outline" size={40} color={COLORS.ice} />
          <Text role="heading" aria-level={2} variant="title" style={styles.centered}>
            {STRINGS.emptyTitle}
          </Text>
          <Text variant="caption" color={COLORS.secondary} style={styles.centered}>
            {STRINGS.formats}
          </Text>
        </>
      )}
      <Button
        variant={hasSong ? 'secondary' : 'primary'}
        icon="folder-open-outline"
        label={hasSong ? STRINGS.chooseAnother : STRINGS.choose}
        busy={opening}
        onPress={pickFile}
      />
      {onFileDropped && (
        <Text variant="caption" color={COLORS.secondary} style={styles.centered}>
          {STRINGS.dropHint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: {
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderColor: COLORS.track,
    borderRadius: RADIUS.card,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  empty: { paddingVertical: SPACING.xxl },
  centered: { maxWidth: 320, textAlign: 'center' },
});
