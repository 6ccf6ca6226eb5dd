import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExportJob } from '../../audio/AudioEngine';
import { SHARE_MESSAGES } from '../../constants/strings/messages';
import type { StandaloneServices } from '../../services/Services';
import { describeError } from '../../utils/describeError';
import type { NoticeStore } from '../noticeStore';
import { shareFile } from '../shareFile';
import type { ExportOptions, ExportJobRequest } from './exportJobRequest';

export interface ExportState {
  /** The Export screen's form. It is kept here so that leaving the screen loses nothing. */
  readonly options: ExportOptions;
  /** The running job, or the last one. */
  readonly job: ExportJob | null;
  /** The last job that left a file. A later job that fails or is cancelled does not replace it. */
  readonly lastDoneJob: ExportJob | null;
  setOptions(changes: Partial<ExportOptions>): void;
  /** Renders, opens the share sheet if the job is done, and resolves with the finished job. */
  startExport(request: ExportJobRequest): Promise<ExportJob>;
  cancelExport(): void;
  /** Forgets the last job if it failed or was cancelled. */
  dismissUnsuccessfulJob(): void;
  /** Opens the share sheet again for `lastDoneJob`. */
  shareExport(): Promise<void>;
}

export type ExportStore = StoreApi<ExportState>;

export function createExportStore(services: StandaloneServices, notices: NoticeStore): ExportStore {
  const { engine } = services;

  async function renderJob(job: ExportJob): Promise<ExportJob> {
    try {
      return await engine.exportOffline(job);
    } catch (error) {
      return { ...job, state: 'failed', error: describeError(error) };
    }
  }

  const store = createStore<ExportState>((set, get) => ({
    options: { preferredContent: 'asPlayed', format: 'wav24', lengthText: '60', tailText: '10' },
    job: null,
    lastDoneJob: null,

    setOptions: (changes) => set({ options: { ...get().options, ...changes } }),

    async startExport(request) {
      const lastJob = get().job;
      if (lastJob?.state === 'rendering') {
        return lastJob;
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
      if (finishedJob.state === 'done') {
        set({ lastDoneJob: finishedJob });
        notices.getState().showInfo(SHARE_MESSAGES.exportFinished);
        void get().shareExport();
      }
      return finishedJob;
    },

    cancelExport: () => engine.cancelExport(),

    dismissUnsuccessfulJob() {
      const state = get().job?.state;
      if (state === 'failed' || state === 'cancelled') {
        set({ job: null });
      }
    },

    async shareExport() {
      const outputUri = get().lastDoneJob?.outputUri;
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
