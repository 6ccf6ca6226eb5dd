import { captureOutput } from '../../../scripts/process/runCommand';
import { buildEffectProgram } from '../../../test/native/effectBuilds';

test.each(['asan', 'tsan', 'rtsan'] as const)('the threaded player is clean under %s', (build) => {
  expect(captureOutput(buildEffectProgram(build, 'player_test'))).toContain('Status: SUCCESS');
});
