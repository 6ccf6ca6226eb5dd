import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '../../constants/strings/common';
import { HEADER_STRINGS } from '../../constants/strings/mainPanel';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useCurrentPreset, useIsModified, useSound } from '../../store';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { usePanelMetrics } from './panelMetrics';
import { PanelRow } from './PanelRow';

/** A longer name is set smaller on a phone, so that it fits in two lines. */
const LONG_NAME_LENGTH = 20;

interface PanelHeaderProps {
  /** Buttons that precede About. */
  readonly children?: ReactNode;
  readonly onOpenPresets: () => void;
  readonly onOpenAbout: () => void;
}

function PresetSelector({ onOpenPresets }: Pick<PanelHeaderProps, 'onOpenPresets'>): ReactElement {
  const { compact } = usePanelMetrics();
  const { name } = useCurrentPreset();
  const modified = useIsModified();
  const stepPreset = useSound((state) => state.stepPreset);
  return (
    <View style={[styles.selector, compact ? styles.fill : styles.wideSelector]}>
      <IconButton
        icon="chevron-left"
        label={HEADER_STRINGS.previousPreset}
        onPress={() => stepPreset(-1)}
      />
      <Touchable
        aria-label={HEADER_STRINGS.describePreset(name, modified)}
        accessibilityHint={HEADER_STRINGS.presetHint}
        onPress={onOpenPresets}
        style={styles.preset}
      >
        <Text
          variant={compact && name.length > LONG_NAME_LENGTH ? 'smallLabel' : 'label'}
          style={styles.name}
        >
          {name}
        </Text>
        {modified && <View testID="modified-dot" style={styles.modifiedDot} />}
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={HEADER_STRINGS.nextPreset}
        onPress={() => stepPreset(1)}
      />
    </View>
  );
}

export function PanelHeader({
  children,
  onOpenPresets,
  onOpenAbout,
}: PanelHeaderProps): ReactElement {
  const { compact } = usePanelMetrics();
  return (
    <PanelRow style={styles.header}>
      {!compact && (
        <Text role="heading" variant="title" style={[styles.fill, styles.wordmark]}>
          {COMMON_STRINGS.appName}
        </Text>
      )}
      <PresetSelector onOpenPresets={onOpenPresets} />
      <PanelRow style={[styles.buttons, !compact && styles.fill]}>
        {children}
        <IconButton
          outlined
          icon="information-outline"
          label={HEADER_STRINGS.about}
          onPress={onOpenAbout}
        />
      </PanelRow>
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { alignItems: 'center' },
  wordmark: { letterSpacing: SPACING.sm, textTransform: 'uppercase' },
  buttons: { justifyContent: 'flex-end' },
  selector: {
    flexDirection: 'row',
    backgroundColor: COLORS.card,
    borderRadius: RADIUS.card,
    boxShadow: `inset 0 0 0 1px ${COLORS.line}`,
  },
  wideSelector: { width: '44%', maxWidth: 420 },
  preset: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  name: { flexShrink: 1, textAlign: 'center' },
  // The margins cancel the width, so that the dot does not move the name when it appears.
  modifiedDot: {
    width: 6,
    height: 6,
    marginLeft: 6,
    marginRight: -12,
    backgroundColor: COLORS.warning,
    borderRadius: RADIUS.round,
  },
});
