import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../src/components/Text';
import { STARTUP_STRINGS } from '../src/constants/strings/startup';
import { COLORS, SPACING } from '../src/constants/theme';
import { describeError } from '../src/utils/describeError';

/** Shown in place of the app where the browser cannot run the audio engine. */
export function StartupFailure({ error }: { readonly error: unknown }): ReactElement {
  return (
    <View role="alert" style={styles.page}>
      <Text variant="title">{STARTUP_STRINGS.title}</Text>
      <Text style={styles.centered}>
        {window.isSecureContext ? STARTUP_STRINGS.advice : STARTUP_STRINGS.insecureAdvice}
      </Text>
      <Text variant="caption" color={COLORS.secondary} style={styles.centered}>
        {describeError(error)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  centered: { textAlign: 'center' },
});
