import { wrap, type Remote } from 'comlink';

import type { AudioJobs } from './worker/audioJobs';
import type { ExportJobs } from './worker/exportJobs';

type Job<Jobs, Result> = (jobs: Remote<Jobs>) => Promise<Result>;
/** What Comlink makes of an exposed class. Its own types cannot infer this for a type parameter. */
type RemoteClass<Jobs> = new (module: WebAssembly.Module) => Promise<Remote<Jobs>>;

/** A worker that exposes the class `Jobs`, with an instance of the wasm module of its own. */
export class JobWorker<Jobs = AudioJobs> {
  private readonly jobs: Promise<Remote<Jobs>>;

  constructor(
    private readonly worker: Worker,
    module: WebAssembly.Module,
  ) {
    const RemoteJobs = wrap(worker) as unknown as RemoteClass<Jobs>;
    this.jobs = new Promise((resolve, reject) => {
      this.worker.onerror = (event) => reject(new Error(event.message ?? 'A worker did not load'));
      new RemoteJobs(module).then(resolve, reject);
    });
  }

  async runJob<Result>(job: Job<Jobs, Result>): Promise<Result> {
    return job(await this.jobs);
  }

  terminate(): void {
    this.worker.terminate();
    // Comlink holds the worker until its proxy is collected, and this handler holds that proxy.
    this.worker.onerror = null;
  }
}

export function startAudioWorker(module: WebAssembly.Module): JobWorker<AudioJobs> {
  const worker = new Worker(new URL('./worker/audioJobs.ts', import.meta.url), { type: 'module' });
  return new JobWorker(worker, module);
}

export function startExportWorker(module: WebAssembly.Module): JobWorker<ExportJobs> {
  const worker = new Worker(new URL('./worker/exportJobs.ts', import.meta.url), { type: 'module' });
  return new JobWorker(worker, module);
}

/** The job neither delays nor is delayed by another, and all its memory is freed afterwards. */
export function runInNewWorker<Result>(
  module: WebAssembly.Module,
  job: Job<AudioJobs, Result>,
): Promise<Result> {
  const worker = startAudioWorker(module);
  return worker.runJob(job).finally(() => worker.terminate());
}
