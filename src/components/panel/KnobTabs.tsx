import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_STRINGS } from '../../constants/strings/mainPanel';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useAccent } from '../AccentContext';
import { Card } from '../Card';
import { Knob } from '../knob/Knob';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { KnobGroup } from './KnobGroup';
import { usePanelMetrics } from './panelMetrics';
import { PlayToggles } from './PlayToggles';

const TAB_GROUPS = ['sculpt', 'tone', 'space', 'play'] as const;

/**
 * One knob group at a time, with Mix always beside it. The tabs are below the knobs, so that
 * neither moves when Play's switches make the card taller.
 */
export function KnobTabs(): ReactElement {
  const accent = useAccent();
  const { arrangement, gap, knobSize } = usePanelMetrics();
  const [selectedGroup, setSelectedGroup] = useState<(typeof TAB_GROUPS)[number]>('sculpt');
  return (
    <Card style={[styles.card, arrangement === 'landscape' && styles.growing]}>
      {selectedGroup === 'play' && <PlayToggles style={styles.toggles} />}
      <View style={[styles.knobs, styles.growing, { paddingVertical: gap + 2 }]}>
        <KnobGroup group={selectedGroup} style={styles.group} />
        <View style={styles.divider} />
        <Knob id="mix" size={knobSize} style={{ width: knobSize * 1.3 }} />
      </View>
      <View role="tablist" aria-label={CONTROL_STRINGS.groupTabs} style={styles.tabs}>
        {TAB_GROUPS.map((group) => {
          const selected = group === selectedGroup;
          return (
            <Touchable
              key={group}
              role="tab"
              aria-selected={selected}
              onPress={() => setSelectedGroup(group)}
              style={styles.tab}
            >
              <Text variant="label" color={selected ? accent : COLORS.secondary}>
                {CONTROL_STRINGS.groupTitles[group]}
              </Text>
              {selected && <View style={[styles.indicator, { backgroundColor: accent }]} />}
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  growing: { flexGrow: 1 },
  toggles: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  knobs: { flexDirection: 'row', alignItems: 'center' },
  group: { flex: 1, paddingHorizontal: 2 },
  divider: { width: 1, alignSelf: 'stretch', backgroundColor: COLORS.line },
  tabs: { flexDirection: 'row', borderTopColor: COLORS.line, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
  indicator: {
    position: 'absolute',
    bottom: 0,
    width: 32,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
