import pLimit from 'p-limit';

import type { SongStreamRequest } from '../../player/PlayerDriver';
import { openSongReader } from '../decoding/openSongReader';
import type { SongReader } from '../decoding/SongReader';
import { OUTPUT_SAMPLE_RATE } from '../outputSampleRate';
import type { PlayerWasm } from '../wasm/playerExports';
import { WasmSongFeed } from '../wasm/WasmSongFeed';
import { ChunkSender } from './ChunkSender';

async function sendReadyChunks(feed: WasmSongFeed, sender: ChunkSender): Promise<void> {
  for (let chunk = feed.readChunk(); chunk !== null; chunk = feed.readChunk()) {
    await sender.sendChunk(chunk);
  }
}

/** Decodes and resamples the playing song, and feeds it to the worklet. */
export class SongStreamer {
  /** One stream at a time, so that a drag across the waveform decodes only its last position. */
  private readonly enqueue = pLimit(1);
  private sender: ChunkSender | null = null;
  /** Kept across seeks, since the demuxer indexes packets as it goes. */
  private openSong: { readonly uri: string; readonly reader: SongReader } | null = null;

  constructor(private readonly wasm: PlayerWasm) {}

  /** Resolves when a later stream replaces this one, and rejects if decoding fails. */
  streamSong(request: SongStreamRequest, file: File, port: MessagePort): Promise<void> {
    const sender = new ChunkSender(port);
    this.sender?.close();
    this.sender = sender;
    return this.enqueue(async () => {
      if (sender.isClosed()) return;
      try {
        await this.feedPlayer(await this.openReader(request.uri, file), request, sender);
      } catch (error) {
        this.closeReader();
        throw error;
      }
    });
  }

  private async feedPlayer(
    reader: SongReader,
    { generation, startSec }: SongStreamRequest,
    sender: ChunkSender,
  ): Promise<void> {
    const feed = new WasmSongFeed(this.wasm, reader, OUTPUT_SAMPLE_RATE, generation, startSec);
    try {
      for (let passStartSec = startSec; !sender.isClosed(); passStartSec = 0) {
        for await (const samples of reader.readBlocks(passStartSec)) {
          if (sender.isClosed()) return;
          feed.write(samples);
          await sendReadyChunks(feed, sender);
        }
        if (!feed.markEnd()) throw new Error('The song has no decodable samples');
        await sendReadyChunks(feed, sender);
      }
    } finally {
      feed.dispose();
    }
  }

  private async openReader(uri: string, file: File): Promise<SongReader> {
    if (this.openSong?.uri !== uri) {
      this.closeReader();
      this.openSong = { uri, reader: await openSongReader(file) };
      // Disposal ends it with an error, and playback meets any read error for itself.
      this.openSong.reader.buildSeekIndex?.().catch(() => undefined);
    }
    return this.openSong.reader;
  }

  private closeReader(): void {
    this.openSong?.reader.dispose();
    this.openSong = null;
  }
}
