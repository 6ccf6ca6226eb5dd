import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { addAlpha, COLORS, DISABLED_OPACITY, TOUCH_TARGET } from '../constants/theme';
import { SecondFingerTap } from './SecondFingerTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
  readonly onPress?: () => void;
}

/** The base of every pressable control: a 44-point target with hover, pressed and disabled states. */
export function Touchable(props: TouchableProps): ReactElement {
  const { style, disabled, onPress, children, ...pressableProps } = props;
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      // A click leaves no focus behind, so that the space bar still means Play or Stop.
      onPointerUp={({ currentTarget }) => currentTarget.blur()}
      style={({ pressed }) => [
        styles.target,
        hovered && !disabled && styles.hovered,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    >
      {children}
      {Platform.OS === 'android' && onPress && !disabled && <SecondFingerTap onTap={onPress} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, userSelect: 'none' },
  hovered: { backgroundColor: addAlpha(COLORS.text, 0.04) },
  pressed: { opacity: 0.65 },
  disabled: { opacity: DISABLED_OPACITY },
});
