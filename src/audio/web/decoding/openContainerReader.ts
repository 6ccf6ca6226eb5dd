import {
  ADTS,
  BlobSource,
  EncodedPacketSink,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  WAVE,
  WEBM,
  type InputAudioTrack,
} from 'mediabunny';

import type { ByteSource } from '../../formats/ByteSource';
import { openAlacDecoder } from './openAlacDecoder';
import { openWebCodecsDecoder } from './openWebCodecsDecoder';
import { readTrackDurationSec } from './readTrackDurationSec';
import { UnsupportedFormatError, type SongReader } from './SongReader';
import type { TrackDecoder } from './TrackDecoder';
import { trimBlocks } from './trimBlocks';

const FORMATS = [MP4, QTFF, MATROSKA, WEBM, WAVE, OGG, FLAC, MP3, ADTS];
/** The demuxer serves one request at a time, so playback waits for at most one step. */
const INDEX_STEP_SEC = 5;

async function buildSeekIndex(track: InputAudioTrack): Promise<void> {
  const format = await track.input.getFormat();
  if (format !== FLAC && format !== MP3 && format !== ADTS) return;
  const sink = new EncodedPacketSink(track);
  for (let timeSec = INDEX_STEP_SEC; ; timeSec += INDEX_STEP_SEC) {
    const packet = await sink.getPacket(timeSec, { metadataOnly: true });
    if (packet === null || packet.timestamp < timeSec - INDEX_STEP_SEC) return;
  }
}

async function openTrackDecoder(track: InputAudioTrack, source: ByteSource): Promise<TrackDecoder> {
  const codecId = await track.getInternalCodecId();
  if (codecId === 'alac') return openAlacDecoder(track, source);
  if (await track.canDecode()) return openWebCodecsDecoder(track);
  throw new UnsupportedFormatError(String((await track.getCodec()) ?? codecId).toUpperCase());
}

/** Reads the containers that Mediabunny demuxes. `source` is the content of `file`. */
export async function openContainerReader(file: Blob, source: ByteSource): Promise<SongReader> {
  const input = new Input({ source: new BlobSource(file), formats: FORMATS });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (track === null) throw new Error('The file has no audio track');
    const decoder = await openTrackDecoder(track, source);
    return {
      sampleRate: decoder.sampleRate,
      channelCount: decoder.channelCount,
      readDurationSec: () => readTrackDurationSec(track, source),
      readBlocks: (startSec) => trimBlocks(decoder, startSec),
      buildSeekIndex: () => buildSeekIndex(track),
      dispose: () => input.dispose(),
    };
  } catch (error) {
    input.dispose();
    throw error;
  }
}
