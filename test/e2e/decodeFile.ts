import type { Page } from 'playwright-core';

import { convertBytesToSamples, SAMPLE_RATE } from '../signal';
import type { FilePayload } from './audioFiles';
import type { RecordedOutput } from './outputTap';

/** Uses Chromium's own demuxers and decoders, which share no code with the app's writers. */
export async function decodeFile(page: Page, file: FilePayload): Promise<RecordedOutput> {
  const [left, right] = await page.evaluate(
    async ({ base64, sampleRate }) => {
      const context = new OfflineAudioContext({ length: 1, sampleRate });
      const audio = await context.decodeAudioData(Uint8Array.fromBase64(base64).buffer);
      return [0, 1].map((channel) =>
        new Uint8Array(audio.getChannelData(channel).buffer).toBase64(),
      );
    },
    { base64: file.buffer.toString('base64'), sampleRate: SAMPLE_RATE },
  );
  const decodeChannel = (base64: string) => convertBytesToSamples(Buffer.from(base64, 'base64'));
  return { sampleRate: SAMPLE_RATE, left: decodeChannel(left), right: decodeChannel(right) };
}
