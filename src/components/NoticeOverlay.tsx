import { HeaderHeightContext } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme';
import { useNotices } from '../store';
import { Banner } from './Banner';

export const INFO_NOTICE_TIMEOUT_MS = 6000;
const PANEL_HEADER_CLEARANCE = TOUCH_TARGET + SPACING.xl;

/**
 * The current notice, above the focused screen. On the Main Panel it lies over the spectrum and
 * leaves Play free. An error, or a notice with an action, stays until it is dismissed.
 */
export function NoticeOverlay(): ReactElement | null {
  const focused = useIsFocused();
  const notice = useNotices((state) => (focused ? state.notice : null));
  const dismissNotice = useNotices((state) => state.dismissNotice);
  const insets = useSafeAreaInsets();
  const hasNavigationHeader = Boolean(useContext(HeaderHeightContext));
  const top = hasNavigationHeader ? SPACING.sm : insets.top + PANEL_HEADER_CLEARANCE;

  useEffect(() => {
    if (notice?.kind !== 'info' || notice.action) return undefined;
    const timeoutId = setTimeout(dismissNotice, INFO_NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [notice, dismissNotice]);

  if (!notice) return null;
  const { id, message, kind, action } = notice;

  function runAction(): void {
    dismissNotice();
    action?.onPress();
  }

  return (
    <View style={[styles.overlay, { top }]}>
      <Banner
        key={id}
        message={message}
        tone={kind}
        action={action && { label: action.label, onPress: runAction }}
        onDismiss={dismissNotice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: '92%',
    maxWidth: 480,
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    boxShadow: `0 8px 24px ${COLORS.backdrop}`,
  },
});
