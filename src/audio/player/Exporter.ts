import { describeError } from '../../utils/describeError';
import { Emitter } from '../../utils/Emitter';
import { WRITE_FAILED, type ExportJob } from '../AudioEngine';
import { createExportRequest, type ExportContext } from './exportRequest';
import type { ExportDriver, ExportOutcome } from './PlayerDriver';

/** A render reports thousands of blocks a second; the interface needs no more steps than this. */
const MIN_PROGRESS_STEP = 0.005;

function applyOutcome(job: ExportJob, outcome: ExportOutcome): ExportJob {
  switch (outcome.status) {
    case 'done':
      return { ...job, state: 'done', progress: 1, outputUri: outcome.uri };
    case 'cancelled':
      return { ...job, state: 'cancelled' };
    case 'writeFailed':
      return { ...job, state: 'failed', error: WRITE_FAILED };
  }
}

/** Takes one export job at a time from `rendering` to `done`, `cancelled` or `failed`. */
export class Exporter {
  private readonly progressed = new Emitter<ExportJob>();
  readonly onProgress = this.progressed.subscribe;

  private isRendering = false;

  constructor(private readonly driver: ExportDriver) {}

  async runJob(requested: ExportJob, context: ExportContext): Promise<ExportJob> {
    let job: ExportJob = {
      ...requested,
      state: 'rendering',
      progress: 0,
      outputUri: null,
      error: null,
    };
    if (this.isRendering) return { ...job, state: 'failed', error: 'another export is running' };

    const reportProgress = (progress: number): void => {
      if (job.state !== 'rendering' || progress < job.progress + MIN_PROGRESS_STEP) return;
      job = { ...job, progress };
      this.progressed.emit(job);
    };

    this.isRendering = true;
    try {
      const rendering = this.driver.render(createExportRequest(job, context), reportProgress);
      this.progressed.emit(job);
      const outcome = await rendering;
      job = applyOutcome(job, outcome);
    } catch (error) {
      job = { ...job, state: 'failed', error: describeError(error) };
    }
    this.isRendering = false;
    this.progressed.emit(job);
    return job;
  }

  cancelJob(): void {
    if (this.isRendering) this.driver.cancel();
  }
}
