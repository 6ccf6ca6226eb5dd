import type { AlacConfig } from './AlacConfig';
import type { BitReader } from './BitReader';
import { readResiduals } from './readResiduals';
import { restoreSamples, type Predictor } from './restoreSamples';

/** The element's instance tag and twelve reserved bits. */
const IGNORED_HEADER_BIT_COUNT = 16;

interface ChannelHeader extends Predictor {
  /** Scales the configuration's `historyMultiplier`, in quarters. */
  readonly historyFactor: number;
}

function readChannelHeader(bits: BitReader): ChannelHeader {
  return {
    isDifferenced: bits.readUnsigned(4) !== 0,
    quantizationShift: bits.readUnsigned(4),
    historyFactor: bits.readUnsigned(3),
    coefficients: Int16Array.from({ length: bits.readUnsigned(5) }, () => bits.readSigned(16)),
  };
}

function readVerbatimChannels(
  bits: BitReader,
  channelCount: number,
  frameCount: number,
  bitCount: number,
): Int32Array[] {
  const channels = Array.from({ length: channelCount }, () => new Int32Array(frameCount));
  for (let frame = 0; frame < frameCount; frame++) {
    for (const channel of channels) channel[frame] = bits.readSigned(bitCount);
  }
  return channels;
}

/** Turns a weighted sum and a difference into left and right, in place. */
function unmixStereo([first, second]: Int32Array[], weight: number, shift: number): void {
  for (let frame = 0; frame < first.length; frame++) {
    const right = first[frame] - (Math.imul(second[frame], weight) >> shift);
    first[frame] = right + second[frame];
    second[frame] = right;
  }
}

function appendLowBits(samples: Int32Array, lowBits: Int32Array, bitCount: number): void {
  const mask = (1 << bitCount) - 1;
  for (let frame = 0; frame < samples.length; frame++) {
    samples[frame] = (samples[frame] << bitCount) | (lowBits[frame] & mask);
  }
}

/** Decodes the single channel or the channel pair that follows an element's type. */
export function readChannelElement(
  bits: BitReader,
  config: AlacConfig,
  channelCount: 1 | 2,
): Int32Array[] {
  bits.skipBits(IGNORED_HEADER_BIT_COUNT);
  const hasFrameCount = bits.readUnsigned(1) === 1;
  const lowBitCount = bits.readUnsigned(2) * 8;
  const isVerbatim = bits.readUnsigned(1) === 1;
  const frameCount = hasFrameCount ? bits.readUnsigned(32) : config.framesPerPacket;
  if (frameCount > config.framesPerPacket) {
    throw new RangeError(`frameCount ${frameCount} exceeds ${config.framesPerPacket}`);
  }
  if (isVerbatim) return readVerbatimChannels(bits, channelCount, frameCount, config.bitDepth);

  const mixShift = bits.readUnsigned(8);
  const mixWeight = bits.readSigned(8);
  const headers = Array.from({ length: channelCount }, () => readChannelHeader(bits));
  const lowBits =
    lowBitCount > 0 ? readVerbatimChannels(bits, channelCount, frameCount, lowBitCount) : [];

  // The difference of a channel pair needs one more bit.
  const bitCount = config.bitDepth - lowBitCount + channelCount - 1;
  const channels = headers.map((header) => {
    const historyMultiplier = (config.historyMultiplier * header.historyFactor) >> 2;
    const samples = readResiduals(bits, config, historyMultiplier, frameCount, bitCount);
    restoreSamples(samples, header, bitCount);
    return samples;
  });
  if (channelCount === 2 && mixWeight !== 0) unmixStereo(channels, mixWeight, mixShift);
  lowBits.forEach((values, index) => appendLowBits(channels[index], values, lowBitCount));
  return channels;
}
