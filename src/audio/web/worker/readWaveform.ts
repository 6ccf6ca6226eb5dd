import { openSongReader } from '../decoding/openSongReader';
import type { SongReader } from '../decoding/SongReader';
import type { PlayerWasm } from '../wasm/playerExports';
import { WasmWaveformPeaks } from '../wasm/WasmWaveformPeaks';

/** A longer song is sampled: this much is decoded in all, in equal parts at the middle of each bar. */
const MAX_DECODED_SEC = 360;

async function writeRange(
  reader: SongReader,
  peaks: WasmWaveformPeaks,
  startSec: number,
  endSec: number,
): Promise<void> {
  let frame = Math.round(startSec * reader.sampleRate);
  for await (const samples of reader.readBlocks(startSec)) {
    peaks.write(frame, samples);
    frame += samples.length / reader.channelCount;
    if (frame >= endSec * reader.sampleRate) return;
  }
}

/** Frees nothing: it runs in a worker of its own, which is then terminated. */
export async function readWaveform(
  wasm: PlayerWasm,
  file: File,
  durationSec: number,
  barCount: number,
): Promise<Float32Array> {
  const reader = await openSongReader(file);
  const frameCount = Math.round(durationSec * reader.sampleRate);
  const peaks = new WasmWaveformPeaks(wasm, barCount, frameCount, reader.channelCount);
  if (durationSec <= MAX_DECODED_SEC) {
    await writeRange(reader, peaks, 0, durationSec);
    return peaks.getPeaks();
  }
  const rangeSec = MAX_DECODED_SEC / barCount;
  for (let bar = 0; bar < barCount; bar++) {
    const startSec = ((bar + 0.5) / barCount) * durationSec - rangeSec / 2;
    await writeRange(reader, peaks, startSec, startSec + rangeSec);
  }
  return peaks.getPeaks();
}
