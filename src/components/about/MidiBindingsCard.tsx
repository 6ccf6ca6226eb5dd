import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRESET_PARAMETERS } from '../../constants/parameters';
import { ABOUT_STRINGS as STRINGS } from '../../constants/strings/about';
import { COLORS, SPACING } from '../../constants/theme';
import { useMidi, useSettings } from '../../store';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** The knobs that have learned a controller. Renders nothing if there are none. */
export function MidiBindingsCard(): ReactElement | null {
  const midiBindings = useSettings((state) => state.midiBindings);
  const removeBinding = useMidi((state) => state.removeBinding);
  const bindings = PRESET_PARAMETERS.flatMap(({ id, label }) => {
    const controller = midiBindings[id];
    return controller === undefined ? [] : [{ label, controller }];
  });
  if (bindings.length === 0) return null;

  return (
    <Card title={STRINGS.midiTitle} style={styles.card}>
      {bindings.map(({ label, controller }) => (
        <View key={label} style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          <Text variant="caption" color={COLORS.secondary}>
            {STRINGS.describeController(controller)}
          </Text>
          <IconButton
            icon="close"
            color={COLORS.secondary}
            label={STRINGS.forgetController(label)}
            onPress={() => removeBinding(controller)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
});
