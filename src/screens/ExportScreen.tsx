import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ContentCard } from '../components/export/ContentCard';
import { ExportFooter } from '../components/export/ExportFooter';
import { FileCard } from '../components/export/FileCard';
import { LastExportCard } from '../components/export/LastExportCard';
import { RecordingsCard } from '../components/export/RecordingsCard';
import { SongDamageBanner } from '../components/import/SongDamageBanner';
import { Screen } from '../components/Screen';
import { EXPORT_STRINGS as STRINGS } from '../constants/strings/export';
import { useExport, useExportPreview, useNotices, useSong, useSuspendedPanelKeys } from '../store';
import { buildExportJobRequest, type ExportJobRequest } from '../store/export/exportJobRequest';
import type { ScreenProps } from './routes';

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactElement {
  const preview = useExportPreview();
  const song = useSong((state) => state.song);
  const options = useExport((state) => state.options);
  const startExport = useExport((state) => state.startExport);
  const dismissUnsuccessfulJob = useExport((state) => state.dismissUnsuccessfulJob);
  const showError = useNotices((state) => state.showError);

  useSuspendedPanelKeys();
  useEffect(() => dismissUnsuccessfulJob, [dismissUnsuccessfulJob]);

  /** The job goes on if the user leaves this screen. */
  async function handleExport(request: ExportJobRequest): Promise<void> {
    Keyboard.dismiss();
    const { state, error } = await startExport(request);
    if (state === 'done' && navigation.isFocused()) {
      navigation.popToTop();
    } else if (state === 'failed' && !navigation.isFocused()) {
      showError(STRINGS.failed(error));
    }
  }

  const request = buildExportJobRequest(preview, options, song);
  return (
    <Screen footer={<ExportFooter request={request} onExport={handleExport} />}>
      {preview.source === 'song' && song && <SongDamageBanner song={song} />}
      <LastExportCard />
      <ContentCard preview={preview} />
      <FileCard source={preview.source} />
      <RecordingsCard />
    </Screen>
  );
}
