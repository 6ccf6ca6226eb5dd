import type { ExportFormat } from '../../AudioEngine';
import type { ExportOutcome } from '../../player/PlayerDriver';
import type { AudioWriter } from '../encoding/AudioWriter';
import { createWavWriter } from '../encoding/createWavWriter';
import { FileWriter, WriteError } from '../files/FileWriter';
import type { PlayerWasm } from '../wasm/playerExports';
import { connectToAudio, type RemoteAudio } from './remoteAudio';

export interface ExportFile {
  readonly uri: string;
  readonly format: ExportFormat;
  readonly durationSec: number;
}

/** Resolves with false to cancel the export. */
export type ReportProgress = (progress: number) => Promise<boolean>;

const PROGRESS_INTERVAL_MS = 100;

async function loadM4aWriter(file: FileWriter, sampleRate: number): Promise<AudioWriter> {
  const [{ openM4aWriter }, { registerAacEncoder }] = await Promise.all([
    import('../encoding/openM4aWriter'),
    // The encoder embeds FFmpeg under the LGPL. An import of its own keeps it a replaceable file.
    import('@mediabunny/aac-encoder'),
  ]);
  registerAacEncoder();
  return openM4aWriter(file, sampleRate);
}

/** Returns false if the export was cancelled. */
async function writeBlocks(
  blocks: AsyncIterable<Float32Array>,
  totalSampleCount: number,
  writer: AudioWriter,
  reportProgress: ReportProgress,
): Promise<boolean> {
  let shouldContinue = reportProgress(0);
  let reportedAtMs = performance.now();
  let sampleCount = 0;
  for await (const samples of blocks) {
    sampleCount += samples.length;
    await writer.writeSamples(samples);

    if (performance.now() - reportedAtMs >= PROGRESS_INTERVAL_MS) {
      // This awaits the previous report's reply, so writing overlaps the main thread's work.
      if (!(await shouldContinue)) return false;
      shouldContinue = reportProgress(Math.min(sampleCount / totalSampleCount, 1));
      reportedAtMs = performance.now();
    }
  }
  await writer.finish();
  return true;
}

/**
 * Closes the file whatever the outcome, so that the caller can delete it. Frees nothing else: it
 * runs in a worker of its own, which is then terminated.
 */
export async function writeExport(
  wasm: PlayerWasm,
  { uri, format, durationSec }: ExportFile,
  audio: RemoteAudio,
  reportProgress: ReportProgress,
): Promise<ExportOutcome> {
  const blocks = connectToAudio(audio);
  const totalSampleCount = durationSec * audio.sampleRate * audio.channelCount;
  let file: FileWriter | undefined;
  try {
    file = await FileWriter.create(uri);
    const writer =
      format === 'wav24'
        ? createWavWriter(wasm, file, audio.sampleRate)
        : await loadM4aWriter(file, audio.sampleRate);
    const isComplete = await writeBlocks(blocks, totalSampleCount, writer, reportProgress);
    return isComplete ? { status: 'done', uri } : { status: 'cancelled' };
  } catch (error) {
    if (error instanceof WriteError) return { status: 'writeFailed' };
    throw error;
  } finally {
    file?.close();
  }
}
