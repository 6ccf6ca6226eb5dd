import type { StereoSignal } from '../../scripts/engine/StereoSignal';
import type { RecordingDriver } from '../../src/audio/player/PlayerDriver';
import type { WasmPlayer } from '../../src/audio/web/wasm/WasmPlayer';
import { Emitter } from '../../src/utils/Emitter';
import { deinterleaveStereo } from '../signal';

/** Reads the tap only when it stops, so a recording must fit the tap's buffer. */
export class MemoryRecordingDriver implements RecordingDriver {
  readonly files = new Map<string, StereoSignal>();
  readonly writeFailed = new Emitter<string>();
  readonly onWriteFailed = this.writeFailed.subscribe;
  private activeName = '';

  constructor(
    private readonly player: WasmPlayer,
    private readonly sampleRate: number,
  ) {}

  async start(fileName: string) {
    this.activeName = fileName;
    this.files.set(fileName, deinterleaveStereo(new Float32Array()));
    this.player.startRecording();
  }

  async stop() {
    this.player.stopRecording();
    this.files.set(this.activeName, deinterleaveStereo(this.player.readRecording()));
    return this.describeFile(this.activeName);
  }

  async list() {
    return [...this.files.keys()].map((name) => this.describeFile(name));
  }

  async delete(uri: string) {
    this.files.delete(uri);
  }

  private describeFile(name: string) {
    return { uri: name, name, durationSec: this.files.get(name)!.left.length / this.sampleRate };
  }
}
