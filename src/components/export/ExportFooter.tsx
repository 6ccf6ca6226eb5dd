import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '../../constants/strings/common';
import { EXPORT_STRINGS as STRINGS } from '../../constants/strings/export';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useExport } from '../../store';
import { estimateByteCount, type ExportJobRequest } from '../../store/export/exportJobRequest';
import { formatTime } from '../../utils/formatTime';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Text } from '../Text';

interface ExportFooterProps {
  /** `null` disables the Export button. */
  readonly request: ExportJobRequest | null;
  readonly onExport: (request: ExportJobRequest) => void;
}

function formatSize(byteCount: number): string {
  const megabytes = byteCount / 1e6;
  if (megabytes >= 1000) return `${(megabytes / 1000).toFixed(1)} GB`;
  return `${megabytes >= 10 ? Math.round(megabytes) : Math.max(0.1, megabytes).toFixed(1)} MB`;
}

function Progress({ progress }: { readonly progress: number }): ReactElement {
  const percent = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={STRINGS.progress}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.row}>
        <Text variant="label">{STRINGS.progress}</Text>
        <Text variant="value" color={COLORS.secondary}>
          {percent} %
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

export function ExportFooter({ request, onExport }: ExportFooterProps): ReactElement {
  const job = useExport((state) => state.job);
  const cancelExport = useExport((state) => state.cancelExport);

  if (job?.state === 'rendering') {
    return (
      <View style={styles.row}>
        <Progress progress={job.progress} />
        <Button label={COMMON_STRINGS.cancel} onPress={cancelExport} />
      </View>
    );
  }
  return (
    <>
      {job?.state === 'failed' && <Banner tone="error" message={STRINGS.failed(job.error)} />}
      {job?.state === 'cancelled' && <Banner message={STRINGS.cancelled} />}
      <View style={styles.row}>
        {request && (
          <View accessible style={styles.summary}>
            <Text variant="label">
              {STRINGS.describeFile(
                formatTime(request.lengthSec + request.tailSec),
                formatSize(estimateByteCount(request)),
              )}
            </Text>
            <Text variant="value" color={COLORS.secondary}>
              {STRINGS.sampleFormat}
            </Text>
          </View>
        )}
        <Button
          variant="primary"
          label={STRINGS.export}
          disabled={request === null}
          onPress={() => request && onExport(request)}
          style={styles.exportButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.lg,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  exportButton: { flexGrow: 2 },
  progress: { flex: 1, gap: SPACING.sm },
  track: { overflow: 'hidden', backgroundColor: COLORS.track, borderRadius: RADIUS.round },
  bar: { height: 6, backgroundColor: COLORS.ice, borderRadius: RADIUS.round },
});
