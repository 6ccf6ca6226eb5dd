import { transfer } from 'comlink';

import { describeError } from '../../utils/describeError';
import { Emitter, type Subscribe } from '../../utils/Emitter';
import type { ImportedSong, ImportResult } from '../AudioEngine';
import type { SongDriver, SongScan, SongStreamRequest } from '../player/PlayerDriver';
import { pickFile } from './files/pickFile';
import type { SongFiles } from './files/SongFiles';
import { runInNewWorker, startAudioWorker, type JobWorker } from './JobWorker';
import type { WebOutput } from './WebOutput';

/** Systems differ in which extensions they count as audio. */
const PICKER_FILTER =
  'audio/*,.aac,.aif,.aifc,.aiff,.bwf,.caf,.flac,.m4a,.mka,.mov,.mp4,.opus,.rf64';

export class WebSongs implements SongDriver {
  private readonly streamFailed = new Emitter<string>();
  readonly onStreamFailed = this.streamFailed.subscribe;
  readonly onStoreFailed: Subscribe<string>;

  private readonly streamWorker: JobWorker;
  /** Selecting a song probes it again, which must not delay playback a second time. */
  private importedSong: ImportedSong | null = null;
  private latestRequest: SongStreamRequest | null = null;

  constructor(
    private readonly module: WebAssembly.Module,
    private readonly output: WebOutput,
    private readonly files: SongFiles,
  ) {
    this.onStoreFailed = files.onCopyFailed;
    this.streamWorker = startAudioWorker(module);
  }

  async pickFile(): Promise<string | null> {
    const file = await pickFile(PICKER_FILTER);
    return file && this.files.addFile(file);
  }

  /** In a worker of its own, so that no file can stall the song that is playing. */
  async probe(uri: string): Promise<ImportResult> {
    const file = await this.files.findFile(uri);
    if (file === null) return { status: 'missing' };
    if (uri === this.importedSong?.uri) return { status: 'ok', song: this.importedSong };
    return runInNewWorker<ImportResult>(this.module, (jobs) => jobs.probeSong(uri, file));
  }

  /** The URI is already permanent. The copy waits for `startStream`, when the song is chosen. */
  async store(song: ImportedSong): Promise<ImportResult> {
    this.importedSong = song;
    return { status: 'ok', song };
  }

  startStream(request: SongStreamRequest): void {
    this.latestRequest = request;
    this.runStream(request).catch((error: unknown) => {
      if (request === this.latestRequest) this.streamFailed.emit(describeError(error));
    });
  }

  async readWaveform({ uri, durationSec }: ImportedSong, barCount: number): Promise<Float32Array> {
    const file = await this.files.getFile(uri);
    return runInNewWorker(this.module, (jobs) => jobs.readWaveform(file, durationSec, barCount));
  }

  async scan(uri: string): Promise<SongScan> {
    const file = await this.files.getFile(uri);
    return runInNewWorker(this.module, (jobs) => jobs.scanSong(file));
  }

  private async runStream(request: SongStreamRequest): Promise<void> {
    const file = await this.files.getFile(request.uri);
    if (request !== this.latestRequest) return;
    this.files.keepFile(request.uri);
    const { port1, port2 } = new MessageChannel();
    this.output.postRequest({ type: 'receiveSong', port: port1 });
    await this.streamWorker.runJob((jobs) =>
      jobs.streamSong(request, file, transfer(port2, [port2])),
    );
  }
}
