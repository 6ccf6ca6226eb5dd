import type { ImportResult } from '../../AudioEngine';
import { identifyFile } from '../../formats/identifyFile';
import { getRefusal, UNREADABLE } from '../../player/songDamage';
import { createByteSource } from '../decoding/createByteSource';
import { openSongReader } from '../decoding/openSongReader';
import { NoAudioTrackError, UnsupportedFormatError } from '../decoding/SongReader';

export async function probeSongFile(uri: string, file: File): Promise<ImportResult> {
  try {
    const reader = await openSongReader(file);
    const durationSec = await reader.readDurationSec().finally(() => reader.dispose());
    const { sampleRate, channelCount: channels } = reader;
    return { status: 'ok', song: { uri, name: file.name, durationSec, sampleRate, channels } };
  } catch (error) {
    if (error instanceof UnsupportedFormatError) {
      return { status: 'unsupported', formatName: error.formatName };
    }
    if (error instanceof NoAudioTrackError) return UNREADABLE;
    return getRefusal(await identifyFile(createByteSource(file)));
  }
}
