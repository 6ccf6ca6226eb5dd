import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { COLORS, RADIUS, SPACING } from '../constants/theme';
import { Text } from './Text';

interface CardProps extends ViewProps {
  readonly title?: string;
}

export function Card({ title, style, children, ...viewProps }: CardProps): ReactElement {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="overline" color={COLORS.secondary}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: COLORS.card,
    borderColor: COLORS.line,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
