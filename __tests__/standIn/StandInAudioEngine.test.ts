import { DEFAULT_PARAMS } from '../../src/constants/parameters';
import { AUDIO_ENGINE_CONTRACT } from '../../test/contract/audioEngineContract';
import type { ContractSubject } from '../../test/contract/ContractSubject';
import {
  NOT_AUDIO_URI,
  SAMPLE_SONG,
  StandInAudioEngine,
} from '../../test/standIn/StandInAudioEngine';

function createSubject(): ContractSubject {
  const engine = new StandInAudioEngine();
  return {
    engine,
    songUri: SAMPLE_SONG.uri,
    notAudioUri: NOT_AUDIO_URI,
    missingUri: 'stand-in://songs/deleted.wav',
    advanceTime: (durationSec) => engine.advanceTime(durationSec),
    interrupt: () => engine.interrupt(),
    denyMicrophone() {
      engine.microphoneResult = 'denied';
    },
    fillDisk() {
      engine.diskFull = true;
    },
  };
}

describe('AudioEngine contract', () => {
  test.each(Object.entries(AUDIO_ENGINE_CONTRACT))('%s', (_name, runCase) =>
    runCase(createSubject()),
  );
});

test('a ninth layer replaces the oldest', () => {
  const engine = new StandInAudioEngine();
  engine.setParams({ ...DEFAULT_PARAMS, layer: true });
  engine.play();
  for (let tapIndex = 0; tapIndex < 9; tapIndex++) engine.freeze();
  expect(engine.layers).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
});
