import fc from 'fast-check';

import { DEFAULT_PARAMS } from '../../src/constants/parameters';
import { parseSeconds, TAIL_RANGE } from '../../src/store/export/exportJobRequest';
import { parsePresetFile, serializePresetFile } from '../../src/store/presets/presetFile';
import { parseRecords, readPresets, serializeRecords } from '../../src/store/presets/presetRecords';
import { DEFAULT_SETTINGS, parseSettings } from '../../src/store/settings/settingsSchema';
import { mutateBytes } from '../../test/formats/alteredFiles';
import { buildPresets } from '../../test/store/presetFixtures';

const RUNS = { seed: 1, numRuns: 500 };
const PRESETS = buildPresets(3);

function mutateText(text: string) {
  return mutateBytes(Buffer.from(text)).map((bytes) => Buffer.from(bytes).toString());
}

/** Mutated bytes seldom leave valid JSON, so half of the copies have one value replaced instead. */
function mutateJson(text: string) {
  const values = [...text.matchAll(/(?<=": ?)("[^"]*"|[\w.-]+)/g)];
  const withValueReplaced = fc
    .tuple(fc.constantFrom(...values), fc.json({ maxDepth: 1 }))
    .map(
      ([match, json]) =>
        text.slice(0, match.index) + json + text.slice(match.index + match[0].length),
    );
  return fc.oneof(mutateText(text), withValueReplaced);
}

test('a mutated preset file is refused with a message, or survives another round trip', () => {
  const property = fc.property(mutateJson(serializePresetFile(PRESETS)), (text) => {
    const content = parsePresetFile(text);
    expect(content).toEqual(
      content.status === 'ok'
        ? parsePresetFile(serializePresetFile(content.presets))
        : { status: 'invalid', message: expect.any(String) },
    );
  });
  fc.assert(property, RUNS);
});

test('rewriting mutated preset storage keeps every preset that could be read', () => {
  const property = fc.property(mutateJson(serializeRecords(PRESETS)), (text) => {
    const records = parseRecords(text);
    expect(readPresets(parseRecords(serializeRecords(records)))).toEqual(readPresets(records));
  });
  fc.assert(property, RUNS);
});

test('mutated settings parse to valid settings', () => {
  const stored = JSON.stringify({ ...DEFAULT_SETTINGS, lastParams: DEFAULT_PARAMS });
  const property = fc.property(mutateJson(stored), (text) => {
    const settings = parseSettings(text);
    expect(parseSettings(JSON.stringify(settings))).toEqual(settings);
  });
  fc.assert(property, RUNS);
});

test('any text gives seconds within the range, or null', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0169.,-+ ex'), maxLength: 5 });
  const property = fc.property(text, (value) => {
    const seconds = parseSeconds(value, TAIL_RANGE);
    return seconds === null || (seconds >= TAIL_RANGE.min && seconds <= TAIL_RANGE.max);
  });
  fc.assert(property, RUNS);
});
