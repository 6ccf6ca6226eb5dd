import {
  AudioSample,
  AudioSampleSource,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';

import { M4A_BITRATE } from '../../exportRules';
import type { FileWriter } from '../files/FileWriter';
import type { AudioWriter } from './AudioWriter';

const CHANNEL_COUNT = 2;
const CHUNK_BYTE_COUNT = 256 * 1024;

/** Mediabunny must have an AAC encoder registered. */
export async function openM4aWriter(file: FileWriter, sampleRate: number): Promise<AudioWriter> {
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ data, position }) => file.write(data, position),
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(stream, { chunked: true, chunkSize: CHUNK_BYTE_COUNT }),
  });
  const track = new AudioSampleSource({
    codec: 'aac',
    quality: new Quality({ bitrate: M4A_BITRATE }),
  });
  output.addAudioTrack(track);
  await output.start();

  let frameCount = 0;
  return {
    async writeSamples(interleaved) {
      const sample = new AudioSample({
        data: interleaved,
        format: 'f32',
        numberOfChannels: CHANNEL_COUNT,
        sampleRate,
        timestamp: frameCount / sampleRate,
      });
      frameCount += sample.numberOfFrames;
      await track.add(sample).finally(() => sample.close());
    },
    finish: () => output.finalize(),
  };
}
