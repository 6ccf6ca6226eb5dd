import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LAYER_COUNT } from '../../constants/engine';
import { PARAMETER_BY_ID } from '../../constants/parameters';
import { CONTROL_STRINGS } from '../../constants/strings/mainPanel';
import { COLORS, FONTS, RADIUS } from '../../constants/theme';
import { useHold } from '../../store';
import { useAccent } from '../AccentContext';
import { Button } from '../Button';
import { Text } from '../Text';
import { PanelRow } from './PanelRow';
import { ParameterToggle } from './ParameterToggle';

/** Layer with its badge, Clear and Undo. */
export function HoldButtons(): ReactElement {
  const accent = useAccent();
  const { layerCount, canUndo, clear, undo } = useHold((state) => state);
  const hasLayers = layerCount > 0;
  return (
    <PanelRow>
      <ParameterToggle
        id="layer"
        accessibilityHint={CONTROL_STRINGS.describeLayerCount(layerCount, MAX_LAYER_COUNT)}
        style={styles.button}
      >
        <View style={[styles.badge, hasLayers && { backgroundColor: accent }]}>
          <Text
            testID="layer-badge"
            variant="value"
            color={hasLayers ? COLORS.background : COLORS.secondary}
            style={styles.count}
          >
            {layerCount}
          </Text>
        </View>
      </ParameterToggle>
      <Button label={PARAMETER_BY_ID.clear.label} onPress={clear} style={styles.button} />
      <Button
        label={PARAMETER_BY_ID.undo.label}
        disabled={!canUndo}
        onPress={undo}
        style={styles.button}
      />
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingVertical: 2,
    backgroundColor: COLORS.line,
    borderRadius: RADIUS.round,
  },
  count: { fontFamily: FONTS.semiBold },
});
