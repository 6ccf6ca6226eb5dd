import { EncodedPacketSink, type InputAudioTrack } from 'mediabunny';

import { readAlacConfig } from '../../formats/alac/AlacConfig';
import { decodeAlacPacket } from '../../formats/alac/decodeAlacPacket';
import type { ByteSource } from '../../formats/ByteSource';
import type { TrackDecoder } from './TrackDecoder';

export async function openAlacDecoder(
  track: InputAudioTrack,
  source: ByteSource,
): Promise<TrackDecoder> {
  const config = await readAlacConfig(source);
  const sink = new EncodedPacketSink(track);
  return {
    sampleRate: config.sampleRate,
    channelCount: config.channelCount,
    async *decodeBlocks(startSec) {
      const firstPacket = await sink.getPacket(startSec);
      for await (const packet of sink.packets(firstPacket ?? undefined)) {
        try {
          yield { startSec: packet.timestamp, samples: decodeAlacPacket(packet.data, config) };
        } catch (error) {
          const isCorruptPacket = error instanceof RangeError;
          if (!isCorruptPacket) throw error;
        }
      }
    },
  };
}
