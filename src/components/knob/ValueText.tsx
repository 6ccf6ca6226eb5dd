import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { TEXT_STYLES } from '../../constants/theme';
import { usePanelMetrics } from '../panel/panelMetrics';
import { ISOLATED_LAYOUT_STYLE } from '../renderingHints';
import { Text } from '../Text';

interface ValueTextProps {
  readonly children: ReactNode;
  readonly variant: 'value' | 'title';
  readonly color: string;
  /** Of the longest text, at the normal text size. */
  readonly width: number;
  readonly textAlign: TextStyle['textAlign'];
}

/** A value in a box of fixed size, so that a drag neither moves nor lays out anything around it. */
export function ValueText({
  children,
  variant,
  color,
  width,
  textAlign,
}: ValueTextProps): ReactElement {
  const { fontScale } = usePanelMetrics();
  return (
    <View style={{ width: width * fontScale, height: TEXT_STYLES[variant].lineHeight * fontScale }}>
      <Text variant={variant} color={color} style={[styles.text, { textAlign }]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { ...ISOLATED_LAYOUT_STYLE, position: 'absolute', inset: 0, fontVariant: ['tabular-nums'] },
});
