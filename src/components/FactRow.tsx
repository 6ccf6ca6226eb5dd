import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../constants/theme';
import { Text } from './Text';

interface FactRowProps {
  readonly facts: readonly { readonly label: string; readonly value: string }[];
}

/** Labelled read-only values, side by side. */
export function FactRow({ facts }: FactRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {facts.map(({ label, value }) => (
        <View accessible key={label} style={styles.fact}>
          <Text variant="value" color={COLORS.secondary}>
            {label}
          </Text>
          <Text>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  fact: { flexGrow: 1 },
});
