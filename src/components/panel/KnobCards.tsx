import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_STRINGS } from '../../constants/strings/mainPanel';
import { SPACING } from '../../constants/theme';
import { Card } from '../Card';
import { getKnobIds, KnobGroup } from './KnobGroup';
import { usePanelMetrics } from './panelMetrics';
import { PanelRow } from './PanelRow';
import { PlayToggles } from './PlayToggles';

const DESKTOP_ROWS = [['sculpt', 'tone', 'space', 'mix']] as const;
const TABLET_ROWS = [
  ['sculpt', 'tone'],
  ['space', 'mix'],
] as const;

/** Every knob group at once. Play is a slim strip, so that the sound controls stay dominant. */
export function KnobCards(): ReactElement {
  const { arrangement, gap } = usePanelMetrics();
  const isDesktop = arrangement === 'desktop';
  return (
    <>
      {(isDesktop ? DESKTOP_ROWS : TABLET_ROWS).map((groups) => (
        <PanelRow key={groups[0]}>
          {groups.map((group) => (
            <Card
              key={group}
              title={CONTROL_STRINGS.groupTitles[group]}
              style={{
                flex: getKnobIds(group).length,
                gap: gap - SPACING.xs,
                paddingVertical: gap,
              }}
            >
              <KnobGroup group={group} style={styles.knobs} />
            </Card>
          ))}
        </PanelRow>
      ))}
      <Card
        title={CONTROL_STRINGS.groupTitles.play}
        style={isDesktop ? styles.playStrip : { paddingVertical: gap }}
      >
        <KnobGroup group="play" inline style={isDesktop && styles.fill} />
        <PlayToggles />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  knobs: { marginHorizontal: -SPACING.sm },
  playStrip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
});
