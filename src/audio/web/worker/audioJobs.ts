/** The entry of every worker: all that decodes, encodes or writes runs off the main thread. */

import { expose } from 'comlink';

import type { ImportResult } from '../../AudioEngine';
import type { ExportOutcome, SongScan, SongStreamRequest } from '../../player/PlayerDriver';
import { openSongReader } from '../decoding/openSongReader';
import { instantiatePlayerWasm, type PlayerWasm } from '../wasm/playerExports';
import { RENDER_FORMAT } from '../wasm/WasmExportRenderer';
import { convertSong, renderExport } from './exportStages';
import { probeSongFile } from './probeSongFile';
import { readWaveform } from './readWaveform';
import { serveAudio, type RemoteAudio } from './remoteAudio';
import { scanSongFile } from './scanSongFile';
import { SongStreamer } from './SongStreamer';
import { writeExport, type ExportFile, type ReportProgress } from './writeExport';
import { writeRecording } from './writeRecording';

export class AudioJobs {
  private readonly wasm: PlayerWasm;
  private readonly streamer: SongStreamer;

  constructor(module: WebAssembly.Module) {
    this.wasm = instantiatePlayerWasm(module);
    this.streamer = new SongStreamer(this.wasm);
  }

  probeSong(uri: string, file: File): Promise<ImportResult> {
    return probeSongFile(uri, file);
  }

  streamSong(request: SongStreamRequest, file: File, port: MessagePort): Promise<void> {
    return this.streamer.streamSong(request, file, port);
  }

  scanSong(file: File): Promise<SongScan> {
    return scanSongFile(file);
  }

  readWaveform(file: File, durationSec: number, barCount: number): Promise<Float32Array> {
    return readWaveform(this.wasm, file, durationSec, barCount);
  }

  async decodeSong(file: File): Promise<RemoteAudio> {
    const reader = await openSongReader(file);
    return serveAudio(reader, reader.readBlocks(0));
  }

  convertSong(song: RemoteAudio): RemoteAudio {
    return serveAudio(RENDER_FORMAT, convertSong(this.wasm, song));
  }

  renderExport(plan: readonly number[], hold: Uint8Array, song: RemoteAudio | null): RemoteAudio {
    return serveAudio(RENDER_FORMAT, renderExport(this.wasm, plan, hold, song));
  }

  writeExport(
    file: ExportFile,
    audio: RemoteAudio,
    reportProgress: ReportProgress,
  ): Promise<ExportOutcome> {
    return writeExport(this.wasm, file, audio, reportProgress);
  }

  writeRecording(uri: string, port: MessagePort): Promise<void> {
    return writeRecording(this.wasm, uri, port);
  }
}

expose(AudioJobs);
