import {
  findFinalTones,
  generateToneSequence,
  measureFinalErrorCents,
  measureFinalLevelDb,
  measureLevelDb,
  SILENCE_DB,
  TONE_DB,
  WET_ONLY,
} from '../../../test/plugin/holdSignals';
import { sendMidi, setValues, tapTrigger } from '../../../test/plugin/pluginEvents';
import { setUpPluginHost } from '../../../test/plugin/setUpPluginHost';
import {
  concatSignals,
  generatePluck,
  generateSilence,
  midiNoteToHz,
  sliceStereoSeconds,
} from '../../../test/signal';

const FREEZE_FIRST_TONE = tapTrigger(0.5, 'freeze');
const NOTE_ON = 0x90;
const NOTE_OFF = 0x80;
const SUSTAIN_DOWN = [0xb0, 64, 127];
const SUSTAIN_UP = [0xb0, 64, 0];

function setUpRenderer(format) {
  const createPlugin = setUpPluginHost(format);
  return async (input, ...events) =>
    (await createPlugin()).render(input, { events: [WET_ONLY, ...events] });
}

describe('clap', () => {
  const render = setUpRenderer('clap');

  test('Fade In raises the hold over its time', async () => {
    const input = generateToneSequence([440], 3);
    const output = await render(input, setValues(0, { fadeInSec: 2 }), FREEZE_FIRST_TONE);
    expect(measureLevelDb(output, 0.7, 0.9)).toBeLessThan(TONE_DB - 10);
    expect(measureLevelDb(output, 1.4, 1.6)).toBeLessThan(TONE_DB - 2);
    expect(measureLevelDb(output, 2.7, 2.9)).toBeCloseTo(TONE_DB, 0);
  });

  test.each([0.2, 3])('Clear fades the hold out over a Fade Out of %f s', async (fadeOutSec) => {
    const output = await render(
      generateToneSequence([440], 5),
      setValues(0, { fadeOutSec }),
      FREEZE_FIRST_TONE,
      tapTrigger(2, 'clear'),
    );
    const halfwaySec = 2 + fadeOutSec / 2;
    expect(measureLevelDb(output, halfwaySec, halfwaySec + 0.05)).toBeGreaterThan(TONE_DB - 15);
    expect(measureLevelDb(output, 2.15 + fadeOutSec, 6)).toBeLessThan(SILENCE_DB);
  });

  test.each([-24, -7, 12, 24])('Pitch %i moves the hold within 2 cents', async (pitchSemitones) => {
    const input = generateToneSequence([440], 2);
    const output = await render(input, FREEZE_FIRST_TONE, setValues(1, { pitchSemitones }));
    expect(measureFinalErrorCents(output, 440 * 2 ** (pitchSemitones / 12))).toBeLessThan(2);
  });

  test('Auto Freeze captures each new note', async () => {
    const notesHz = [220, 293.66, 349.23];
    const plucks = notesHz.map((frequencyHz) => generatePluck(frequencyHz, 1));
    const input = concatSignals(generateSilence(1), ...plucks);
    const output = await render(input, setValues(0, { autoFreeze: true }));
    const heldNotes = notesHz.map((_frequencyHz, index) =>
      findFinalTones(sliceStereoSeconds(output, 0, index + 2), notesHz),
    );
    expect(heldNotes).toEqual([[220], [293.66], [349.23]]);
  });

  test.each(['freeze', 'clear'] as const)('Undo reverts a %s', async (id) => {
    const input = generateToneSequence([440, 660], 2);
    const events = [FREEZE_FIRST_TONE, tapTrigger(1.5, id), tapTrigger(2.5, 'undo')];
    expect(findFinalTones(await render(input, ...events), [440, 660])).toEqual([440]);
  });

  test('Momentary sounds only while Freeze is on', async () => {
    const input = generateToneSequence([440], 3);
    const events = [setValues(0, { momentary: true }), tapTrigger(0.5, 'freeze', 2)];
    const output = await render(input, ...events);
    expect(measureLevelDb(output, 2, 2.4)).toBeCloseTo(TONE_DB, 0);
    expect(measureFinalLevelDb(output)).toBeLessThan(SILENCE_DB);
  });
});

describe.each(['clap', 'lv2'] as const)('%s MIDI', (format) => {
  const render = setUpRenderer(format);

  function playHold(...events) {
    return render(generateToneSequence([midiNoteToHz(60)], 3), FREEZE_FIRST_TONE, ...events);
  }

  test('the sustain pedal freezes as it goes down', async () => {
    const input = generateToneSequence([440, 660], 1);
    const output = await render(input, sendMidi(0.5, SUSTAIN_DOWN), sendMidi(1.5, SUSTAIN_UP));
    expect(findFinalTones(output, [440, 660])).toEqual([440]);
  });

  test('six notes play the hold together, with C4 at the captured pitch', async () => {
    const notes = [48, 55, 60, 64, 71, 74];
    const output = await playHold(...notes.map((note) => sendMidi(2, [NOTE_ON, note, 100])));
    expect(findFinalTones(output, notes.map(midiNoteToHz))).toEqual(notes.map(midiNoteToHz));
  });

  test('a lower velocity plays more quietly', async () => {
    const loud = await playHold(sendMidi(2, [NOTE_ON, 67, 127]));
    const quiet = await playHold(sendMidi(2, [NOTE_ON, 67, 40]));
    expect(measureFinalLevelDb(quiet)).toBeLessThan(measureFinalLevelDb(loud) - 2);
  });

  test('a note-off during Bypass ends the note', async () => {
    const output = await playHold(
      sendMidi(1, [NOTE_ON, 67, 100]),
      setValues(1.5, { bypass: true }),
      sendMidi(2, [NOTE_OFF, 67, 0]),
      setValues(2.5, { bypass: false }),
    );
    expect(findFinalTones(output, [midiNoteToHz(67)])).toEqual([]);
  });

  test('a note ends at its note-off', async () => {
    const output = await playHold(sendMidi(1, [NOTE_ON, 67, 100]), sendMidi(2, [NOTE_OFF, 67, 0]));
    expect(findFinalTones(output, [midiNoteToHz(67)])).toEqual([]);
  });
});
