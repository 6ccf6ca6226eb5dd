import pLimit from 'p-limit';

import { PHONE_STRINGS } from '../../constants/strings/phone';
import { describeError } from '../../utils/describeError';
import { Emitter } from '../../utils/Emitter';
import type { ImportedSong, ImportResult } from '../AudioEngine';
import type { SongDriver, SongScan, SongStreamRequest } from '../player/PlayerDriver';
import { probeSong } from '../player/songImport';
import { copyDocument, pickDocument, removeCopies } from './documentPicker';
import { getBaseName, getParentPath } from './fileUris';
import { describeSong, resolveSongFile, scanSong } from './songFiles';
import { createSongUri, parseSongUri } from './songUris';
import NativeNilasFiles from './specs/NativeNilasFiles';
import NativeNilasPlatform from './specs/NativeNilasPlatform';
import NativeNilasPlayer from './specs/NativeNilasPlayer';

/** The picker reports a failed copy only as text, which on Android holds the errno or its name. */
const NO_SPACE_PATTERN = /ENOSPC|No space left/;

/** Keeps a copy of the playing song and of the latest import, and removes every other copy. */
export class NativeSongs implements SongDriver {
  private readonly streamFailed = new Emitter<string>();
  readonly onStreamFailed = this.streamFailed.subscribe;

  /** Keeps a removal from taking a copy that is still being imported. */
  private readonly enqueue = pLimit(1);
  private pickedDocument: { readonly uri: string; readonly name: string | null } | null = null;
  private importedUri: string | null = null;
  private latestStream: SongStreamRequest | null = null;

  constructor() {
    NativeNilasPlayer.onStreamFailed(({ generation, cause }) =>
      this.reportStreamFailure(generation, cause),
    );
  }

  async pickFile(): Promise<string | null> {
    this.pickedDocument = await pickDocument();
    return this.pickedDocument?.uri ?? null;
  }

  /** A picked file is copied first, since C++ cannot open an Android content URI. */
  probe(uri: string): Promise<ImportResult> {
    if (uri !== this.pickedDocument?.uri) return describeSong(uri);
    const name = this.pickedDocument.name ?? PHONE_STRINGS.untitledSong;
    return this.enqueue(() => this.importDocument(uri, name));
  }

  async store(song: ImportedSong): Promise<ImportResult> {
    return { status: 'ok', song };
  }

  startStream(request: SongStreamRequest): void {
    const { uri, generation, startSec } = request;
    if (uri !== this.latestStream?.uri) {
      // A copy that cannot be removed now is tried again with the next song.
      this.enqueue(() => this.removeUnusedCopies()).catch(() => undefined);
    }
    this.latestStream = request;
    resolveSongFile(uri)
      .then((file) => {
        if (request === this.latestStream) NativeNilasPlayer.streamSong(file, generation, startSec);
      })
      .catch((error: unknown) => this.reportStreamFailure(generation, describeError(error)));
  }

  async readWaveform({ uri, durationSec }: ImportedSong, barCount: number): Promise<Float32Array> {
    const file = await resolveSongFile(uri);
    return Float32Array.from(await NativeNilasPlayer.readWaveform(file, durationSec, barCount));
  }

  scan(uri: string): Promise<SongScan> {
    return scanSong(uri);
  }

  private async importDocument(documentUri: string, name: string): Promise<ImportResult> {
    let directoryPath: string;
    try {
      directoryPath = getParentPath(await copyDocument(documentUri, 'documentDirectory'));
    } catch (error) {
      return { status: NO_SPACE_PATTERN.test(describeError(error)) ? 'noSpace' : 'unreadable' };
    }

    const uri = createSongUri({ directoryName: getBaseName(directoryPath), name });
    const result = await probeSong(this, uri);
    if (result.status === 'ok') this.importedUri = uri;
    else await NativeNilasFiles.removePath(directoryPath);
    return result;
  }

  private removeUnusedCopies(): Promise<void> {
    const keptNames = [this.latestStream?.uri, this.importedUri].flatMap(
      (uri) => parseSongUri(uri ?? '')?.directoryName ?? [],
    );
    return removeCopies(NativeNilasPlatform.getDocumentDirectory(), keptNames);
  }

  private reportStreamFailure(generation: number, cause: string): void {
    if (generation === this.latestStream?.generation) this.streamFailed.emit(cause);
  }
}
