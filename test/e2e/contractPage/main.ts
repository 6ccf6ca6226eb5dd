import { PlayerEngine } from '../../../src/audio/player/PlayerEngine';
import { createWebDriver } from '../../../src/audio/web/createWebDriver';
import { SongFiles } from '../../../src/audio/web/files/SongFiles';
import { createStoredUri } from '../../../src/audio/web/files/storedFiles';
import { delay } from '../../../src/utils/delay';
import { AUDIO_ENGINE_CONTRACT } from '../../contract/audioEngineContract';

/** The test exposes `interruptAudio` and `fillDisk` on the window. */
window.runContractCase = async (caseName: string, songBase64: string) => {
  const songFiles = new SongFiles();
  await AUDIO_ENGINE_CONTRACT[caseName]({
    engine: new PlayerEngine(await createWebDriver(songFiles)),
    songUri: songFiles.addFile(new File([Uint8Array.fromBase64(songBase64)], 'tone.wav')),
    notAudioUri: songFiles.addFile(new File(['Not audio'], 'text.wav')),
    missingUri: createStoredUri('songs', 'missing.wav'),
    advanceTime: (durationSec) => delay(1000 * durationSec),
    interrupt: window.interruptAudio,
    fillDisk: window.fillDisk,
    // The test never grants the permission.
    denyMicrophone() {},
  });
};
