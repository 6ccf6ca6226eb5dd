import { instantiateWasm, type Pointer, type WasmRuntime } from './instantiateWasm';

/** WebAssembly returns a C++ `bool` as 0 or 1. */
type Flag = number;

/** The functions of cpp/bindings/wasm/player*.cpp. */
interface PlayerExports {
  reserveTransferBuffer(byteCount: number): Pointer;
  getSongChunkByteCount(): number;
  getHoldByteCount(): number;

  createPlayer(sampleRate: number, channelCount: number, maxFrameCount: number): Pointer;
  playerGetChannel(player: Pointer, channel: number): Pointer;
  playerProcess(player: Pointer, inputChannelCount: number, frameCount: number): Flag;
  playerPushCommand(
    player: Pointer,
    type: number,
    first: number,
    second: number,
    third: number,
  ): Flag;
  playerPushSongChunk(player: Pointer, chunk: Pointer): Flag;
  playerReadStatus(player: Pointer): Pointer;
  playerReadLiveSpectrum(player: Pointer): Pointer;
  playerReadHeldSpectrum(player: Pointer): Pointer;
  playerReadHold(player: Pointer, kind: number): Pointer;
  playerStartRecording(player: Pointer): void;
  playerStopRecording(player: Pointer): void;
  playerReadRecording(player: Pointer, samples: Pointer, maxFrameCount: number): number;
  playerHasRecordingOverflowed(player: Pointer): Flag;
  getRecordingCapacity(): number;

  createSongFeed(
    sampleRate: number,
    channelCount: number,
    outputRate: number,
    generation: number,
    startSec: number,
  ): Pointer;
  destroySongFeed(feed: Pointer): void;
  songFeedWrite(feed: Pointer, samples: Pointer, frameCount: number): void;
  songFeedMarkEnd(feed: Pointer): Flag;
  songFeedReadChunk(feed: Pointer, chunk: Pointer): Flag;

  createSongConverter(sampleRate: number, channelCount: number, outputRate: number): Pointer;
  /** Like `songConverterFlush`, returns the number of frames that `songConverterRead` will write. */
  songConverterProcess(converter: Pointer, samples: Pointer, frameCount: number): number;
  songConverterFlush(converter: Pointer): number;
  songConverterRead(converter: Pointer, samples: Pointer): void;

  createWaveform(barCount: number, songFrameCount: number, channelCount: number): Pointer;
  destroyWaveform(waveform: Pointer): void;
  waveformWrite(waveform: Pointer, startFrame: number, samples: Pointer, frameCount: number): void;
  waveformGetPeaks(waveform: Pointer): Pointer;

  createExport(
    plan: Pointer,
    planLength: number,
    hold: Pointer,
    sampleRate: number,
    channelCount: number,
  ): Pointer;
  destroyExport(renderer: Pointer): void;
  exportNeedsSong(renderer: Pointer): Flag;
  exportWriteSong(renderer: Pointer, samples: Pointer, frameCount: number): void;
  exportEndSong(renderer: Pointer): void;
  /** Returns the samples, and writes their number to `sampleCount` as a 32-bit integer. */
  exportRenderBlock(renderer: Pointer, sampleCount: Pointer): Pointer;
  exportIsFinished(renderer: Pointer): Flag;
  exportGetProgress(renderer: Pointer): number;

  wavCreateHeader(header: Pointer, sampleRate: number): void;
  wavEncodeSamples(samples: Pointer, sampleCount: number, bytes: Pointer): void;
  wavFinalizeHeader(header: Pointer, fileByteCount: number): number;
}

export type PlayerWasm = PlayerExports & WasmRuntime;

export function instantiatePlayerWasm(module: WebAssembly.Module): PlayerWasm {
  return instantiateWasm<PlayerExports>(module);
}
