import { ADTS, FLAC, MP3, OGG } from 'mediabunny';

import type { ByteSource } from '../../formats/ByteSource';
import type { FramedIdentity } from '../../formats/FileIdentity';
import { createFrameIndex } from '../../formats/frames/createFrameIndex';
import { readMp3LengthHeader } from '../../formats/frames/mp3LengthHeader';
import type { BlockDecoder } from './BlockDecoder';
import { joinBlocks } from './joinBlocks';
import { SegmentDecoder } from './SegmentDecoder';
import { readDecodedFormat, skipCorruptPackets } from './skipCorruptPackets';
import { UnsupportedFormatError, type SongReader } from './SongReader';
import { MAX_SCANNED_BYTE_COUNT } from './trackDuration';

const INPUT_FORMATS = { mp3: MP3, adts: ADTS, flac: FLAC, ogg: OGG };
/** More bytes than this after an MP3's declared end may be a second, concatenated file. */
const MAX_TRAILING_TAG_SIZE = 4096;

/** Returns `null` if only counting the frames gives the duration. */
async function estimateDurationSec(
  source: ByteSource,
  identity: FramedIdentity,
): Promise<number | null> {
  if (identity.container === 'flac' || identity.container === 'ogg') {
    return (await createFrameIndex(source, identity)).readLastTimestampSec();
  }
  const header = await readMp3LengthHeader(source);
  if (header === null) return null;
  const trailingSize = source.byteCount - header.dataEnd;
  return trailingSize >= 0 && trailingSize <= MAX_TRAILING_TAG_SIZE ? header.durationSec : null;
}

/** Reads the formats that are a sequence of frames. `source` is the content of `file`. */
export async function openFrameReader(
  file: Blob,
  source: ByteSource,
  identity: FramedIdentity,
): Promise<SongReader> {
  const index = await createFrameIndex(source, identity);
  const inputFormat = INPUT_FORMATS[identity.container];
  const decoder = new SegmentDecoder(file, inputFormat, index);
  const decodeBlocks: BlockDecoder = (startSec) => decoder.decodeBlocks(startSec);
  const format = await readDecodedFormat(decodeBlocks).catch((error: unknown) => {
    decoder.dispose();
    throw error;
  });
  return {
    ...format,
    async readDurationSec() {
      const isLarge = source.byteCount > MAX_SCANNED_BYTE_COUNT;
      const estimateSec = isLarge ? await estimateDurationSec(source, identity) : null;
      const durationSec = estimateSec ?? (await index.readExtent()).durationSec;
      if (index.hasMixedSampleRates()) {
        throw new UnsupportedFormatError(`mixed-format ${inputFormat.name}`);
      }
      return durationSec;
    },
    readExtent: () => index.readExtent(),
    readBlocks: (startSec) =>
      joinBlocks(skipCorruptPackets(decodeBlocks, startSec), format, startSec),
    buildSeekIndex: () => index.extendTo(Infinity),
    dispose() {
      index.stop();
      decoder.dispose();
    },
  };
}
