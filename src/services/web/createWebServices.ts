import { PlayerEngine } from '../../audio/player/PlayerEngine';
import { createWebDriver } from '../../audio/web/createWebDriver';
import { SongFiles } from '../../audio/web/files/SongFiles';
import { createKeyValueStorage } from '../asyncStorage';
import type { StandaloneServices } from '../Services';
import { presetFiles } from './presetFiles';
import { shareFile } from './shareFile';
import { watchDroppedFiles } from './watchDroppedFiles';
import { watchKeys } from './watchKeys';
import { WebMidiInput } from './WebMidiInput';

export async function createWebServices(): Promise<StandaloneServices> {
  // Without this, a browser that runs short of space may evict presets and recordings.
  void navigator.storage.persist();
  const songFiles = new SongFiles();
  return {
    kind: 'standalone',
    engine: new PlayerEngine(await createWebDriver(songFiles)),
    storage: createKeyValueStorage((name, task) => navigator.locks.request(name, task)),
    presetFiles,
    shareFile,
    midi: 'requestMIDIAccess' in navigator ? new WebMidiInput() : undefined,
    onKey: watchKeys(),
    onFileDropped: watchDroppedFiles(songFiles),
  };
}
