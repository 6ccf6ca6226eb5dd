import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { STARTUP_STRINGS } from '../src/constants/strings/startup';
import { COLORS, TEXT_STYLES } from '../src/constants/theme';
import { describeError } from '../src/utils/describeError';

/** Shown in place of the app where the browser cannot run the audio engine. */
export function StartupFailure({ error }: { readonly error: unknown }): ReactElement {
  return (
    <View role="alert" style={styles.page}>
      <Text style={styles.title}>{STARTUP_STRINGS.title}</Text>
      <Text style={styles.advice}>
        {window.isSecureContext ? STARTUP_STRINGS.advice : STARTUP_STRINGS.insecureAdvice}
      </Text>
      <Text style={styles.detail}>{describeError(error)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
  title: { ...TEXT_STYLES.title, color: COLORS.text },
  advice: { ...TEXT_STYLES.body, color: COLORS.text, textAlign: 'center' },
  detail: { ...TEXT_STYLES.caption, color: COLORS.secondary, textAlign: 'center' },
});
