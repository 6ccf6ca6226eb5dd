import type { ReactElement } from 'react';

import { EXPORT_STRINGS as STRINGS } from '../../constants/strings/export';
import { COLORS } from '../../constants/theme';
import { useExport, useSong } from '../../store';
import type { ExportPreview } from '../../store/export/exportPreview';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { MarkerEditor } from './MarkerEditor';

function describeSource({ source, includesSource }: ExportPreview, songName: string): string {
  if (source === 'demo') {
    return includesSource ? STRINGS.sourceNotes.demo : STRINGS.sourceNotes.stoppedDemo;
  }
  return source === 'mic' ? STRINGS.sourceNotes.mic : STRINGS.sourceNotes.song(songName);
}

/** An offline render has no taps, so this card says what will be frozen. */
export function ContentCard({ preview }: { readonly preview: ExportPreview }): ReactElement {
  const song = useSong((state) => state.song);
  const setOptions = useExport((state) => state.setOptions);
  const { asPlayed, currentHold } = STRINGS.contentOptions;
  return (
    <Card title={STRINGS.contentTitle}>
      {preview.source === 'song' && (
        <SegmentedControl
          label={STRINGS.contentTitle}
          options={[
            { value: 'asPlayed', label: asPlayed, disabled: !preview.canReplayMarkers },
            { value: 'currentHold', label: currentHold },
          ]}
          value={preview.content}
          onChange={(preferredContent) => setOptions({ preferredContent })}
        />
      )}
      {song && preview.content === 'asPlayed' && <MarkerEditor durationSec={song.durationSec} />}
      {preview.silenceCause ? (
        <Banner tone="warning" message={STRINGS.silenceCauses[preview.silenceCause]} />
      ) : (
        <Text>{STRINGS.wetOrigins[preview.wetOrigin]}</Text>
      )}
      <Text variant="caption" color={COLORS.secondary}>
        {describeSource(preview, song?.name ?? '')}
        {preview.wetOrigin !== 'none' && ` ${STRINGS.knobNote}`}
      </Text>
    </Card>
  );
}
