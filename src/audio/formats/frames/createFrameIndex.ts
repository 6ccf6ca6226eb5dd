import type { ByteSource } from '../ByteSource';
import type { FramedIdentity } from '../FileIdentity';
import { skipId3Tags } from '../skipId3Tags';
import { FlacFrameParser } from './FlacFrameParser';
import { FrameIndex } from './FrameIndex';
import type { FrameParser } from './FrameParser';
import { parseAdtsHeader, parseMp3Header } from './mpegFrameHeaders';
import { MpegFrameParser } from './MpegFrameParser';
import { OggPageParser } from './OggPageParser';

function createParser(identity: FramedIdentity, contentOffset: number): FrameParser {
  switch (identity.container) {
    case 'mp3':
      return new MpegFrameParser(contentOffset, parseMp3Header);
    case 'adts':
      return new MpegFrameParser(contentOffset, parseAdtsHeader);
    case 'flac':
      return new FlacFrameParser(identity.flac);
    case 'ogg':
      return new OggPageParser(contentOffset);
  }
}

export async function createFrameIndex(
  source: ByteSource,
  identity: FramedIdentity,
): Promise<FrameIndex> {
  return new FrameIndex(source, createParser(identity, await skipId3Tags(source)));
}
