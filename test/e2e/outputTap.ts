import type { Page } from 'playwright-core';

export interface RecordedOutput {
  readonly sampleRate: number;
  readonly left: Float32Array;
  readonly right: Float32Array;
}

interface OutputTap {
  readonly destination: MediaStreamAudioDestinationNode;
}

declare global {
  interface Window {
    outputTap?: OutputTap;
  }
}

/** An init script: whatever the page connects to its speakers also reaches `window.outputTap`. */
export function installOutputTap(): void {
  AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
    apply(connect, source: AudioNode, parameters: [AudioNode, number?]) {
      const [target, outputIndex] = parameters;
      if (target instanceof AudioDestinationNode && source.context instanceof AudioContext) {
        if (window.outputTap?.destination.context !== source.context) {
          window.outputTap = { destination: new MediaStreamAudioDestinationNode(source.context) };
        }
        Reflect.apply(connect, source, [window.outputTap.destination, outputIndex]);
      }
      return Reflect.apply(connect, source, parameters);
    },
  });
}

/**
 * The next `durationSec` of what the page plays. It counts audio frames, so it also serves to let
 * audio time pass. It does not resolve while the page's AudioContext is suspended.
 */
export async function recordOutput(page: Page, durationSec: number): Promise<RecordedOutput> {
  const { sampleRate, left, right } = await page.evaluate(async (seconds) => {
    while (window.outputTap === undefined) {
      await new Promise(requestAnimationFrame);
    }
    const track = window.outputTap.destination.stream.getAudioTracks()[0].clone();
    const { sampleRate } = window.outputTap.destination.context;
    const frameCount = Math.round(seconds * sampleRate);
    const channels = [new Float32Array(frameCount), new Float32Array(frameCount)];
    // The queue holds a minute of 10 ms blocks, so a busy main thread loses none.
    const { readable } = new MediaStreamTrackProcessor({ track, maxBufferSize: 6000 });
    let offset = 0;
    for await (const block of readable) {
      const copyCount = Math.min(block.numberOfFrames, frameCount - offset);
      channels.forEach((channel, planeIndex) =>
        block.copyTo(channel.subarray(offset), { planeIndex, frameCount: copyCount }),
      );
      block.close();
      offset += copyCount;
      if (offset === frameCount) break;
    }
    track.stop();
    return { sampleRate, left: channels[0], right: channels[1] };
  }, durationSec);
  return { sampleRate, left: Float32Array.from(left), right: Float32Array.from(right) };
}

/** The dropouts so far, by Chromium's own playback statistics. */
export function readUnderrunCount(page: Page): Promise<number> {
  return page.evaluate('outputTap.destination.context.playbackStats.underrunEvents');
}
