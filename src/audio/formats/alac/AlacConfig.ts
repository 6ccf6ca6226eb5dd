import { getTag, readView, type ByteSource } from '../ByteSource';
import { findMp4Box, parseMp4BoxHeader } from '../chunkHeaders';
import { findChunk, type ByteRange } from '../findChunk';

/** The `ALACSpecificConfig` of an Apple Lossless track. */
export interface AlacConfig {
  readonly framesPerPacket: number;
  readonly bitDepth: number;
  readonly historyMultiplier: number;
  readonly initialHistory: number;
  readonly maxRiceParameter: number;
  readonly channelCount: number;
  readonly sampleRate: number;
}

const SAMPLE_DESCRIPTION_PATH = ['mdia', 'minf', 'stbl', 'stsd'];
const SAMPLE_DESCRIPTION_WINDOW_SIZE = 512;
/** The size, type and version of the box that holds the configuration. */
const CONFIG_BOX_HEADER = '\0\0\0\x24alac\0\0\0\0';
const BIT_DEPTHS = [16, 20, 24, 32];
const MAX_FRAMES_PER_PACKET = 65536;
const MAX_CHANNEL_COUNT = 8;

function parseConfig(view: DataView, offset: number): AlacConfig {
  const config = {
    framesPerPacket: view.getUint32(offset),
    bitDepth: view.getUint8(offset + 5),
    historyMultiplier: view.getUint8(offset + 6),
    initialHistory: view.getUint8(offset + 7),
    maxRiceParameter: view.getUint8(offset + 8),
    channelCount: view.getUint8(offset + 9),
    sampleRate: view.getUint32(offset + 20),
  };
  if (
    config.framesPerPacket > MAX_FRAMES_PER_PACKET ||
    config.channelCount > MAX_CHANNEL_COUNT ||
    !BIT_DEPTHS.includes(config.bitDepth)
  ) {
    throw new RangeError(`Invalid ALAC configuration: ${JSON.stringify(config)}`);
  }
  return config;
}

async function readTrackConfig(source: ByteSource, track: ByteRange): Promise<AlacConfig | null> {
  let box: ByteRange | null = track;
  for (const tag of SAMPLE_DESCRIPTION_PATH) {
    box = await findChunk(source, box, tag, parseMp4BoxHeader);
    if (box === null) return null;
  }
  // MP4 and QuickTime's three sample entry versions each nest the box at a different offset.
  const view = await readView(source, box.start, SAMPLE_DESCRIPTION_WINDOW_SIZE);
  const offset = getTag(view, 0, box.end - box.start).indexOf(CONFIG_BOX_HEADER);
  return offset === -1 ? null : parseConfig(view, offset + CONFIG_BOX_HEADER.length);
}

/** Reads the first Apple Lossless track of an MP4 file. Rejects with a RangeError if it is corrupt. */
export async function readAlacConfig(source: ByteSource): Promise<AlacConfig> {
  let boxes: ByteRange | null = await findMp4Box(source, 'moov');
  while (boxes !== null) {
    const track: ByteRange | null = await findChunk(source, boxes, 'trak', parseMp4BoxHeader);
    if (track === null) break;
    const config = await readTrackConfig(source, track);
    if (config !== null) return config;
    boxes = { start: track.end, end: boxes.end };
  }
  throw new RangeError('No track has an ALAC configuration');
}
