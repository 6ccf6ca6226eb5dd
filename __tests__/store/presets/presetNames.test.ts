import fc from 'fast-check';

import {
  addCopyNumber,
  getNameError,
  getNameKey,
  getNameLength,
  normalizeName,
} from '../../../src/store/presets/presetNames';

test.each([
  ['Air Bell', 'AIR BELL'],
  ['Air Bell', '  Air \u00a0 Bell '],
  ['Caf\u00e9', 'Cafe\u0301'],
  ['Air Bell', 'Air\tBell\0'],
  ['Pad', '\uff30\uff41\uff44'],
  ['Straße', 'STRASSE'],
])('%j clashes with %j', (left, right) => {
  expect(getNameKey(left)).toBe(getNameKey(right));
});

test('an accent distinguishes two names', () => {
  expect(getNameKey('Rose')).not.toBe(getNameKey('Rosé'));
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(33), 'Use 32 characters or fewer.'],
  [' glass BELLS', 'A factory preset has this name. Choose another.'],
])('%j is refused', (name, expected) => {
  expect(getNameError(name)).toBe(expected);
});

test.each(['x', '🧊'.repeat(32), '<b>"1"</b>', '__proto__'])('%j is accepted', (name) => {
  expect(getNameError(name)).toBeNull();
});

test('normalizing a name twice changes nothing more', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (name) => {
    expect(normalizeName(normalizeName(name))).toBe(normalizeName(name));
  });
  fc.assert(property, { seed: 1 });
});

test('a name with a copy number stays within 32 characters', () => {
  const names = fc.string({ unit: 'grapheme', minLength: 20, maxLength: 32 }).map(normalizeName);
  const property = fc.property(names, fc.integer({ min: 2, max: 9999 }), (name, copyNumber) => {
    expect(getNameLength(addCopyNumber(name, copyNumber))).toBeLessThanOrEqual(32);
  });
  fc.assert(property, { seed: 2 });
});
