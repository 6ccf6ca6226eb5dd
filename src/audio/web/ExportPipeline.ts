import { proxy } from 'comlink';

import type { ExportFormat } from '../AudioEngine';
import { getPlanDurationSec } from '../player/exportPlan';
import type { ExportOutcome } from '../player/PlayerDriver';
import { startAudioWorker, startExportWorker, type JobWorker } from './JobWorker';
import type { ExportJobs } from './worker/exportJobs';
import { transferAudio, type RemoteAudio } from './worker/remoteAudio';
import type { ReportProgress } from './worker/writeExport';

/**
 * Chromium leaks both threads if a worker is terminated while a worker of its own, such as the AAC
 * encoder's, is still shutting down.
 */
const TERMINATION_DELAY_MS = 1000;

interface PipelineJob {
  readonly uri: string;
  readonly format: ExportFormat;
  readonly plan: readonly number[];
  readonly hold: Uint8Array;
  readonly songFile: File | null;
}

/** One export's decoding, resampling, rendering and writing, at the same time in a worker each. */
export class ExportPipeline {
  private readonly renderer: JobWorker<ExportJobs>;
  private readonly writer: JobWorker<ExportJobs>;
  private readonly workers: Pick<JobWorker, 'terminate'>[];

  constructor(private readonly module: WebAssembly.Module) {
    this.renderer = startExportWorker(module);
    this.writer = startExportWorker(module);
    this.workers = [this.renderer, this.writer];
  }

  async renderFile(job: PipelineJob, reportProgress: ReportProgress): Promise<ExportOutcome> {
    const { uri, format, plan, hold, songFile } = job;
    const song = songFile && (await this.streamSong(songFile));
    const audio = await this.renderer.runJob((jobs) =>
      jobs.renderExport(plan, hold, song && transferAudio(song)),
    );
    const file = { uri, format, durationSec: getPlanDurationSec(plan) };
    return this.writer.runJob<ExportOutcome>((jobs) =>
      jobs.writeExport(file, transferAudio(audio), proxy(reportProgress)),
    );
  }

  terminate(): void {
    setTimeout(() => this.workers.forEach((worker) => worker.terminate()), TERMINATION_DELAY_MS);
  }

  private async streamSong(file: File): Promise<RemoteAudio> {
    const decoder = startAudioWorker(this.module);
    const converter = startExportWorker(this.module);
    this.workers.push(decoder, converter);
    const song = await decoder.runJob((jobs) => jobs.decodeSong(file));
    return converter.runJob((jobs) => jobs.convertSong(transferAudio(song)));
  }
}
