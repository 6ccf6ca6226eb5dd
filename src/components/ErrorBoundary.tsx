import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '../constants/strings/common';
import { COLORS, SPACING } from '../constants/theme';
import { describeError } from '../utils/describeError';
import { Button } from './Button';
import { Text } from './Text';

interface ErrorBoundaryState {
  readonly errorMessage: string | null;
}

/** Catches a rendering error and offers to mount `children` again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { errorMessage: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { errorMessage: describeError(error) };
  }

  override render(): ReactNode {
    const { errorMessage } = this.state;
    if (errorMessage === null) return this.props.children;
    return (
      <View role="alert" style={styles.container}>
        <Text role="heading" variant="title">
          {COMMON_STRINGS.crashTitle}
        </Text>
        <Text>{COMMON_STRINGS.crashMessage}</Text>
        <Text selectable variant="caption" color={COLORS.secondary}>
          {errorMessage}
        </Text>
        <Button
          variant="primary"
          label={COMMON_STRINGS.crashAction}
          onPress={() => this.setState({ errorMessage: null })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
