import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { COLORS, FONTS, RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'style'> {
  readonly label: string;
  /** Keeps `label` for screen readers only. */
  readonly labelHidden?: boolean;
  /** Shown below the field unless there is an `errorMessage`. */
  readonly hint?: string;
  readonly errorMessage?: string | null;
  readonly style?: StyleProp<ViewStyle>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, labelHidden = false, hint, errorMessage = null, style, ...inputProps } = props;
  const invalid = errorMessage !== null;
  return (
    <View style={[styles.field, style]}>
      {!labelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={invalid}
        accessibilityHint={errorMessage ?? hint}
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        keyboardAppearance="dark"
        error={invalid}
        outlineStyle={styles.outline}
        style={styles.input}
        {...inputProps}
      />
      {invalid && (
        <Text role="alert" aria-live="polite" variant="caption" color={COLORS.danger}>
          {errorMessage}
        </Text>
      )}
      {!invalid && hint !== undefined && (
        <Text variant="caption" color={COLORS.secondary}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  outline: { borderRadius: RADIUS.card },
  input: {
    height: TOUCH_TARGET,
    backgroundColor: COLORS.background,
    fontFamily: FONTS.regular,
    // Mobile Safari zooms the page when a field with smaller text takes the focus.
    fontSize: 16,
  },
});
