import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExportFormat, ExportJob } from '../../audio/AudioEngine';
import type { StandaloneServices } from '../../services/Services';
import { getErrorMessage } from '../getErrorMessage';
import type { NoticeStore } from '../noticeStore';
import { shareFile } from '../shareFile';

/** The Export screen's form. It is kept here so that leaving the screen loses nothing. */
export interface ExportOptions {
  readonly preferredContent: ExportJob['content'];
  readonly format: ExportFormat;
  readonly lengthText: string;
  readonly tailText: string;
}

export type ExportRequest = Omit<ExportJob, 'id' | 'progress' | 'state' | 'outputUri' | 'error'>;

export interface ExportState extends ExportOptions {
  /** The running job, or the last one. */
  readonly job: ExportJob | null;
  setOptions(options: Partial<ExportOptions>): void;
  /** Renders, opens the share sheet if the job is done, and resolves with its final state. */
  startExport(request: ExportRequest): Promise<ExportJob['state']>;
  cancelExport(): void;
  /** Opens the share sheet again for the last job. */
  shareExport(): Promise<void>;
}

export type ExportStore = StoreApi<ExportState>;

export function createExportStore(services: StandaloneServices, notices: NoticeStore): ExportStore {
  const { engine } = services;

  async function renderJob(job: ExportJob): Promise<ExportJob> {
    try {
      return await engine.exportOffline(job);
    } catch (error) {
      return { ...job, state: 'failed', error: getErrorMessage(error) };
    }
  }

  const store = createStore<ExportState>((set, get) => ({
    preferredContent: 'asPlayed',
    format: 'wav24',
    lengthText: '60',
    tailText: '10',
    job: null,

    setOptions: (options) => set(options),

    async startExport(request) {
      if (get().job?.state === 'rendering') {
        return 'rendering';
      }
      const id = Date.now().toString(36);
      const job: ExportJob = {
        ...request,
        id,
        progress: 0,
        state: 'rendering',
        outputUri: null,
        error: null,
      };
      set({ job });
      const finishedJob = await renderJob(job);
      set({ job: finishedJob });
      void get().shareExport();
      return finishedJob.state;
    },

    cancelExport: () => engine.cancelExport(),

    async shareExport() {
      const outputUri = get().job?.outputUri;
      if (outputUri) {
        await shareFile(services, notices, outputUri);
      }
    },
  }));

  engine.onProgress(({ id, progress }) => {
    const { job } = store.getState();
    if (job?.id === id) {
      store.setState({ job: { ...job, progress } });
    }
  });
  return store;
}
