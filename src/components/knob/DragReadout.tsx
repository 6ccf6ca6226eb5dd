import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PARAMETER_BY_ID } from '../../constants/parameters';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useSound } from '../../store';
import { useAccent } from '../AccentContext';
import { ISOLATED_LAYER_STYLE } from '../renderingHints';
import { Text } from '../Text';
import { FormattedValue } from './FormattedValue';
import { ValueText } from './ValueText';

const VALUE_WIDTH = 86;

/** The exact value of each knob that is being dragged, centred in its parent, clear of any finger. */
export function DragReadout(): ReactElement {
  const accent = useAccent();
  const activeIds = useSound((state) => state.activeGestures);
  const parameters = activeIds
    .map((id) => PARAMETER_BY_ID[id])
    .filter((parameter) => parameter.kind === 'number');
  return (
    <View aria-hidden style={styles.overlay}>
      {parameters.map(({ id, label }) => (
        <View key={id} testID="drag-readout" style={styles.readout}>
          <Text variant="label">{label}</Text>
          <ValueText variant="title" color={accent} width={VALUE_WIDTH} textAlign="right">
            <FormattedValue id={id} />
          </ValueText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  readout: {
    ...ISOLATED_LAYER_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.background,
    borderColor: COLORS.track,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
