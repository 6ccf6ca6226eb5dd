import { exportFile, importSong, playSource } from '../../test/e2e/appActions';
import { createFile } from '../../test/e2e/audioFiles';
import { decodeFile } from '../../test/e2e/decodeFile';
import { recordOutput } from '../../test/e2e/outputTap';
import { setUpApp } from '../../test/e2e/setUpApp';
import { expectPitch } from '../../test/e2e/soundAssertions';
import { sliceSeconds } from '../../test/signal';
import { readEncodedFile } from '../../test/formats/encodedFiles';

const TONE_HZ = 400;

const { openApp } = setUpApp();

test.each(['tone.mp3', 'tone.m4a', 'tone.flac', 'tone.ogg', 'tone.opus'])(
  '%s plays at its pitch',
  async (name) => {
    const page = await openApp();
    await importSong(page, createFile(name, readEncodedFile(name)));
    await playSource(page);
    expectPitch((await recordOutput(page, 0.5)).left, TONE_HZ);
  },
);

test('the audio after a damaged stretch of an M4A keeps its time', async () => {
  const page = await openApp();
  const bytes = readEncodedFile('tone.m4a');
  const middle = Math.floor(bytes.length / 2);
  await importSong(page, createFile('damaged.m4a', bytes.fill(0x55, middle, middle + 400)));

  const { left } = await decodeFile(page, await exportFile(page));
  expectPitch(sliceSeconds(left, 1.85, 1.95), TONE_HZ);
});
