import { importSong, playSource } from '../../test/e2e/appActions';
import { createFile } from '../../test/e2e/audioFiles';
import { recordOutput } from '../../test/e2e/outputTap';
import { setUpApp } from '../../test/e2e/setUpApp';
import { expectPitch } from '../../test/e2e/soundAssertions';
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
