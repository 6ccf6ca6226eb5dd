import { AudioSampleSink, type AudioSample, type InputAudioTrack } from 'mediabunny';

import { CorruptPacketError, type BlockDecoder, type DecodedBlock } from './BlockDecoder';

/** Closes `sample`. */
function convertSample(sample: AudioSample): DecodedBlock {
  const { timestamp, sampleRate, numberOfChannels, numberOfFrames } = sample;
  const samples = new Float32Array(numberOfFrames * numberOfChannels);
  sample.copyTo(samples, { planeIndex: 0, format: 'f32' });
  sample.close();
  return { startSec: timestamp, samples, sampleRate, channelCount: numberOfChannels };
}

export function createWebCodecsDecoder(track: InputAudioTrack): BlockDecoder {
  const sink = new AudioSampleSink(track);
  return async function* decodeBlocks(startSec) {
    try {
      for await (const sample of sink.samples(startSec)) yield convertSample(sample);
    } catch (error) {
      const isCorruptPacket = error instanceof DOMException && error.name === 'EncodingError';
      throw isCorruptPacket ? new CorruptPacketError(error) : error;
    }
  };
}
