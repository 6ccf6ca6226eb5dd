import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { COPY_FILE_NAME, createSongUri } from '../../../src/audio/native/songUris';
import { createToneFile, phone, setUpPhone } from '../../../test/bridge/setUpPhone';
import { AUDIO_ENGINE_CONTRACT } from '../../../test/contract/audioEngineContract';

setUpPhone();

/** Stores `content` as an earlier import would have. */
function storeSong(name: string, content: string | Buffer) {
  const directoryName = randomUUID();
  const directory = join(phone.system.documentDirectory, directoryName);
  mkdirSync(directory);
  writeFileSync(join(directory, COPY_FILE_NAME), content);
  return createSongUri({ directoryName, name });
}

test.each(Object.keys(AUDIO_ENGINE_CONTRACT))('the phone engine %s', (name) =>
  phone.app.runContractCase(name, {
    songUri: storeSong('tone.wav', readFileSync(createToneFile('tone.wav', 440, 6))),
    notAudioUri: storeSong('text.wav', 'This is a text file.\n'),
    missingUri: createSongUri({ directoryName: randomUUID(), name: 'gone.wav' }),
  }),
);
