import { readFileSync } from 'node:fs';
import { captureOutput } from '../../../scripts/process/runCommand';
import { PARAMETER_BY_ID } from '../../../src/constants/parameters';
import { buildEffectProgram } from '../../../test/native/effectBuilds';
import { convertBytesToSamples, measureRmsDb, mixSignals, scaleSignal } from '../../../test/signal';

const MODES = PARAMETER_BY_ID.mode.choices.map(({ label }, modeIndex) => ({ label, modeIndex }));

/** Fused multiply-add changes the rounding, which can move one of Smear's decisions by a hop. */
const MAX_DIFFERENCE_DB = -45;

function renderReference(build, modeIndex) {
  const programPath = buildEffectProgram(build, 'render_reference');
  const outputPath = `${programPath}.f32`;
  const args = [String(modeIndex), outputPath];
  if (build === 'neon') captureOutput('qemu-aarch64', [programPath, ...args]);
  else captureOutput(programPath, args);
  return convertBytesToSamples(readFileSync(outputPath));
}

describe.each(['baseline', 'neon'])('the %s build', (build) => {
  test.each(MODES)('renders $label like the build with the widest vectors', ({ modeIndex }) => {
    const expected = renderReference('release', modeIndex);
    const difference = mixSignals(renderReference(build, modeIndex), scaleSignal(expected, -1));
    expect(measureRmsDb(difference) - measureRmsDb(expected)).toBeLessThan(MAX_DIFFERENCE_DB);
  });
});
