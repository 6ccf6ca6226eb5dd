import type { ReactElement } from 'react';

import { EXPORT_STRINGS as STRINGS } from '../../constants/strings/export';
import { useExport } from '../../store';
import { Card } from '../Card';
import { AudioFileRow } from './AudioFileRow';

/** Reopens the share sheet of a finished export. */
export function LastExportCard(): ReactElement | null {
  const job = useExport((state) => state.lastDoneJob);
  const shareExport = useExport((state) => state.shareExport);
  return (
    job && (
      <Card title={STRINGS.lastExportTitle}>
        <AudioFileRow
          name={job.title}
          durationSec={job.lengthSec + job.tailSec}
          onShare={shareExport}
        />
      </Card>
    )
  );
}
