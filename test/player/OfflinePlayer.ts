import type { StereoSignal } from '../../scripts/engine/StereoSignal';
import type { ExportJob, InterruptionReason } from '../../src/audio/AudioEngine';
import type {
  MicrophoneDriver,
  OutputDriver,
  PlayerDriver,
} from '../../src/audio/player/PlayerDriver';
import { PlayerEngine } from '../../src/audio/player/PlayerEngine';
import { WasmPlayer } from '../../src/audio/web/wasm/WasmPlayer';
import { DEFAULT_PARAMS, type ParameterSet } from '../../src/constants/parameters';
import { Emitter } from '../../src/utils/Emitter';
import { DEMO_EXPORT_JOB } from '../contract/demoExportJob';
import { generateSilence, interleaveChannels, SAMPLE_RATE } from '../signal';
import { MemoryExportDriver } from './MemoryExportDriver';
import { MemoryRecordingDriver } from './MemoryRecordingDriver';
import { MemorySongDriver } from './MemorySongDriver';
import { createPlayerWasm } from './playerWasm';

/** The real `PlayerEngine` and wasm player over an in-memory driver, in audio time. */
export class OfflinePlayer implements PlayerDriver {
  readonly engine: PlayerEngine;
  readonly wasmPlayer: WasmPlayer;
  readonly songs: MemorySongDriver;
  readonly exports: MemoryExportDriver;
  readonly recordings: MemoryRecordingDriver;
  readonly interrupted = new Emitter<InterruptionReason>();
  readonly failed = new Emitter<string>();
  isMicrophoneOpen = false;
  blockSize = 128;

  private readonly status = new Emitter<Float64Array>();

  readonly output: OutputDriver = {
    start: async () => {},
    sendCommand: (command) => this.wasmPlayer.pushCommand(command),
    getSpectrum: () => ({ ...this.wasmPlayer.readSpectrum(), sampleRate: this.sampleRate }),
    onStatus: this.status.subscribe,
    onInterrupted: this.interrupted.subscribe,
    onFailed: this.failed.subscribe,
  };

  readonly microphone: MicrophoneDriver = {
    open: async () => {
      this.isMicrophoneOpen = true;
      return 'ok';
    },
    close: () => {
      this.isMicrophoneOpen = false;
    },
    listDevices: async () => [],
  };

  constructor(
    params: Partial<ParameterSet> = {},
    readonly sampleRate = SAMPLE_RATE,
  ) {
    const wasm = createPlayerWasm();
    this.wasmPlayer = new WasmPlayer(wasm, sampleRate);
    this.songs = new MemorySongDriver(wasm, sampleRate);
    this.exports = new MemoryExportDriver(this.wasmPlayer, this.songs.files);
    this.recordings = new MemoryRecordingDriver(this.wasmPlayer, sampleRate);
    this.engine = new PlayerEngine(this);
    this.setParams(params);
  }

  setParams(params: Partial<ParameterSet>) {
    this.engine.setParams({ ...DEFAULT_PARAMS, ...params });
  }

  /** Returns the song's URI. */
  addSong(channels: readonly Float32Array[], sampleRate = SAMPLE_RATE) {
    const uri = `song-${this.songs.files.size}`;
    const interleaved = interleaveChannels(channels);
    this.songs.files.set(uri, { interleaved, sampleRate, channelCount: channels.length });
    return uri;
  }

  async playSong(channels: readonly Float32Array[], sampleRate = SAMPLE_RATE) {
    await this.engine.setSource('song', this.addSong(channels, sampleRate));
    this.engine.play();
  }

  async playMicrophone() {
    this.engine.play();
    await this.engine.setSource('mic');
  }

  /** `inputs` are the microphone's channels for this call. */
  render(durationSec: number, inputs: readonly Float32Array[] = []): StereoSignal {
    const left = generateSilence(durationSec, this.sampleRate);
    const right = generateSilence(durationSec, this.sampleRate);
    for (let start = 0; start < left.length; start += this.blockSize) {
      const end = Math.min(start + this.blockSize, left.length);
      const getBlock = (samples: Float32Array) => samples.subarray(start, end);
      const inputBlocks = this.isMicrophoneOpen ? inputs.map(getBlock) : [];
      this.songs.fillQueue(this.wasmPlayer);
      if (this.wasmPlayer.process(inputBlocks, getBlock(left), getBlock(right))) {
        this.status.emit(this.wasmPlayer.readStatus());
      }
    }
    return { left, right };
  }

  async renderExport(job: Partial<ExportJob>): Promise<StereoSignal> {
    const { outputUri, error } = await this.engine.exportOffline({ ...DEMO_EXPORT_JOB, ...job });
    if (outputUri === null) throw new Error(`The export failed: ${error}`);
    return this.exports.files.get(outputUri)!;
  }
}
