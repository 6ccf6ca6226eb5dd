import { WRITE_FAILED } from '../../src/audio/AudioEngine';
import { assert, assertEqual } from './assertions';
import { collectEvents } from './collectEvents';
import type { ContractCases } from './ContractSubject';
import { DEMO_EXPORT_JOB } from './demoExportJob';

export const EXPORT_CASES: ContractCases = {
  async 'exports a file with rising progress'({ engine }) {
    const updates = collectEvents(engine.onProgress);
    const job = await engine.exportOffline(DEMO_EXPORT_JOB);
    assertEqual(
      [job.state, job.progress, job.error, typeof job.outputUri],
      ['done', 1, null, 'string'],
    );
    const steps = updates.map(({ progress }) => progress);
    assert(steps.length > 1, 'several progress events');
    assertEqual(
      steps,
      [...steps].sort((first, second) => first - second),
    );
  },

  async 'cancels an export'({ engine }) {
    const exporting = engine.exportOffline({ ...DEMO_EXPORT_JOB, lengthSec: 600 });
    engine.cancelExport();
    const { state, outputUri } = await exporting;
    assertEqual([state, outputUri], ['cancelled', null]);
  },

  async 'fails an export on a full disk'(subject) {
    await subject.fillDisk();
    const { state, error, outputUri } = await subject.engine.exportOffline(DEMO_EXPORT_JOB);
    assertEqual([state, error, outputUri], ['failed', WRITE_FAILED, null]);
  },
};
