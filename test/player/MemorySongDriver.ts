import type { ImportedSong, ImportResult } from '../../src/audio/AudioEngine';
import type { SongDriver, SongStreamRequest } from '../../src/audio/player/PlayerDriver';
import type { PlayerWasm } from '../../src/audio/web/wasm/playerExports';
import type { WasmPlayer } from '../../src/audio/web/wasm/WasmPlayer';
import { WasmSongFeed, type SongFormat } from '../../src/audio/web/wasm/WasmSongFeed';
import { WasmWaveformPeaks } from '../../src/audio/web/wasm/WasmWaveformPeaks';
import { Emitter } from '../../src/utils/Emitter';

export interface MemorySong extends SongFormat {
  readonly interleaved: Float32Array;
}

const PACKET_FRAME_COUNT = 1152;

/** Yields a song in packets, as a decoder would. */
export function* generatePackets(
  { interleaved, sampleRate, channelCount }: MemorySong,
  startSec = 0,
) {
  const packetLength = PACKET_FRAME_COUNT * channelCount;
  const startOffset = Math.round(startSec * sampleRate) * channelCount;
  for (let offset = startOffset; offset < interleaved.length; offset += packetLength) {
    yield interleaved.subarray(offset, offset + packetLength);
  }
}

export class MemorySongDriver implements SongDriver {
  readonly files = new Map<string, MemorySong>();
  readonly streamFailed = new Emitter<string>();
  readonly onStreamFailed = this.streamFailed.subscribe;
  /** Simulates a decoder that cannot keep up. */
  isStalled = false;

  private chunks: Iterator<Uint8Array, never> | null = null;
  private refusedChunk: Uint8Array | null = null;

  constructor(
    private readonly wasm: PlayerWasm,
    private readonly outputRate: number,
  ) {}

  async pickFile(): Promise<string | null> {
    return null;
  }

  async probe(uri: string): Promise<ImportResult> {
    const file = this.files.get(uri);
    if (!file) return { status: 'missing' };
    const { sampleRate, channelCount: channels, interleaved } = file;
    const durationSec = interleaved.length / channels / sampleRate;
    return { status: 'ok', song: { uri, name: uri, durationSec, sampleRate, channels } };
  }

  async store(song: ImportedSong): Promise<ImportResult> {
    return { status: 'ok', song };
  }

  startStream(request: SongStreamRequest) {
    this.chunks = this.generateChunks(request);
    this.refusedChunk = null;
  }

  async scan(uri: string) {
    const { interleaved, channelCount, sampleRate } = this.files.get(uri)!;
    const durationSec = interleaved.length / channelCount / sampleRate;
    return { durationSec, gaps: [], isTruncated: false };
  }

  async readWaveform({ uri }: ImportedSong, barCount: number) {
    const { interleaved, channelCount } = this.files.get(uri)!;
    const frameCount = interleaved.length / channelCount;
    const waveform = new WasmWaveformPeaks(this.wasm, barCount, frameCount, channelCount);
    waveform.write(0, interleaved);
    return waveform.getPeaks();
  }

  fillQueue(player: WasmPlayer) {
    if (!this.chunks || this.isStalled) return;
    let chunk = this.refusedChunk ?? this.chunks.next().value;
    while (player.pushSongChunk(chunk)) chunk = this.chunks.next().value;
    this.refusedChunk = chunk;
  }

  private *generateChunks({
    uri,
    generation,
    startSec,
  }: SongStreamRequest): Generator<Uint8Array, never> {
    const song = this.files.get(uri)!;
    const feed = new WasmSongFeed(this.wasm, song, this.outputRate, generation, startSec);
    for (let passStartSec = startSec; ; passStartSec = 0) {
      for (const packet of generatePackets(song, passStartSec)) {
        feed.write(packet);
        for (let chunk = feed.readChunk(); chunk; chunk = feed.readChunk()) yield chunk;
      }
      if (!feed.markEnd()) throw new Error(`${uri} has no samples`);
    }
  }
}
