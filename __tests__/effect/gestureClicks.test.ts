import {
  concatSignals,
  generateTone,
  getRange,
  measureClickDb,
  measureEnvelopeDb,
  sliceStereoSeconds,
} from '../../test/signal';
import { createTaps, renderWet } from '../../test/sound/renderWet';

const MAX_CLICK_DB = -70;
const input = generateTone(220, 3);

// prettier-ignore
const ACTIONS = [
  'freeze', 'clear', 'undo', { blur: 1 }, { sparkle: 1 }, { warp: 1 }, { warp: -1 }, { motion: 1 },
  { lowCutHz: 2000 }, { highCutHz: 1000 }, { tiltDb: 6 }, { spread: 1 }, { pitchSemitones: 24 },
  { mode: 'smear' }, { mode: 'shimmer', regen: 0 },
];

test.each(ACTIONS)('a tap and then %j adds no click', (action) => {
  const output = renderWet({ input, events: [...createTaps(0.7), { atSec: 1.503, action }] });
  expect(measureClickDb(output, 0.5, 2.9)).toBeLessThan(MAX_CLICK_DB);
});

test.each(ACTIONS)('%j in Smear adds no click', (action) => {
  const events = [
    { atSec: 1.003, action },
    { atSec: 2, action: 'release' },
  ];
  const output = renderWet({ input, params: { mode: 'smear' }, events });
  expect(measureClickDb(output, 0.5, 2.9)).toBeLessThan(MAX_CLICK_DB);
});

test.each([0, 0.25, 0.5])(
  'a re-tap on the same note, %f turns out of phase, keeps the level',
  (phaseTurns) => {
    const replayed = concatSignals(generateTone(220, 1), generateTone(220.3, 1, { phaseTurns }));
    const output = renderWet({ input: replayed, events: createTaps(0.5, 1.5) });
    expect(getRange(measureEnvelopeDb(sliceStereoSeconds(output, 1, 2), 1 / 110))).toBeLessThan(
      0.1,
    );
  },
);

test('a re-tap on the same note keeps the level of its Shimmer', () => {
  const params = { mode: 'shimmer', regen: 0 };
  const output = renderWet({ input: generateTone(220, 6), params, events: createTaps(0.5, 5) });
  expect(getRange(measureEnvelopeDb(sliceStereoSeconds(output, 4, 6), 1 / 110))).toBeLessThan(0.1);
});

test('pressing and releasing the pad in Smear keeps the level of a steady tone', () => {
  const events = [...createTaps(1.2), { atSec: 2, action: 'release' }];
  const output = renderWet({ input, params: { mode: 'smear' }, events });
  expect(getRange(measureEnvelopeDb(sliceStereoSeconds(output, 1, 3), 1 / 110))).toBeLessThan(0.1);
});
