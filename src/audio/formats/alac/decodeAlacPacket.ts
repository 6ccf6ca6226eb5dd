/** Apple Lossless. Chromium has no decoder, and those on npm are GPL or limited to 16 bits. */

import type { AlacConfig } from './AlacConfig';
import { BitReader } from './BitReader';
import { readChannelElement } from './readChannelElement';

const ELEMENT_TYPES = { single: 0, pair: 1, lowFrequency: 3, data: 4, fill: 6, end: 7 };

/** For each channel count from 1, the index in WAV order of each channel as ALAC stores them. */
const WAV_CHANNEL_INDICES = [
  [0],
  [0, 1],
  [2, 0, 1],
  [2, 0, 1, 3],
  [2, 0, 1, 3, 4],
  [2, 0, 1, 4, 5, 3],
  [2, 0, 1, 4, 5, 6, 3],
  [2, 6, 7, 0, 1, 4, 5, 3],
];

function skipDataElement(bits: BitReader): void {
  bits.skipBits(4);
  const isAligned = bits.readUnsigned(1) === 1;
  const shortCount = bits.readUnsigned(8);
  const byteCount = shortCount === 255 ? shortCount + bits.readUnsigned(8) : shortCount;
  if (isAligned) bits.alignToByte();
  bits.skipBits(byteCount * 8);
}

function skipFillElement(bits: BitReader): void {
  const shortCount = bits.readUnsigned(4);
  const byteCount = shortCount === 15 ? shortCount + bits.readUnsigned(8) - 1 : shortCount;
  bits.skipBits(byteCount * 8);
}

function readChannels(bits: BitReader, config: AlacConfig): Int32Array[] {
  const channels: Int32Array[] = [];
  for (let type = bits.readUnsigned(3); type !== ELEMENT_TYPES.end; type = bits.readUnsigned(3)) {
    switch (type) {
      case ELEMENT_TYPES.single:
      case ELEMENT_TYPES.lowFrequency:
        channels.push(...readChannelElement(bits, config, 1));
        break;
      case ELEMENT_TYPES.pair:
        channels.push(...readChannelElement(bits, config, 2));
        break;
      case ELEMENT_TYPES.data:
        skipDataElement(bits);
        break;
      case ELEMENT_TYPES.fill:
        skipFillElement(bits);
        break;
      default:
        throw new RangeError(`Unexpected element type ${type} after ${channels.length} channels`);
    }
    if (channels.length > config.channelCount) break;
  }
  if (channels.length !== config.channelCount) {
    throw new RangeError(`Expected ${config.channelCount} channels, found ${channels.length}`);
  }
  return channels;
}

/** Interleaved floats with channels in WAV order. Throws a RangeError for a corrupt packet. */
export function decodeAlacPacket(packet: Uint8Array, config: AlacConfig): Float32Array {
  const { channelCount, bitDepth } = config;
  const channels = readChannels(new BitReader(packet), config);
  const frameCount = Math.min(...channels.map((channel) => channel.length));
  const scale = 2 ** (1 - bitDepth);
  const interleaved = new Float32Array(frameCount * channelCount);
  WAV_CHANNEL_INDICES[channelCount - 1].forEach((wavIndex, alacIndex) => {
    const channel = channels[alacIndex];
    for (let frame = 0; frame < frameCount; frame++) {
      interleaved[frame * channelCount + wavIndex] = channel[frame] * scale;
    }
  });
  return interleaved;
}
