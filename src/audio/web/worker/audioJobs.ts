/** The entry of the workers that decode songs and write recordings. */

import { expose } from 'comlink';

import type { ImportResult } from '../../AudioEngine';
import type { SongScan, SongStreamRequest } from '../../player/PlayerDriver';
import { openSongReader } from '../decoding/openSongReader';
import { instantiatePlayerWasm, type PlayerWasm } from '../wasm/playerExports';
import { probeSongFile } from './probeSongFile';
import { readWaveform } from './readWaveform';
import { serveAudio, type RemoteAudio } from './remoteAudio';
import { scanSongFile } from './scanSongFile';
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

  writeRecording(uri: string, port: MessagePort): Promise<void> {
    return writeRecording(this.wasm, uri, port);
  }
}

expose(AudioJobs);
