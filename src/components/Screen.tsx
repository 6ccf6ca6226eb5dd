import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, COLUMN_MAX_WIDTH, SPACING } from '../constants/theme';

interface ScreenProps {
  readonly children: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  readonly footer?: ReactNode;
  /** Pass `false` when the content is a list that scrolls itself. */
  readonly scrollable?: boolean;
}

/** The centred column of a screen that is below a navigation header. */
export function Screen({ children, footer, scrollable = true }: ScreenProps): ReactElement {
  const headerHeight = useContext(HeaderHeightContext);
  return (
    <SafeAreaView role="main" edges={['left', 'right', 'bottom']} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.padded]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <View style={[styles.column, styles.padded]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_MAX_WIDTH, alignSelf: 'center' },
  padded: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  footer: { borderTopColor: COLORS.line, borderTopWidth: 1 },
});
