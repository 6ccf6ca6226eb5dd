import { AudioSampleSink, type AudioSample, type InputAudioTrack } from 'mediabunny';

import { clamp } from '../../../utils/clamp';
import type { SongFormat } from '../wasm/WasmSongFeed';
import type { TimedBlock, TrackDecoder } from './TrackDecoder';

type DecodedBlock = TimedBlock & SongFormat;

/** After a corrupt packet, decoding restarts this far on, and twice as far each time it fails. */
const MIN_SKIP_SEC = 0.125;
const MAX_SKIP_SEC = 16;

/** Closes `sample`. */
function convertSample(sample: AudioSample): DecodedBlock {
  const { timestamp, sampleRate, numberOfChannels, numberOfFrames } = sample;
  const samples = new Float32Array(numberOfFrames * numberOfChannels);
  sample.copyTo(samples, { planeIndex: 0, format: 'f32' });
  sample.close();
  return { startSec: timestamp, samples, sampleRate, channelCount: numberOfChannels };
}

function createSilenceBefore(block: DecodedBlock, startSec: number): DecodedBlock {
  const gapSec = clamp(block.startSec - startSec, 0, MAX_SKIP_SEC);
  const sampleCount = Math.round(gapSec * block.sampleRate) * block.channelCount;
  return { ...block, startSec, samples: new Float32Array(sampleCount) };
}

async function* decodeSkippingErrors(
  sink: AudioSampleSink,
  startSec: number,
): AsyncGenerator<DecodedBlock, void> {
  let decodedSec = startSec;
  let skipSec = 0;
  while (skipSec <= MAX_SKIP_SEC) {
    try {
      for await (const sample of sink.samples(decodedSec + skipSec)) {
        const endSec = sample.timestamp + sample.duration;
        const block = convertSample(sample);
        if (skipSec > 0) {
          // A restart past the end of the track yields its last packet again.
          if (endSec <= decodedSec) continue;
          yield createSilenceBefore(block, decodedSec);
        }
        decodedSec = endSec;
        skipSec = 0;
        yield block;
      }
      return;
    } catch (error) {
      const isCorruptPacket = error instanceof DOMException && error.name === 'EncodingError';
      if (!isCorruptPacket) throw error;
      skipSec = Math.max(2 * skipSec, MIN_SKIP_SEC);
    }
  }
}

export async function openWebCodecsDecoder(track: InputAudioTrack): Promise<TrackDecoder> {
  const sink = new AudioSampleSink(track);
  // The format comes from decoded audio: an HE-AAC header may give half the rate, or one channel.
  for await (const { sampleRate, channelCount } of decodeSkippingErrors(sink, 0)) {
    return {
      sampleRate,
      channelCount,
      async *decodeBlocks(startSec) {
        for await (const block of decodeSkippingErrors(sink, startSec)) {
          if (block.sampleRate === sampleRate && block.channelCount === channelCount) yield block;
        }
      },
    };
  }
  throw new Error('The audio track has no decodable packet');
}
