import {
  BlobSource,
  canDecodeAudio,
  Input,
  MATROSKA,
  MP4,
  QTFF,
  WAVE,
  WEBM,
  type InputAudioTrack,
} from 'mediabunny';

import type { ByteSource } from '../../formats/ByteSource';
import type { BlockDecoder } from './BlockDecoder';
import { createWebCodecsDecoder } from './createWebCodecsDecoder';
import { joinBlocks } from './joinBlocks';
import { openAlacDecoder } from './openAlacDecoder';
import { scanBlocks } from './scanBlocks';
import { readDecodedFormat, skipCorruptPackets } from './skipCorruptPackets';
import { NoAudioTrackError, UnsupportedFormatError, type SongReader } from './SongReader';
import { estimateTrackDurationSec, measureTrackDurationSec } from './trackDuration';

const FORMATS = [MP4, QTFF, MATROSKA, WEBM, WAVE];
/** MP4 and Matroska codecs that Mediabunny does not know. Any other unknown ID is corrupt. */
const UNSUPPORTED_CODEC_ID_PATTERN = /^(samr|sawb|ima4|QDM2|ac-4|mlpa|mh[am]1|apac|drms|A_[\w/]+)$/;

async function openTrackDecoder(track: InputAudioTrack, source: ByteSource): Promise<BlockDecoder> {
  const codecId = String(await track.getInternalCodecId());
  if (codecId === 'alac') return openAlacDecoder(track, source);
  if (await track.canDecode()) return createWebCodecsDecoder(track);

  const codec = await track.getCodec();
  const isUnsupported = codec
    ? !(await canDecodeAudio(codec))
    : UNSUPPORTED_CODEC_ID_PATTERN.test(codecId);
  if (isUnsupported) throw new UnsupportedFormatError((codec ?? codecId).toUpperCase());
  throw new Error(`The configuration of codec ${codecId} is corrupt`);
}

async function findAudioTrack(input: Input): Promise<InputAudioTrack> {
  const track = await input.getPrimaryAudioTrack();
  if (track !== null) return track;
  const hasOtherTracks = (await input.getTracks()).length > 0;
  throw hasOtherTracks ? new NoAudioTrackError() : new Error('The file has no readable track');
}

/** Reads the containers that Mediabunny demuxes whole. `source` is the content of `file`. */
export async function openContainerReader(file: Blob, source: ByteSource): Promise<SongReader> {
  const input = new Input({ source: new BlobSource(file), formats: FORMATS });
  try {
    const track = await findAudioTrack(input);
    const decodeBlocks = await openTrackDecoder(track, source);
    const format = await readDecodedFormat(decodeBlocks);
    return {
      ...format,
      readDurationSec: () => estimateTrackDurationSec(track, file.size),
      async readExtent() {
        const durationSec = await measureTrackDurationSec(track);
        // Any bytes are valid PCM.
        const isPcm = (await input.getFormat()) === WAVE;
        return isPcm ? { durationSec, gaps: [] } : scanBlocks(decodeBlocks, durationSec);
      },
      readBlocks: (startSec) =>
        joinBlocks(skipCorruptPackets(decodeBlocks, startSec), format, startSec),
      dispose: () => input.dispose(),
    };
  } catch (error) {
    input.dispose();
    throw error;
  }
}
