import {
  freezeSound,
  getButton,
  importSong,
  playSource,
  pressButton,
  pressControl,
  waitForText,
} from '../../../test/e2e/appActions';
import { createToneFile, createWavFile } from '../../../test/e2e/audioFiles';
import { recordOutput } from '../../../test/e2e/outputTap';
import {
  createTouchScreen,
  getKnob,
  waitForKnobText,
  waitForLayerCount,
} from '../../../test/e2e/panelActions';
import { setUpApp } from '../../../test/e2e/setUpApp';
import { expectPitch } from '../../../test/e2e/soundAssertions';
import { PHONE } from '../../../test/e2e/windows';
import {
  computeSpectrum,
  concatSignals,
  generateChord,
  measureNote,
  midiNoteToHz,
} from '../../../test/signal';

const AUDIBLE_NOTE_DB = -35;

const { openApp } = setUpApp();

async function measureOutputNotes(page, frequenciesHz: number[], durationSec: number) {
  const { left, sampleRate } = await recordOutput(page, durationSec);
  const spectrum = computeSpectrum(left, sampleRate);
  return frequenciesHz.map((frequencyHz) => measureNote(spectrum, frequencyHz));
}

async function waitForChord(page, frequenciesHz: number[]) {
  let notes;
  do {
    notes = await measureOutputNotes(page, frequenciesHz, 0.3);
  } while (notes.some(({ levelDb }) => levelDb < AUDIBLE_NOTE_DB));
}

async function seekSong(page, fraction: number) {
  const waveform = page.getByRole('slider', { name: 'Song position' });
  const { width, height } = await waveform.boundingBox();
  await waveform.click({ position: { x: width * fraction, y: height / 2 } });
}

test('acceptance check 3: after three layered chords the badge shows 3 and all pitches sound', async () => {
  const chords = [
    [60, 64, 67],
    [62, 65, 69],
    [71, 74, 78],
  ].map((notes) => notes.map(midiNoteToHz));
  const samples = concatSignals(...chords.map((chord) => generateChord(chord, 30)));
  const page = await openApp();
  await importSong(page, createWavFile('chords.wav', samples));
  await page.getByRole('switch', { name: 'Layer' }).click();
  await playSource(page);
  for (const [index, chord] of chords.entries()) {
    await seekSong(page, (index + 0.05) / chords.length);
    await waitForChord(page, chord);
    await freezeSound(page);
    await waitForLayerCount(page, index + 1);
  }
  await pressButton(page, 'Stop');
  await page.getByTestId('live-spectrum').waitFor({ state: 'detached' });

  expect(await page.getByTestId('layer-badge').textContent()).toBe('3');
  for (const { levelDb, errorCents } of await measureOutputNotes(page, chords.flat(), 1)) {
    expect(levelDb).toBeGreaterThan(AUDIBLE_NOTE_DB);
    expect(Math.abs(errorCents)).toBeLessThan(5);
  }
});

test('acceptance check 4: a ninth tap leaves the badge at 8', async () => {
  const page = await openApp(PHONE);
  await pressControl(page.getByRole('switch', { name: 'Layer' }));
  await playSource(page);
  for (let layerCount = 1; layerCount <= 8; layerCount++) {
    await pressButton(page, 'Freeze');
    await waitForLayerCount(page, layerCount);
  }
  await pressButton(page, 'Freeze');
  await recordOutput(page, 0.5);
  expect(await page.getByTestId('layer-badge').textContent()).toBe('8');
});

test('a long press clears, and Undo brings the same drone back', async () => {
  const page = await openApp(PHONE);
  await importSong(page, createToneFile(440, 10));
  // Without reverb, whatever sounds after Undo is the hold and not a tail.
  await pressControl(page.getByRole('tab', { name: 'Space' }));
  await getKnob(page, 'Reverb').press('Home');
  await playSource(page);
  await freezeSound(page);
  await pressButton(page, 'Stop');

  const touchScreen = await createTouchScreen(page);
  const touch = await touchScreen.beginTouch(getButton(page, 'Freeze'));
  await waitForLayerCount(page, 0);
  await touch.release();
  await page.getByTestId('held-spectrum').waitFor({ state: 'detached' });

  await pressButton(page, 'Undo');
  await page.getByTestId('held-spectrum').waitFor();
  expectPitch((await recordOutput(page, 1)).left, 440);
});

test('a momentary hold lasts while a second finger transposes it', async () => {
  const page = await openApp(PHONE);
  await importSong(page, createToneFile(220, 10));
  await getKnob(page, 'Mix').press('End');
  await pressControl(page.getByRole('tab', { name: 'Play' }));
  await pressControl(page.getByRole('switch', { name: 'Momentary' }));
  await pressButton(page, 'Play');
  await page.getByTestId('live-spectrum').waitFor();
  await recordOutput(page, 0.4);

  const touchScreen = await createTouchScreen(page);
  const padTouch = await touchScreen.beginTouch(getButton(page, 'Freeze'));
  await waitForLayerCount(page, 1);
  const knobTouch = await touchScreen.beginTouch(getKnob(page, 'Pitch'));
  await knobTouch.dragUp(120);
  await waitForKnobText(page, 'Pitch', '+12 st');
  await knobTouch.release();
  await recordOutput(page, 0.5);
  expectPitch((await recordOutput(page, 1)).left, 440);

  await padTouch.release();
  await waitForLayerCount(page, 0);
});

test('the pad freezes in the middle of a knob drag, which goes on', async () => {
  const page = await openApp(PHONE);
  await playSource(page);
  const touchScreen = await createTouchScreen(page);
  const knobTouch = await touchScreen.beginTouch(getKnob(page, 'Motion'));
  await knobTouch.dragUp(80);
  const padTouch = await touchScreen.beginTouch(getButton(page, 'Freeze'));
  await padTouch.release();
  await waitForLayerCount(page, 1);
  await knobTouch.dragUp(240);
  await waitForKnobText(page, 'Motion', '100 %');
});

test('the mouse captures when its button goes down', async () => {
  const page = await openApp();
  await playSource(page);
  await getButton(page, 'Freeze').hover();
  await page.mouse.down();
  await waitForLayerCount(page, 1);
});

test('a tap before Play says that there is only silence', async () => {
  const page = await openApp();
  await Promise.all([waitForText(page, 'Only silence to freeze'), pressButton(page, 'Freeze')]);
});

test('Enter, Space and a screen reader each add one layer', async () => {
  const page = await openApp();
  await page.getByRole('switch', { name: 'Layer' }).press('Space');
  await playSource(page);
  const pad = getButton(page, 'Freeze');
  await pad.press('Enter');
  await waitForLayerCount(page, 1);
  await pad.press('Space');
  await waitForLayerCount(page, 2);
  await pad.evaluate((element: HTMLElement) => element.click());
  await recordOutput(page, 0.5);
  await waitForLayerCount(page, 3);
});

test('after a click on the pad, the space bar still stops the source', async () => {
  const page = await openApp();
  await playSource(page);
  await freezeSound(page);
  await page.keyboard.press('Space');
  await getButton(page, 'Play').waitFor();
});
