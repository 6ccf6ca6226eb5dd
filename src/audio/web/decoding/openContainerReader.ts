import {
  ADTS,
  BlobSource,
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
import { alignBlocks } from './alignBlocks';
import { openAlacDecoder } from './openAlacDecoder';
import { openWebCodecsDecoder } from './openWebCodecsDecoder';
import { readTrackDurationSec } from './readTrackDurationSec';
import { UnsupportedFormatError, type SongReader } from './SongReader';
import type { TrackDecoder } from './TrackDecoder';

const FORMATS = [MP4, QTFF, MATROSKA, WEBM, WAVE, OGG, FLAC, MP3, ADTS];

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
      readDurationSec: () => readTrackDurationSec(track, file.size),
      readBlocks: (startSec) => alignBlocks(decoder, startSec),
      dispose: () => input.dispose(),
    };
  } catch (error) {
    input.dispose();
    throw error;
  }
}
