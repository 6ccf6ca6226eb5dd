import fc from 'fast-check';
import { encodeValue } from '../../../src/audio/parameterEncoding';
import { PARAMETERS } from '../../../src/constants/parameters';
import { setUpPluginHost } from '../../../test/plugin/setUpPluginHost';

/** Saved automation names a parameter by its index here. New rows go after these. */
// prettier-ignore
const RELEASED_IDS = [
  'mode', 'layer', 'interval', 'regen', 'blur', 'sparkle', 'warp', 'motion', 'lowCutHz',
  'highCutHz', 'tiltDb', 'reverb', 'size', 'damp', 'spread', 'width', 'mix', 'freeze', 'clear',
  'bypass', 'fadeInSec', 'fadeOutSec', 'pitchSemitones', 'autoFreeze', 'autoFreezeSensitivity',
  'momentary', 'undo', 'clearOnStart',
];

function describeRow(row, index) {
  const isNumber = row.kind === 'number';
  return {
    id: index,
    name: row.label,
    min: isNumber ? row.min : 0,
    max: Math.fround(isNumber ? row.max : (row.choices?.length ?? 2) - 1),
    default: Math.fround(encodeValue(row, row.default)),
    isAutomatable: true,
    isStepped: !isNumber,
    isBypass: row.id === 'bypass',
  };
}

test('released parameters keep their host ids', () => {
  expect(PARAMETERS.slice(0, RELEASED_IDS.length).map((row) => row.id)).toEqual(RELEASED_IDS);
});

describe.each(['clap', 'vst3'] as const)('%s', (format) => {
  const createPlugin = setUpPluginHost(format);

  test('lists each row of the table, with its index as its id', async () => {
    expect(await (await createPlugin()).describeParameters()).toEqual(PARAMETERS.map(describeRow));
  });

  test.each([
    ['mode', 2, 'Shimmer'],
    ['interval', 2, 'Oct+5th'],
    ['layer', 1, 'On'],
    ['mix', 0.5, '50.0 %'],
    ['size', 1, '60.00 s'],
    ['damp', 1, '1000 Hz'],
    ['lowCutHz', 250, '250 Hz'],
    ['tiltDb', -3, '-3.0 dB'],
    ['tiltDb', -0.01, '0.0 dB'],
    ['pitchSemitones', 7, '7.00 st'],
  ] as const)('shows %s at %f as "%s"', async (id, value, expected) => {
    expect(await (await createPlugin()).formatValue(id, value)).toBe(expected);
  });

  test.each([
    ['mode', 'smear', 1],
    ['interval', '2 Oct', 3],
    ['mix', '25', 0.25],
    ['highCutHz', '2,5 kHz', 2500],
    ['fadeInSec', '250ms', 0.25],
    ['size', '0 s', 0],
    ['size', '900', 1],
    ['mix', 'loud', null],
    ['mix', '', null],
  ] as const)('reads %s typed as "%s" as %p', async (id, text, expected) => {
    expect(await (await createPlugin()).parseValue(id, text)).toBe(expected);
  });

  test('reads back any text that it shows', async () => {
    const plugin = await createPlugin();
    const rows = await plugin.describeParameters();
    const property = fc.asyncProperty(fc.constantFrom(...rows), fc.nat(1000), async (row, step) => {
      const { id } = PARAMETERS[row.id];
      const text = await plugin.formatValue(id, row.min + ((row.max - row.min) * step) / 1000);
      expect(await plugin.formatValue(id, await plugin.parseValue(id, text))).toBe(text);
    });
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
