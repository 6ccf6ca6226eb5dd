import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '../constants/strings/common';
import { addAlpha, COLORS, RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TONES = {
  info: { color: COLORS.ice, icon: 'information-outline', role: 'status' },
  warning: { color: COLORS.warning, icon: 'alert-outline', role: 'alert' },
  error: { color: COLORS.danger, icon: 'alert-circle-outline', role: 'alert' },
} as const;

type BannerTone = keyof typeof TONES;

interface BannerProps {
  readonly message: string;
  readonly tone?: BannerTone;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly onDismiss?: () => void;
}

export function Banner({ message, tone = 'info', action, onDismiss }: BannerProps): ReactElement {
  const { color, icon, role } = TONES[tone];
  // Browsers announce the role's content. VoiceOver and TalkBack need this call.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View role={role} style={[styles.banner, { borderColor: addAlpha(color, 0.45) }]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="plain"
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={COMMON_STRINGS.dismiss}
          color={COLORS.secondary}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACING.md,
    backgroundColor: COLORS.raised,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  message: { flexBasis: 150, flexGrow: 1, flexShrink: 1, padding: SPACING.sm },
  action: { paddingHorizontal: SPACING.sm },
});
