import type { Page } from 'playwright-core';

export interface OutputTotals {
  durationSec: number;
  peak: number;
  nonFiniteCount: number;
}

declare global {
  interface Window {
    outputTotals: OutputTotals;
  }
}

/** From now on, inspects every sample that the page plays. */
export async function startOutputMonitor(page: Page): Promise<void> {
  await page.evaluate(() => {
    if (window.outputTap === undefined) throw new Error('The page has no audio output');
    const totals = { durationSec: 0, peak: 0, nonFiniteCount: 0 };
    window.outputTotals = totals;
    const [track] = window.outputTap.destination.stream.getAudioTracks();
    const { readable } = new MediaStreamTrackProcessor({ track, maxBufferSize: 6000 });
    void readable.pipeTo(
      new WritableStream({
        write(block: AudioData) {
          const samples = new Float32Array(block.numberOfFrames);
          for (let planeIndex = 0; planeIndex < block.numberOfChannels; planeIndex++) {
            block.copyTo(samples, { planeIndex });
            for (const sample of samples) {
              if (Number.isFinite(sample)) totals.peak = Math.max(totals.peak, Math.abs(sample));
              else totals.nonFiniteCount++;
            }
          }
          totals.durationSec += block.numberOfFrames / block.sampleRate;
          block.close();
        },
      }),
    );
  });
}

export function readOutputTotals(page: Page): Promise<OutputTotals> {
  return page.evaluate(() => window.outputTotals);
}
