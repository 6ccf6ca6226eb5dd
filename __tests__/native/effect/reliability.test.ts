import { captureOutput } from '../../../scripts/process/runCommand';
import { buildEffectProgram } from '../../../test/native/effectBuilds';

const SUCCESS = 'Status: SUCCESS';

test('the effect passes its reliability tests in a release build', () => {
  expect(captureOutput(buildEffectProgram('release', 'effect_test'))).toContain(SUCCESS);
});

test('the reliability tests are clean under ASan and UBSan', () => {
  expect(captureOutput(buildEffectProgram('asan', 'effect_test'))).toContain(SUCCESS);
});

test('the audio thread never allocates, locks or makes a system call', () => {
  expect(captureOutput(buildEffectProgram('rtsan', 'effect_test'))).toContain(SUCCESS);
});

test('RealtimeSanitizer catches an allocation on the audio thread', () => {
  const programPath = buildEffectProgram('rtsan', 'effect_test');
  const args = ['--no-skip', '--test-case=allocating on the audio thread'];
  expect(() => captureOutput(programPath, args)).toThrow('unsafe-library-call');
});

test('the queue and the triple buffer are clean under TSan', () => {
  expect(captureOutput(buildEffectProgram('tsan', 'threading_test'))).toContain(SUCCESS);
});
