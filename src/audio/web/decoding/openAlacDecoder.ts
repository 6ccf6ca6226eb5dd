import { EncodedPacketSink, type InputAudioTrack } from 'mediabunny';

import { readAlacConfig } from '../../formats/alac/AlacConfig';
import { decodeAlacPacket } from '../../formats/alac/decodeAlacPacket';
import type { ByteSource } from '../../formats/ByteSource';
import { CorruptPacketError, type BlockDecoder } from './BlockDecoder';

export async function openAlacDecoder(
  track: InputAudioTrack,
  source: ByteSource,
): Promise<BlockDecoder> {
  const config = await readAlacConfig(source);
  const { sampleRate, channelCount } = config;
  const sink = new EncodedPacketSink(track);
  return async function* decodeBlocks(startSec) {
    const firstPacket = await sink.getPacket(startSec);
    try {
      for await (const packet of sink.packets(firstPacket ?? undefined)) {
        const samples = decodeAlacPacket(packet.data, config);
        const frameCount = samples.length / channelCount;
        yield { startSec: packet.timestamp, frameCount, samples, sampleRate, channelCount };
      }
    } catch (error) {
      throw error instanceof RangeError ? new CorruptPacketError(error) : error;
    }
  };
}
