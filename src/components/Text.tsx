import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { COLORS, TEXT_STYLES, type TextVariant } from '../constants/theme';

/** The limit on the system's font scale, for subtrees whose text cannot reflow freely. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: string;
}

export function Text({
  variant = 'body',
  color = COLORS.text,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      style={[styles[variant], { color }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
