import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACING } from '../constants/theme';
import { useAccent } from './AccentContext';
import { createSwitchProps, type SwitchOptions } from './switchProps';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps extends SwitchOptions {
  readonly description?: string;
  readonly disabled?: boolean;
}

/** A labelled switch. The whole row is one control. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const accent = useAccent();
  return (
    <Touchable
      {...createSwitchProps({ label, value, onChange })}
      accessibilityHint={description}
      disabled={disabled}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color={COLORS.secondary}>
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && { backgroundColor: accent }]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.inner,
  },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
  track: { width: 44, padding: 3, backgroundColor: COLORS.track, borderRadius: RADIUS.round },
  thumb: { width: 20, height: 20, backgroundColor: COLORS.secondary, borderRadius: RADIUS.round },
  checkedThumb: { alignSelf: 'flex-end', backgroundColor: COLORS.background },
});
