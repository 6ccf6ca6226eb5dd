import fc from 'fast-check';
import { PARAMETERS } from '../../../src/constants/parameters';
import { encodeState } from '../../../test/plugin/encodeState';
import { buildHostCommands, createSanitizedBuild } from '../../../test/plugin/pluginBuilds';
import { setUpPluginHost } from '../../../test/plugin/setUpPluginHost';
import { generateTone, measurePeak } from '../../../test/signal';

const FUZZ_OPTIONS = { seed: 1, numRuns: 500 };
const SHORT_TONE = generateTone(440, 0.01);

/** Copies of `bytes` with up to three ranges replaced, removed or inserted. */
function createMutationArbitrary(bytes) {
  const edit = fc.tuple(fc.nat(bytes.length), fc.nat(bytes.length), fc.uint8Array());
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce(
        (mutated, [index, deleteCount, added]) => mutated.toSpliced(index, deleteCount, ...added),
        bytes,
      ),
    );
}

function isInRange(value, { min, max }) {
  return value >= min && value <= max;
}

// A report of AddressSanitizer or UBSan ends the host, which fails the test.
let commands;
beforeAll(() => {
  commands = buildHostCommands(createSanitizedBuild('asan'));
});

describe.each(['clap', 'vst3', 'lv2'] as const)('%s', (format) => {
  const createPlugin = setUpPluginHost(format, () => commands);

  test('the output stays within 0 dBFS after any mutated state', async () => {
    const plugin = await createPlugin();
    const states = createMutationArbitrary(await plugin.saveState());
    const property = fc.asyncProperty(states, async (state) => {
      await plugin.loadState(state);
      expect(measurePeak(await plugin.render(SHORT_TONE))).toBeLessThanOrEqual(1);
    });
    await fc.assert(property, FUZZ_OPTIONS);
  });
});

describe.each(['clap', 'vst3'] as const)('%s', (format) => {
  const createPlugin = setUpPluginHost(format, () => commands);

  test('any state with a valid checksum loads values within their ranges', async () => {
    const plugin = await createPlugin();
    const rows = await plugin.describeParameters();
    const storedValues = fc.array(fc.float(), { maxLength: 2 * rows.length, size: 'max' });
    const property = fc.asyncProperty(storedValues, fc.uint8Array(), async (values, presetId) => {
      expect(await plugin.loadState(encodeState(values, presetId))).toBe(true);
      const loadedValues = await plugin.getValues();
      expect(rows.filter((row) => !isInRange(loadedValues[row.id], row))).toEqual([]);
    });
    await fc.assert(property, FUZZ_OPTIONS);
  });

  test('any typed text is refused or gives a value within the range', async () => {
    const plugin = await createPlugin();
    const rows = fc.constantFrom(...(await plugin.describeParameters()));
    const token = fc.oneof(
      fc.constantFrom('-', '+', '.', ',', ' ', 'k', 'ms', '%', 'nan', 'inf', 'on', '9'.repeat(308)),
      fc.double().map(String),
      fc.string({ unit: 'binary' }),
    );
    const property = fc.asyncProperty(
      rows,
      fc.array(token, { maxLength: 4 }),
      async (row, tokens) => {
        const value = await plugin.parseValue(PARAMETERS[row.id].id, tokens.join(''));
        expect(value === null || isInRange(value, row)).toBe(true);
      },
    );
    await fc.assert(property, FUZZ_OPTIONS);
  });
});
