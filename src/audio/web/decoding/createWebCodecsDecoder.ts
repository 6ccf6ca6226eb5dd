import { AudioSampleSink, type AudioSample, type InputAudioTrack } from 'mediabunny';

import {
  CorruptPacketError,
  type BlockDecoder,
  type DecodedBlock,
  type DecodeOptions,
} from './BlockDecoder';

const NO_SAMPLES = new Float32Array();

function copySamples(sample: AudioSample): Float32Array {
  const samples = new Float32Array(sample.numberOfFrames * sample.numberOfChannels);
  sample.copyTo(samples, { planeIndex: 0, format: 'f32' });
  return samples;
}

/** Closes `sample`. */
function convertSample(sample: AudioSample, { omitsSamples }: DecodeOptions): DecodedBlock {
  const block = {
    startSec: sample.timestamp,
    sampleRate: sample.sampleRate,
    channelCount: sample.numberOfChannels,
    frameCount: sample.numberOfFrames,
    samples: omitsSamples ? NO_SAMPLES : copySamples(sample),
  };
  sample.close();
  return block;
}

export function createWebCodecsDecoder(track: InputAudioTrack): BlockDecoder {
  const sink = new AudioSampleSink(track);
  return async function* decodeBlocks(startSec, options = {}) {
    try {
      for await (const sample of sink.samples(startSec)) yield convertSample(sample, options);
    } catch (error) {
      const isCorruptPacket = error instanceof DOMException && error.name === 'EncodingError';
      throw isCorruptPacket ? new CorruptPacketError(error) : error;
    }
  };
}
