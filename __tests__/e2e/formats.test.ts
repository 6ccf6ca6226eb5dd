import path from 'node:path';

import {
  chooseSongFile,
  playSource,
  pressButton,
  waitForCheckedRadio,
  waitForText,
} from '../../test/e2e/appActions';
import { recordOutput } from '../../test/e2e/outputTap';
import { setUpApp } from '../../test/e2e/setUpApp';
import { expectPitch } from '../../test/e2e/soundAssertions';

const AUDIO_DIRECTORY = process.env.NILAS_AUDIO_DIR;

/** Rates and durations as ffprobe reports them, and the strongest partial as FFmpeg decodes it. */
const FILES = [
  ['aac.m4a', '44.1 kHz', 1, 215],
  ['audacity-i8-id3.aiff', '44.1 kHz', 0.1, 440],
  ['broadcast.wav', '48 kHz', 1, 215],
  ['centre-only-5.1.flac', '44.1 kHz', 1, 215],
  ['core-audio.caf', '48 kHz', 1, 215],
  ['cover-art.mp3', '44.1 kHz', 1.045, 215],
  ['extensible-24bit-96k.wav', '96 kHz', 1, 215],
  ['ffmpeg-id3-cover-art.aiff', '44.1 kHz', 0.1, 440],
  ['finder-codec-sowt.aifc', '44.1 kHz', 6, 440],
  ['float32.wav', '44.1 kHz', 1, 215],
  ['garageband-16-bit.aiff', '44.1 kHz', 0.1, 440],
  ['garageband-24-bit.aiff', '44.1 kHz', 0.1, 440],
  ['lossless.m4a', '44.1 kHz', 1, 215],
  ['mp3-named-as.wav', '44.1 kHz', 1.045, 215],
  ['odd-chunk.wav', '48 kHz', 1, 215],
  ['quicktime5-fl32.aifc', '44.1 kHz', 0.1, 440],
  ['rf64.wav', '48 kHz', 1, 215],
  ['unsigned-8bit-8k.wav', '8 kHz', 1, 215],
  ['vbr-without-header.mp3', '44.1 kHz', 1.043, 215],
  ['voice-message.opus', '48 kHz', 1.006, 215],
];

(AUDIO_DIRECTORY ? describe : describe.skip)('files as musicians bring them', () => {
  const { openApp } = setUpApp();

  test.each(FILES)(
    '%s opens as %s, %d s, and plays %d Hz',
    async (name, rate, durationSec, partialHz) => {
      const page = await openApp();
      await chooseSongFile(page, path.join(AUDIO_DIRECTORY, 'formats', name));
      await waitForText(page, rate);
      const shownDuration = await page.getByText(/^0:\d\d\.\d\d$/).innerText();
      expect(Math.abs(Number(shownDuration.slice(2)) - durationSec)).toBeLessThan(0.05);

      await pressButton(page, 'Use this song');
      await waitForCheckedRadio(page, 'Song');
      await playSource(page);
      expectPitch((await recordOutput(page, 2)).left, partialHz, 40);
    },
  );

  test('not-audio.wav is refused', async () => {
    const page = await openApp();
    await chooseSongFile(page, path.join(AUDIO_DIRECTORY, 'formats', 'not-audio.wav'));
    await waitForText(page, "This file can't be opened as audio.");
  });
});
