export { DEFAULT_SAMPLE_RATE as SAMPLE_RATE } from '../../scripts/engine/WasmEffect';

export function gainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

export function powerToDb(power: number): number {
  return 10 * Math.log10(power);
}

export function dbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** MIDI note 60 is C4. */
export function midiNoteToHz(note: number): number {
  return 440 * 2 ** ((note - 69) / 12);
}

export function getIntervalCents(frequencyHz: number, referenceHz: number): number {
  return 1200 * Math.log2(frequencyHz / referenceHz);
}
