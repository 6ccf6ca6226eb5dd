import { closeSync, openSync } from 'node:fs';
import {
  AudioSample,
  AudioSampleSink,
  AudioSampleSource,
  FilePathSource,
  FilePathTarget,
  Input,
  Output,
  WAVE,
  WavOutputFormat,
  type InputAudioTrack,
} from 'mediabunny';
import type { StereoSignal } from './StereoSignal';

const FRAMES_PER_WRITE = 65536;

export interface SampledSignal extends StereoSignal {
  readonly sampleRate: number;
}

async function decodeTrack(track: InputAudioTrack): Promise<SampledSignal> {
  const sampleRate = await track.getSampleRate();
  const channelCount = await track.getNumberOfChannels();
  if (channelCount > 2) throw new Error(`it has ${channelCount} channels; expected 1 or 2`);

  const frameCount = Math.round((await track.computeDuration()) * sampleRate);
  const left = new Float32Array(frameCount);
  const right = new Float32Array(frameCount);
  let startFrame = 0;
  for await (const block of new AudioSampleSink(track).samples()) {
    block.copyTo(left.subarray(startFrame), { format: 'f32-planar', planeIndex: 0 });
    block.copyTo(right.subarray(startFrame), {
      format: 'f32-planar',
      planeIndex: channelCount - 1,
    });
    startFrame += block.numberOfFrames;
    block.close();
  }
  return { left, right, sampleRate };
}

/** Reads a mono or stereo WAV file of integer or float samples. */
export async function readWavFile(path: string): Promise<SampledSignal> {
  const input = new Input({ formats: [WAVE], source: new FilePathSource(path) });
  try {
    const track = (await input.canRead()) && (await input.getPrimaryAudioTrack());
    if (!track) throw new Error('it is not a WAV file');
    return await decodeTrack(track);
  } catch (cause) {
    throw new Error(`Cannot read ${path}: ${(cause as Error).message}`, { cause });
  } finally {
    input.dispose();
  }
}

/** Writes a stereo WAV file of 32-bit floats. */
export async function writeWavFile(path: string, signal: SampledSignal): Promise<void> {
  const { left, right, sampleRate } = signal;
  // Mediabunny opens the file in the background. This reports an unwritable path at once.
  closeSync(openSync(path, 'w'));
  const output = new Output({ format: new WavOutputFormat(), target: new FilePathTarget(path) });
  const source = new AudioSampleSource({ codec: 'pcm-f32' });
  output.addAudioTrack(source);
  await output.start();
  for (let startFrame = 0; startFrame < left.length; startFrame += FRAMES_PER_WRITE) {
    const frameCount = Math.min(FRAMES_PER_WRITE, left.length - startFrame);
    const data = new Float32Array(2 * frameCount);
    data.set(left.subarray(startFrame, startFrame + frameCount));
    data.set(right.subarray(startFrame, startFrame + frameCount), frameCount);
    const timestamp = startFrame / sampleRate;
    const block = new AudioSample({
      data,
      format: 'f32-planar',
      numberOfChannels: 2,
      sampleRate,
      timestamp,
    });
    await source.add(block);
    block.close();
  }
  await output.finalize();
}
