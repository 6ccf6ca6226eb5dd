import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KEY_BINDINGS } from '../../constants/keys';
import { ABOUT_STRINGS as STRINGS } from '../../constants/strings/about';
import { COLORS, SPACING } from '../../constants/theme';
import { Card } from '../Card';
import { Text } from '../Text';

export function KeysCard(): ReactElement {
  return (
    <Card title={STRINGS.keysTitle}>
      {KEY_BINDINGS.map(({ action, label, keys, panelKeys }) => (
        <View accessible key={action} style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          {[...keys, ...panelKeys].map((key) => (
            <View key={key} style={styles.keycap}>
              <Text variant="smallLabel">{STRINGS.getKeyLabel(key)}</Text>
            </View>
          ))}
        </View>
      ))}
      <Text variant="caption" color={COLORS.secondary}>
        {STRINGS.keysDescription}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  label: { flexGrow: 1 },
  keycap: {
    alignItems: 'center',
    minWidth: 28,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    backgroundColor: COLORS.raised,
    borderColor: COLORS.track,
    borderRadius: 6,
    borderWidth: 1,
    borderBottomWidth: 2,
  },
});
