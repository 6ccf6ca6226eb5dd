import { transfer } from 'comlink';

import { describeError } from '../../utils/describeError';
import { Emitter } from '../../utils/Emitter';
import type { Recording } from '../AudioEngine';
import type { RecordingDriver } from '../player/PlayerDriver';
import { listUnlockedUris, lockFile } from './files/fileLocks';
import {
  createStoredFile,
  createStoredUri,
  deleteStoredFile,
  parseStoredUri,
  readStoredFile,
} from './files/storedFiles';
import { runInNewWorker } from './JobWorker';
import { instantiatePlayerWasm } from './wasm/playerExports';
import { WasmWavEncoder, WAV_HEADER_SIZE } from './wasm/WasmWavEncoder';
import type { WebOutput } from './WebOutput';

export class WebRecordings implements RecordingDriver {
  private readonly writeFailed = new Emitter<string>();
  readonly onWriteFailed = this.writeFailed.subscribe;

  private readonly wavEncoder: WasmWavEncoder;
  private active: { readonly uri: string; readonly closed: Promise<void> } | null = null;

  constructor(
    private readonly module: WebAssembly.Module,
    private readonly output: WebOutput,
  ) {
    this.wavEncoder = new WasmWavEncoder(instantiatePlayerWasm(module));
  }

  async start(fileName: string): Promise<void> {
    const uri = createStoredUri('recordings', fileName);
    const lock = await lockFile(uri);
    try {
      await createStoredFile(uri);
    } catch (error) {
      await lock.release();
      throw error;
    }
    // The port buffers the first samples while the worker starts.
    const { port1, port2 } = new MessageChannel();
    this.output.postRequest({ type: 'startRecording', port: port1 });
    const closed = runInNewWorker(this.module, (jobs) =>
      jobs.writeRecording(uri, transfer(port2, [port2])),
    )
      .catch((error: unknown) => this.writeFailed.emit(describeError(error)))
      .finally(() => lock.release());
    this.active = { uri, closed };
  }

  async stop(): Promise<Recording> {
    if (this.active === null) throw new Error('stop was called without a recording in progress');
    const { uri, closed } = this.active;
    this.active = null;
    this.output.postRequest({ type: 'stopRecording' });
    await closed;
    return this.describeRecording(uri, await readStoredFile(uri));
  }

  /**
   * Leaves out files that a window is still writing. Deletes those that a full disk or a closed app
   * left empty, which the user could not see.
   */
  async list(): Promise<readonly Recording[]> {
    const uris = await listUnlockedUris('recordings');
    const recordings = await Promise.all(
      uris.map(async (uri) => {
        const file = await readStoredFile(uri);
        if (file !== null) return this.describeRecording(uri, file);
        await deleteStoredFile(uri);
        return null;
      }),
    );
    return recordings.filter((recording) => recording !== null);
  }

  delete(uri: string): Promise<void> {
    return deleteStoredFile(uri);
  }

  private async describeRecording(uri: string, file: File | null): Promise<Recording> {
    const name = parseStoredUri(uri).fileName;
    if (file === null || file.size < WAV_HEADER_SIZE) return { uri, name, durationSec: 0 };
    const header = new Uint8Array(await file.slice(0, WAV_HEADER_SIZE).arrayBuffer());
    return {
      uri,
      name,
      durationSec: this.wavEncoder.finalizeHeader(header, file.size).durationSec,
    };
  }
}
