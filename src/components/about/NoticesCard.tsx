import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import LICENSE_TEXTS from '../../../assets/licenseTexts.json';
import { ABOUT_STRINGS as STRINGS } from '../../constants/strings/about';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { LICENSE_GROUPS, type LicenseGroup } from '../../constants/thirdPartyNotices';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function LicenseDetails({ group }: { readonly group: LicenseGroup }): ReactElement {
  return (
    // Focusable, so that a keyboard can scroll the dialog.
    <View tabIndex={0} style={styles.details}>
      {group.components.map(({ name, notice }) => (
        <View accessible key={name}>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color={COLORS.secondary}>
            {notice}
          </Text>
        </View>
      ))}
      <View style={styles.divider} />
      <Text variant="caption" color={COLORS.secondary}>
        {LICENSE_TEXTS[group.license].join('\n\n')}
      </Text>
    </View>
  );
}

export function NoticesCard(): ReactElement {
  const [openGroup, setOpenGroup] = useState<LicenseGroup | null>(null);
  const closeDialog = (): void => setOpenGroup(null);
  return (
    <Card title={STRINGS.noticesTitle}>
      <Text>{STRINGS.noticesDescription}</Text>
      <View>
        {LICENSE_GROUPS.map((group) => (
          <Touchable key={group.license} onPress={() => setOpenGroup(group)} style={styles.row}>
            <View style={styles.texts}>
              <Text variant="label" numberOfLines={1}>
                {group.components
                  .slice(0, 3)
                  .map(({ name }) => name)
                  .join(', ')}
                {group.components.length > 3 && '…'}
              </Text>
              <Text variant="value" color={COLORS.secondary}>
                {group.title}
              </Text>
            </View>
            <Icon name="chevron-right" color={COLORS.secondary} />
          </Touchable>
        ))}
      </View>
      {openGroup && (
        <Dialog
          visible
          title={openGroup.title}
          actions={[{ label: COMMON_STRINGS.close, onPress: closeDialog }]}
          onDismiss={closeDialog}
        >
          <LicenseDetails group={openGroup} />
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.inner,
  },
  texts: { flex: 1 },
  details: { gap: SPACING.md },
  divider: { height: 1, backgroundColor: COLORS.track },
});
