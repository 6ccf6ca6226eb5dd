import type { ExportJob } from '../../src/audio/AudioEngine';

export const DEMO_EXPORT_JOB: ExportJob = {
  id: 'job-1',
  source: 'demo',
  content: 'currentHold',
  format: 'wav24',
  title: 'Demo',
  lengthSec: 10,
  tailSec: 1,
  progress: 0,
  state: 'idle',
  outputUri: null,
  error: null,
};
