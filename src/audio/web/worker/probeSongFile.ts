import type { ImportResult } from '../../AudioEngine';
import { openSongReader } from '../decoding/openSongReader';
import { UnsupportedFormatError } from '../decoding/SongReader';

export async function probeSongFile(uri: string, file: File): Promise<ImportResult> {
  try {
    const reader = await openSongReader(file);
    const durationSec = await reader.readDurationSec().finally(() => reader.dispose());
    const { sampleRate, channelCount: channels } = reader;
    return { status: 'ok', song: { uri, name: file.name, durationSec, sampleRate, channels } };
  } catch (error) {
    return error instanceof UnsupportedFormatError
      ? { status: 'unsupported', formatName: error.formatName }
      : { status: 'unreadable' };
  }
}
