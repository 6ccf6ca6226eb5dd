import {
  renderEffect,
  type RenderEvent,
  type RenderOptions,
  type RenderResult,
} from '../../scripts/engine/renderEffect';
import type { StereoSignal } from '../../scripts/engine/StereoSignal';
import type { EffectParams } from '../../scripts/engine/WasmEffect';
import {
  computeSpectrum,
  concatSignals,
  generateChord,
  measureNote,
  SAMPLE_RATE,
  sliceSeconds,
  sliceStereoSeconds,
  type MagnitudeSpectrum,
} from '../signal';
import { PLAIN_WET_PARAMS } from './plainWetParams';

/** The level of the generators' default sine. */
export const TONE_LEVEL_DB = -20;
export const TONE_RMS_DB = -23.01;
/** A note under this level counts as absent. */
export const ABSENT_DB = -80;

const TAP_SEC = 0.5;
const HOLD_START_SEC = 1;

/** Renders the wet signal alone, without reverb, Motion or Spread unless `params` sets them. */
export function renderWet(options: RenderOptions): RenderResult {
  return renderEffect({ ...options, params: { ...PLAIN_WET_PARAMS, ...options.params } });
}

export function createTaps(...timesSec: number[]): RenderEvent[] {
  return timesSec.map((atSec) => ({ atSec, action: 'freeze' }));
}

export function createMidiEvent(atSec: number, ...bytes: [number, number, number]): RenderEvent {
  return { atSec, action: (effect) => effect.handleMidi(...bytes) };
}

/** Freezes `input` at 0.5 s and returns `durationSec` of the hold, from half a second later. */
export function renderHold(
  input: Float32Array | StereoSignal,
  params: EffectParams = {},
  durationSec = 2,
): StereoSignal {
  const lengthSec = HOLD_START_SEC + durationSec;
  const output = renderWet({ input, params, events: createTaps(TAP_SEC), lengthSec });
  return sliceStereoSeconds(output, HOLD_START_SEC, lengthSec);
}

/** One second of each chord in turn. */
export function generateProgression(...chordsHz: (readonly number[])[]): Float32Array {
  return concatSignals(...chordsHz.map((chordHz, seed) => generateChord(chordHz, 1, { seed })));
}

export function computeSpectrumBetween(
  output: StereoSignal,
  startSec: number,
  endSec: number,
  sampleRate = SAMPLE_RATE,
): MagnitudeSpectrum {
  return computeSpectrum(sliceSeconds(output.left, startSec, endSec, sampleRate), sampleRate);
}

/** The level of one note in the 200 ms around `atSec`. */
export function measureNoteDbAt(output: StereoSignal, frequencyHz: number, atSec: number): number {
  return measureNote(computeSpectrumBetween(output, atSec - 0.1, atSec + 0.1), frequencyHz).levelDb;
}
