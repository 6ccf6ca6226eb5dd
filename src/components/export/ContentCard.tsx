import type { ReactElement } from 'react';

import { EXPORT_STRINGS as STRINGS } from '../../constants/strings/export';
import { COLORS } from '../../constants/theme';
import { useExport, useSong } from '../../store';
import type { ExportPlan } from '../../store/export/exportPlan';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { MarkerEditor } from './MarkerEditor';

function describeSource({ source, includesSource }: ExportPlan, songName: string): string {
  if (source === 'demo') {
    return includesSource ? STRINGS.sourceNotes.demo : STRINGS.sourceNotes.stoppedDemo;
  }
  return source === 'mic' ? STRINGS.sourceNotes.mic : STRINGS.sourceNotes.song(songName);
}

/** An offline render has no taps, so this card says what will be frozen. */
export function ContentCard({ plan }: { readonly plan: ExportPlan }): ReactElement {
  const song = useSong((state) => state.song);
  const setOptions = useExport((state) => state.setOptions);
  const { asPlayed, currentHold } = STRINGS.contentOptions;
  return (
    <Card title={STRINGS.contentTitle}>
      {plan.source === 'song' && (
        <SegmentedControl
          label={STRINGS.contentTitle}
          options={[
            { value: 'asPlayed', label: asPlayed, disabled: !plan.canReplayMarkers },
            { value: 'currentHold', label: currentHold },
          ]}
          value={plan.content}
          onChange={(preferredContent) => setOptions({ preferredContent })}
        />
      )}
      {song && plan.content === 'asPlayed' && <MarkerEditor durationSec={song.durationSec} />}
      {plan.silenceCause ? (
        <Banner tone="warning" message={STRINGS.silenceCauses[plan.silenceCause]} />
      ) : (
        <Text>{STRINGS.wetOrigins[plan.wetOrigin]}</Text>
      )}
      <Text variant="caption" color={COLORS.secondary}>
        {describeSource(plan, song?.name ?? '')}
        {plan.wetOrigin !== 'none' && ` ${STRINGS.knobNote}`}
      </Text>
    </Card>
  );
}
