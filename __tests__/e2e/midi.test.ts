import type { Page } from 'playwright-core';

import {
  MIDI_CONTROL_CHANGE,
  MIDI_NOTE_OFF,
  MIDI_NOTE_ON,
  MIDI_SUSTAIN_CONTROLLER,
} from '../../src/constants/midi';
import { pressButton, waitForText } from '../../test/e2e/appActions';
import { getKnob, waitForKnobText } from '../../test/e2e/panelActions';
import { setUpApp } from '../../test/e2e/setUpApp';
import { expectPitch } from '../../test/e2e/soundAssertions';
import {
  loadToneWetOnly,
  recordSettledOutput,
  TONE_HZ,
  waitForToneHistory,
} from '../../test/e2e/toneSession';
import { reloadApp } from '../../test/e2e/windows';
import { computeSpectrum, measureNote, measureRmsDb } from '../../test/signal';

declare global {
  interface Window {
    midiPort?: { onmidimessage?: (event: { data: Uint8Array }) => void; close(): void };
  }
}

const C4 = 60;

const { openApp } = setUpApp();

/** An init script. `window.midiPort` exists once the app has asked for access. */
function installMidiPort() {
  navigator.requestMIDIAccess = async () => {
    window.midiPort = { close: () => undefined };
    return { inputs: new Map([['keyboard', window.midiPort]]) } as unknown as MIDIAccess;
  };
}

function openAppWithMidiPort() {
  return openApp({ prepareContext: (context) => context.addInitScript(installMidiPort) });
}

async function sendMidi(page: Page, ...bytes: number[]) {
  await page.evaluate(async (data) => {
    while (!window.midiPort?.onmidimessage) await new Promise(requestAnimationFrame);
    window.midiPort.onmidimessage({ data: Uint8Array.from(data) });
  }, bytes);
}

function toggleSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true }).click();
}

async function freezeToneWithPedal() {
  const page = await openAppWithMidiPort();
  await loadToneWetOnly(page);
  await toggleSwitch(page, 'MIDI');
  await pressButton(page, 'Play');
  await waitForToneHistory(page);
  await sendMidi(page, MIDI_CONTROL_CHANGE, MIDI_SUSTAIN_CONTROLLER, 127);
  await sendMidi(page, MIDI_CONTROL_CHANGE, MIDI_SUSTAIN_CONTROLLER, 0);
  await waitForText(page, /^Holding/);
  await pressButton(page, 'Stop');
  return page;
}

async function learnController(page: Page, knobName: string, controller: number) {
  await toggleSwitch(page, 'Learn');
  await getKnob(page, knobName).click();
  await sendMidi(page, MIDI_CONTROL_CHANGE, controller, 64);
}

test('access is requested only when MIDI is turned on', async () => {
  const page = await openAppWithMidiPort();
  const wasRequested = () => page.evaluate(() => window.midiPort !== undefined);
  expect(await wasRequested()).toBe(false);
  await toggleSwitch(page, 'MIDI');
  expect(await wasRequested()).toBe(true);
});

test("the browser's refusal leaves MIDI off", async () => {
  const page = await openApp();
  await toggleSwitch(page, 'MIDI');
  await waitForText(page, /MIDI access is off/);
  expect(await page.getByRole('switch', { name: 'MIDI' }).isChecked()).toBe(false);
});

test('the sustain pedal freezes', async () => {
  expectPitch(await recordSettledOutput(await freezeToneWithPedal()), TONE_HZ);
});

test('six notes play the hold in tune, with C4 at the captured pitch', async () => {
  const page = await freezeToneWithPedal();
  const intervals = [-12, -5, 0, 4, 7, 14];
  for (const semitones of intervals) await sendMidi(page, MIDI_NOTE_ON, C4 + semitones, 80);
  const spectrum = computeSpectrum(await recordSettledOutput(page));
  for (const semitones of intervals) {
    const { levelDb, errorCents } = measureNote(spectrum, TONE_HZ * 2 ** (semitones / 12));
    expect(levelDb).toBeGreaterThan(-45);
    expect(Math.abs(errorCents)).toBeLessThan(2);
  }
});

test('a low velocity plays more quietly', async () => {
  const page = await freezeToneWithPedal();
  await sendMidi(page, MIDI_NOTE_ON, C4, 127);
  const loudDb = measureRmsDb(await recordSettledOutput(page));
  await sendMidi(page, MIDI_NOTE_OFF, C4, 0);
  await sendMidi(page, MIDI_NOTE_ON, C4, 40);
  expect(measureRmsDb(await recordSettledOutput(page))).toBeLessThan(loudDb - 6);
});

test('a controller learned by Pitch transposes the hold', async () => {
  const page = await freezeToneWithPedal();
  await learnController(page, 'Pitch', 21);
  await sendMidi(page, MIDI_CONTROL_CHANGE, 21, 96);
  expectPitch(await recordSettledOutput(page), 2 * TONE_HZ, 2);
});

test('a learned controller still works after a restart', async () => {
  const page = await openAppWithMidiPort();
  await toggleSwitch(page, 'MIDI');
  await learnController(page, 'Blur', 21);
  await reloadApp(page);
  await sendMidi(page, MIDI_CONTROL_CHANGE, 21, 127);
  await waitForKnobText(page, 'Blur', '100 %');
  expect(await getKnob(page, 'Blur').getAttribute('aria-valuenow')).toBe('1');
});
