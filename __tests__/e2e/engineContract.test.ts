import path from 'node:path';

import { AUDIO_ENGINE_CONTRACT } from '../../test/contract/audioEngineContract';
import { createToneFile } from '../../test/e2e/audioFiles';
import { setUpApp } from '../../test/e2e/setUpApp';
import { interruptAudio, limitFreeSpace } from '../../test/e2e/systemConditions';
import { APP_DIRECTORY, runViteBuild } from '../../test/e2e/viteCli';

const { createContext } = setUpApp();
const SONG_BASE64 = createToneFile(440, 8).buffer.toString('base64');

beforeAll(() => {
  runViteBuild('test/e2e/contractPage/vite.config.mts', path.join(APP_DIRECTORY, 'contract'));
});

test.each(Object.keys(AUDIO_ENGINE_CONTRACT))('the browser engine %s', async (caseName) => {
  const page = await (await createContext()).newPage();
  await page.exposeFunction('interruptAudio', () => interruptAudio(page));
  await page.exposeFunction('fillDisk', () => limitFreeSpace(page, 1));
  await page.goto('./contract/');
  await page.evaluate(
    ([name, song]) => window.runContractCase(name, song),
    [caseName, SONG_BASE64],
  );
});
