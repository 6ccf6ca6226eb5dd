import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Recording } from '../../audio/AudioEngine';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { EXPORT_STRINGS as STRINGS } from '../../constants/strings/export';
import { COLORS } from '../../constants/theme';
import { usePlayback, useRecording } from '../../store';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { AudioFileRow } from './AudioFileRow';

export function RecordingsCard(): ReactElement {
  const { recordings, refreshRecordings, shareRecording, deleteRecording } = useRecording(
    (state) => state,
  );
  const isRecording = usePlayback((state) => state.recording);
  const [deletionTarget, setDeletionTarget] = useState<Recording | null>(null);
  const closeDialog = (): void => setDeletionTarget(null);

  // An interruption or a full disk can end a recording while this card is shown.
  useEffect(() => void refreshRecordings(), [isRecording, refreshRecordings]);

  function confirmDeletion({ uri }: Recording): void {
    void deleteRecording(uri);
    closeDialog();
  }

  return (
    <Card title={STRINGS.recordingsTitle}>
      {recordings === null && (
        <ActivityIndicator aria-label={STRINGS.loadingRecordings} color={COLORS.secondary} />
      )}
      {recordings?.length === 0 && (
        <Text variant="caption" color={COLORS.secondary}>
          {STRINGS.noRecordings}
        </Text>
      )}
      {recordings?.map((recording) => (
        <AudioFileRow
          key={recording.uri}
          name={recording.name}
          durationSec={recording.durationSec}
          onShare={() => shareRecording(recording.uri)}
          onDelete={() => setDeletionTarget(recording)}
        />
      ))}
      {deletionTarget && (
        <Dialog
          visible
          title={STRINGS.deleteTitle}
          message={STRINGS.deleteQuestion(deletionTarget.name)}
          onDismiss={closeDialog}
          actions={[
            { label: COMMON_STRINGS.cancel, onPress: closeDialog },
            {
              label: STRINGS.delete,
              variant: 'danger',
              onPress: () => confirmDeletion(deletionTarget),
            },
          ]}
        />
      )}
    </Card>
  );
}
