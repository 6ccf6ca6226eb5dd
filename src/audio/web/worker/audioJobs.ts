/** The entry of every worker: all that decodes, encodes or writes runs off the main thread. */

import { expose } from 'comlink';

import type { ImportResult } from '../../AudioEngine';
import type { ExportOutcome, SongStreamRequest } from '../../player/PlayerDriver';
import { instantiatePlayerWasm, type PlayerWasm } from '../wasm/playerExports';
import { probeSongFile } from './probeSongFile';
import { readWaveform } from './readWaveform';
import { serveSong, type RemoteSong } from './remoteSong';
import { renderExport, type ExportTask, type ReportProgress } from './renderExport';
import { SongStreamer } from './SongStreamer';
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

  readWaveform(file: File, barCount: number): Promise<Float32Array> {
    return readWaveform(this.wasm, file, barCount);
  }

  serveSong(file: File): Promise<RemoteSong> {
    return serveSong(file);
  }

  renderExport(task: ExportTask, reportProgress: ReportProgress): Promise<ExportOutcome> {
    return renderExport(this.wasm, task, reportProgress);
  }

  writeRecording(uri: string, port: MessagePort): Promise<void> {
    return writeRecording(this.wasm, uri, port);
  }
}

expose(AudioJobs);
