import fc from 'fast-check';
import { getParameterIndex } from '../../../src/audio/parameterEncoding';
import { PARAMETERS } from '../../../src/constants/parameters';
import { encodeField } from '../../../test/plugin/editor/FakeSession';
import type { NativeSession } from '../../../test/plugin/editor/NativeSession';
import { setUpSessions } from '../../../test/plugin/editor/setUpSessions';

const MIX = getParameterIndex('mix');
const NAME = encodeField('presets-v1');
const VALID_REQUESTS = [
  '1 ready',
  `1 beginGesture ${MIX}`,
  `1 setParameter ${MIX} 0.5`,
  `1 endGesture ${MIX}`,
  `1 setPresetId ${NAME}`,
  '1 readSpectrum',
  `1 readStorage ${NAME}`,
  `1 swapStorage ${NAME}  ${NAME}`,
  `1 saveFile ${NAME} ${NAME}`,
  '1 setKeyboardFocus 1',
];

const { startSession } = setUpSessions();
let session: NativeSession;

beforeEach(async () => {
  session = startSession();
  await session.send('1 ready');
});

test.each([
  ['an unknown command', 'reboot'],
  ['a negative index', 'beginGesture -1'],
  ['an index past the table', `beginGesture ${PARAMETERS.length}`],
  ['a fractional index', 'beginGesture 1.5'],
  ['a missing field', 'beginGesture'],
  ['an extra field', 'beginGesture 1 2'],
  ['a value outside a gesture', 'setParameter 0 1'],
  ['NaN', `setParameter ${MIX} NaN`],
  ['an overflowing number', `setParameter ${MIX} 1e999`],
  ['a decimal comma', `setParameter ${MIX} 0,5`],
  ['invalid base64', 'setPresetId a*b='],
  ['an empty preset id', 'setPresetId '],
  ['a storage name with a directory', `readStorage ${encodeField('../presets')}`],
  ['a file name with a directory', `saveFile ${encodeField('a/b.json')} `],
])('%s gets an error and does not reach the host', async (_, request) => {
  await session.send(`2 beginGesture ${MIX}`);

  expect(await session.send(`3 ${request}`)).toEqual([expect.stringMatching(/^error 3 \S+$/)]);
  expect(session.edits).toEqual(['mix begin']);
});

test('a value is clamped to its range', async () => {
  await session.send(`2 beginGesture ${MIX}`);
  await session.send(`3 setParameter ${MIX} 1e300`);

  expect(session.edits).toContain('mix set 1');
});

test('a base64 field is decoded as Node decodes it, or refused if it is malformed', async () => {
  const wellFormedPattern = /^([A-Za-z\d+/]{4})*([A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/;
  const suffix = fc.string({ unit: fc.constantFrom(...'Az9+/===-_\0é'), maxLength: 4 });
  let fileCount = 0;
  const property = fc.asyncProperty(fc.base64String(), suffix, async (start, end) => {
    const field = start + end;
    const name = encodeField(`file-${fileCount++}`);
    const [reply] = await session.send(`2 swapStorage ${name}  ${field}`);
    const expected = wellFormedPattern.test(field) ? Buffer.from(field, 'base64') : undefined;

    expect(reply).toMatch(expected ? /^ok / : /^error /);
    expect(await session.send(`3 readStorage ${name}`)).toEqual([
      `ok 3 ${encodeField(expected ?? '')}`,
    ]);
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('20,000 mutated requests each get one reply and leave the gestures balanced', async () => {
  const field = fc.oneof(
    fc.integer({ min: -2, max: PARAMETERS.length + 1 }),
    fc.maxSafeInteger(),
    fc.double(),
    fc.base64String(),
    fc.string({ unit: 'binary-ascii' }),
    fc.string({ unit: 'binary' }),
  );
  const mutation = fc.tuple(fc.nat(4), fc.nat(1), fc.array(field, { maxLength: 1 }));
  const mutations = fc.array(mutation, { maxLength: 2 });
  const validRequest = fc.constantFrom(...VALID_REQUESTS);
  const property = fc.asyncProperty(validRequest, mutations, async (request, edits) => {
    const fields: unknown[] = request.split(' ');
    for (const [index, deleteCount, added] of edits) fields.splice(index, deleteCount, ...added);
    const messages = await session.send(fields.join(' ').replaceAll('\n', ''));
    if (session.saveDialogs.pop()) messages.push(...(await session.finishSave('')));

    expect(messages.filter((message) => /^(ok|error) /.test(message))).toHaveLength(1);
  });
  await fc.assert(property, { seed: 1, numRuns: 20_000 });
  await session.losePage();

  for (const { id } of PARAMETERS) {
    const edits = session.edits.filter((edit) => edit.startsWith(`${id} `));
    expect(edits.join('').replaceAll(id, '')).toMatch(/^( begin( set [-+\d.e]+)* end)*$/);
  }
});
