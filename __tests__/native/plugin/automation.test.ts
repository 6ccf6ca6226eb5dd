import fc from 'fast-check';
import { FACTORY_PRESETS } from '../../../src/constants/factoryPresets';
import {
  countDifferences,
  findFinalTones,
  generateToneSequence,
  measureLevelDb,
  TONE_DB,
  WET_ONLY,
} from '../../../test/plugin/holdSignals';
import { setValues, tapTrigger } from '../../../test/plugin/pluginEvents';
import { setUpPluginHost } from '../../../test/plugin/setUpPluginHost';
import { generateNoise } from '../../../test/signal';

const LONG_BLOCK_SIZE = 4096;
const BLOCK_COUNT = 60;

/** Preset changes, Bypass and triggers, each on the first or last frame of a long block. */
function sampleBoundaryEvents(sampleRate) {
  const switchIds = ['freeze', 'freeze', 'freeze', 'clear', 'undo', 'bypass'];
  const values = fc.oneof(
    fc.constantFrom(...FACTORY_PRESETS).map(({ params }) => params),
    fc.dictionary(fc.constantFrom(...switchIds), fc.boolean(), { minKeys: 1 }),
  );
  const event = fc.tuple(fc.nat(BLOCK_COUNT - 1), fc.constantFrom(0, LONG_BLOCK_SIZE - 1), values);
  return fc
    .sample(event, { seed: 1, numRuns: 80 })
    .map(([blockIndex, frame, changes]) =>
      setValues((blockIndex * LONG_BLOCK_SIZE + frame) / sampleRate, changes),
    );
}

describe.each(['clap', 'vst3', 'lv2'] as const)('%s', (format) => {
  const createPlugin = setUpPluginHost(format);

  test.each([
    ['freeze', 'clear'],
    ['clear', 'freeze'],
  ] as const)('%s and %s on one frame start a new stack', async (firstId, secondId) => {
    const plugin = await createPlugin();
    const output = await plugin.render(generateToneSequence([440, 660], 1), {
      events: [
        WET_ONLY,
        setValues(0, { layer: true }),
        tapTrigger(0.5, 'freeze'),
        tapTrigger(1.5, firstId),
        tapTrigger(1.5, secondId),
      ],
    });
    expect(findFinalTones(output, [440, 660])).toEqual([660]);
  });

  test('a press uses a Fade In that the host lists after it on the same frame', async () => {
    const plugin = await createPlugin();
    const output = await plugin.render(generateToneSequence([440], 1), {
      events: [WET_ONLY, setValues(0.5, { freeze: true, fadeInSec: 2 })],
    });
    expect(measureLevelDb(output, 0.7, 0.9)).toBeLessThan(TONE_DB - 10);
  });

  test.each([44100, 192000])(
    'at %i Hz, events on the first and last frame of a block of 4096 act as in blocks of 32',
    async (sampleRate) => {
      const input = generateNoise((BLOCK_COUNT * LONG_BLOCK_SIZE) / sampleRate, { sampleRate });
      const events = sampleBoundaryEvents(sampleRate);
      const render = async (blockSize) =>
        (await createPlugin({ sampleRate })).render(input, { events, blockSizes: [blockSize] });
      expect(countDifferences(await render(LONG_BLOCK_SIZE), await render(32))).toBe(0);
    },
  );
});
