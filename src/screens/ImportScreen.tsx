import { useCallback, useEffect, type ReactElement } from 'react';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FileChooser } from '../components/import/FileChooser';
import { SongCard } from '../components/import/SongCard';
import { Screen } from '../components/Screen';
import { IMPORT_STRINGS as STRINGS } from '../constants/strings/import';
import { useImport, useSong, useStandaloneServices, useSuspendedPanelKeys } from '../store';
import type { ScreenProps } from './routes';

/** Shows the file that awaits confirmation, or else the current song. */
export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { engine } = useStandaloneServices();
  const { candidate, errorMessage, opening, setStartSec, confirmImport, resetImport } = useImport(
    (state) => state,
  );
  const current = useSong((state) => state);
  const { song, waveform } = candidate ?? current;
  const startSec = candidate?.startSec;
  const getPositionSec = useCallback(
    () => startSec ?? engine.getSongPositionSec(),
    [engine, startSec],
  );

  useSuspendedPanelKeys();
  useEffect(() => resetImport, [resetImport]);

  function handleConfirm(): void {
    void confirmImport();
    navigation.popToTop();
  }

  const footer = song && (
    <Button variant="primary" label={STRINGS.confirm} disabled={opening} onPress={handleConfirm} />
  );

  return (
    <Screen footer={footer}>
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      {song && (
        <SongCard
          song={song}
          waveform={waveform}
          getPositionSec={getPositionSec}
          onSeek={candidate ? setStartSec : current.seek}
        />
      )}
      <FileChooser hasSong={song !== null} />
    </Screen>
  );
}
