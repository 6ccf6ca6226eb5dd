import { captureOutput } from '../../../scripts/process/runCommand';
import { sampleHostValues } from '../../../test/plugin/arbitraryValues';
import {
  buildHostCommands,
  buildTestProgram,
  createSanitizedBuild,
} from '../../../test/plugin/pluginBuilds';
import { sendMidi, setValues, tapTrigger } from '../../../test/plugin/pluginEvents';
import { setUpPluginHost } from '../../../test/plugin/setUpPluginHost';
import { generateMusic, measurePeak } from '../../../test/signal';

const TRIGGER_CYCLE = ['freeze', 'freeze', 'clear', 'undo'] as const;

describe.each(['rtsan', 'asan'])('%s', (name) => {
  let commands;
  beforeAll(() => {
    commands = buildHostCommands(createSanitizedBuild(name));
  });

  describe.each(['clap', 'vst3', 'lv2'] as const)('on %s', (format) => {
    const createPlugin = setUpPluginHost(format, () => commands);

    // A report ends the host, which fails the test.
    test('reports nothing during automation, MIDI, state loads and restarts', async () => {
      const plugin = await createPlugin();
      const events = sampleHostValues(40).flatMap((values, index) => [
        setValues(index / 10, { ...values, clearOnStart: true }),
        tapTrigger(index / 10, TRIGGER_CYCLE[index % TRIGGER_CYCLE.length]),
        format === 'vst3' ? [] : sendMidi(index / 10, [0x90, 40 + index, 100]),
      ]);
      const music = generateMusic(4);
      await plugin.render(music, { events });
      await plugin.loadState((await plugin.saveState()).slice(0, 20));
      await plugin.loadState(await plugin.saveState());
      await plugin.reactivate({ inputCount: 1, outputCount: 1 });
      const output = await plugin.render(music, { events, blockSizes: [0, 1, 37, 4096] });
      expect(measurePeak(output)).toBeLessThanOrEqual(1);
    });
  });
});

test('HostedEffect passes its C++ tests under the thread sanitizer', () => {
  const build = createSanitizedBuild('tsan');
  expect(captureOutput(buildTestProgram('hosted_effect_test', build))).toContain('SUCCESS');
});
