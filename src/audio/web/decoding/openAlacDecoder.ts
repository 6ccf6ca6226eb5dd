import { EncodedPacketSink, type InputAudioTrack } from 'mediabunny';

import { readAlacConfig, type AlacConfig } from '../../formats/alac/AlacConfig';
import { decodeAlacPacket } from '../../formats/alac/decodeAlacPacket';
import type { ByteSource } from '../../formats/ByteSource';
import type { TrackDecoder } from './TrackDecoder';

function decodeOrSilence(packet: Uint8Array, config: AlacConfig): Float32Array {
  try {
    return decodeAlacPacket(packet, config);
  } catch {
    return new Float32Array(config.framesPerPacket * config.channelCount);
  }
}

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
        yield { startSec: packet.timestamp, samples: decodeOrSilence(packet.data, config) };
      }
    },
  };
}
