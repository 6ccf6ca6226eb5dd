import { wrap, type Remote } from 'comlink';

import type { AudioJobs } from './worker/audioJobs';

type Job<Result> = (jobs: Remote<AudioJobs>) => Promise<Result>;

/** A worker with an instance of the wasm module of its own. */
export class JobWorker {
  private readonly worker = new Worker(new URL('./worker/audioJobs.ts', import.meta.url), {
    type: 'module',
  });
  private readonly jobs: Promise<Remote<AudioJobs>>;

  constructor(module: WebAssembly.Module) {
    const RemoteAudioJobs = wrap<typeof AudioJobs>(this.worker);
    this.jobs = new Promise((resolve, reject) => {
      this.worker.onerror = (event) => reject(new Error(event.message ?? 'A worker did not load'));
      new RemoteAudioJobs(module).then(resolve, reject);
    });
  }

  async runJob<Result>(job: Job<Result>): Promise<Result> {
    return job(await this.jobs);
  }

  terminate(): void {
    this.worker.terminate();
    // Comlink holds the worker until its proxy is collected, and this handler holds that proxy.
    this.worker.onerror = null;
  }
}

/** The job neither delays nor is delayed by another, and all its memory is freed afterwards. */
export function runInNewWorker<Result>(
  module: WebAssembly.Module,
  job: Job<Result>,
): Promise<Result> {
  const worker = new JobWorker(module);
  return worker.runJob(job).finally(() => worker.terminate());
}

/**
 * Chromium leaks both threads if a worker is terminated while a worker of its own, such as the AAC
 * encoder's, is still shutting down.
 */
const TERMINATION_DELAY_MS = 1000;

/** Workers that share a job and end together. */
export class JobWorkerGroup {
  private readonly workers: JobWorker[] = [];

  constructor(private readonly module: WebAssembly.Module) {}

  startWorker(): JobWorker {
    const worker = new JobWorker(this.module);
    this.workers.push(worker);
    return worker;
  }

  terminate(): void {
    setTimeout(() => this.workers.forEach((worker) => worker.terminate()), TERMINATION_DELAY_MS);
  }
}
