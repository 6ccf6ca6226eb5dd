import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';

import { COLORS, SPACING } from '../constants/theme';
import { Button, type ButtonProps } from './Button';
import { MaxFontScaleContext, Text } from './Text';

const MAX_WIDTH = 420;

interface DialogProps {
  readonly visible: boolean;
  readonly title: string;
  readonly message?: string;
  readonly children?: ReactNode;
  readonly actions: readonly ButtonProps[];
  readonly onDismiss: () => void;
}

/** Paper's dialog inside a native modal, which traps focus and closes on Escape or Back. */
export function Dialog(props: DialogProps): ReactElement | null {
  const { visible, title, message, children, actions, onDismiss } = props;
  const width = Math.min(0.9 * useWindowDimensions().width, MAX_WIDTH);
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
      supportedOrientations={['portrait', 'landscape']}
    >
      <MaxFontScaleContext value={undefined}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <PaperDialog visible onDismiss={onDismiss} style={[styles.dialog, { width }]}>
              <Text role="heading" aria-level={2} variant="title" style={styles.title}>
                {title}
              </Text>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.body}
                contentContainerStyle={styles.content}
              >
                {message !== undefined && <Text color={COLORS.secondary}>{message}</Text>}
                {children}
              </ScrollView>
              <View style={styles.actions}>
                {actions.map((action) => (
                  <Button key={action.label} variant="plain" {...action} />
                ))}
              </View>
            </PaperDialog>
          </View>
        </KeyboardAvoidingView>
      </MaxFontScaleContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On iOS, Paper nests two views and gives `maxWidth` and `maxHeight` to the inner one alone.
  dialog: {
    flexShrink: 1,
    maxHeight: '100%',
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: SPACING.lg,
    borderColor: COLORS.track,
    borderWidth: 1,
  },
  title: { paddingHorizontal: SPACING.xl },
  body: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
