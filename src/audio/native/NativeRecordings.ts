import { Emitter } from '../../utils/Emitter';
import type { Recording } from '../AudioEngine';
import type { RecordingDriver } from '../player/PlayerDriver';
import { convertPathToUri, convertUriToPath, getBaseName } from './fileUris';
import NativeNilasFiles from './specs/NativeNilasFiles';
import NativeNilasPlatform from './specs/NativeNilasPlatform';
import NativeNilasPlayer from './specs/NativeNilasPlayer';

/** Recordings cannot be rendered again, so they are kept where the system never purges them. */
export class NativeRecordings implements RecordingDriver {
  private readonly writeFailed = new Emitter<string>();
  readonly onWriteFailed = this.writeFailed.subscribe;

  private readonly directoryPath = `${NativeNilasPlatform.getDocumentDirectory()}/recordings`;
  private activeName: string | null = null;

  constructor() {
    NativeNilasPlayer.onRecordingFailed((cause) => this.writeFailed.emit(cause));
  }

  async start(fileName: string): Promise<void> {
    await NativeNilasFiles.createDirectory(this.directoryPath);
    try {
      NativeNilasPlayer.startRecording(this.getPath(fileName));
    } catch (error) {
      await NativeNilasFiles.removePath(this.getPath(fileName));
      throw error;
    }
    this.activeName = fileName;
  }

  async stop(): Promise<Recording> {
    const name = this.activeName;
    if (name === null) throw new Error('stop was called without a recording');
    try {
      await NativeNilasPlayer.stopRecording();
    } finally {
      this.activeName = null;
    }
    return this.describeRecording(name);
  }

  async list(): Promise<readonly Recording[]> {
    const recordings: Recording[] = [];
    // One at a time, since each native call takes a thread.
    for (const name of await this.listFinishedNames()) {
      recordings.push(await this.describeRecording(name));
    }
    return recordings;
  }

  async delete(uri: string): Promise<void> {
    const name = getBaseName(convertUriToPath(uri));
    const names = await this.listFinishedNames();
    if (names.includes(name)) await NativeNilasFiles.removePath(this.getPath(name));
  }

  private async listFinishedNames(): Promise<string[]> {
    const names = await NativeNilasFiles.listDirectory(this.directoryPath);
    return names.filter((name) => name !== this.activeName);
  }

  private async describeRecording(name: string): Promise<Recording> {
    const path = this.getPath(name);
    // A full disk can refuse the repair. The file stays listed, and the next listing tries again.
    const durationSec = await NativeNilasPlayer.repairRecording(path).catch(() => 0);
    return { uri: convertPathToUri(path), name, durationSec };
  }

  private getPath(fileName: string): string {
    return `${this.directoryPath}/${fileName}`;
  }
}
