import { DEFAULT_PARAMS, type ParameterSet } from './parameters';

export interface Preset {
  readonly id: string;
  readonly name: string;
  readonly isFactory: boolean;
  readonly params: ParameterSet;
  readonly createdAt: string;
  readonly updatedAt: string;
}

const FACTORY_DATE = '2027-01-08T00:00:00.000Z';

function createFactoryPreset(name: string, overrides: Partial<ParameterSet>): Preset {
  return {
    id: `factory/${name.toLowerCase().replace(/ /g, '-')}`,
    name,
    isFactory: true,
    params: { ...DEFAULT_PARAMS, ...overrides },
    createdAt: FACTORY_DATE,
    updatedAt: FACTORY_DATE,
  };
}

export const DEFAULT_PRESET = createFactoryPreset('Default', {});

// prettier-ignore
export const FACTORY_PRESETS: readonly Preset[] = [
  createFactoryPreset('Infinite Cathedral', { blur: 0.015, warp: 0.1, motion: 0.35, lowCutHz: 45, highCutHz: 9000, reverb: 0.85, size: 0.88, damp: 0.45, spread: 0.6, width: 1.15, mix: 0.6 }),
  createFactoryPreset('Rising Aurora', { mode: 'shimmer', interval: 'fifth', regen: 0.82, sparkle: 0.2, motion: 0.5, lowCutHz: 90, highCutHz: 7000, reverb: 0.45, size: 0.55, damp: 0.25, spread: 0.7, mix: 0.6 }),
  createFactoryPreset('Supermassive', { mode: 'shimmer', pitchSemitones: -12, regen: 0.8, blur: 0.05, motion: 0.6, lowCutHz: 35, highCutHz: 6000, tiltDb: -1, reverb: 1, size: 1, damp: 0.4, spread: 1, width: 1.35, mix: 0.65 }),
  createFactoryPreset('Glass Bells', { mode: 'shimmer', interval: 'twoOct', regen: 0.35, sparkle: 0.5, warp: 0.35, motion: 0.6, lowCutHz: 110, highCutHz: 9000, tiltDb: 3, reverb: 0.35, size: 0.5, damp: 0.1, spread: 0.7 }),
  createFactoryPreset('Crystalline', { mode: 'shimmer', interval: 'octFifth', pitchSemitones: 12, regen: 0.6, sparkle: 0.35, warp: 0.3, motion: 0.3, lowCutHz: 220, highCutHz: 8000, tiltDb: 1, reverb: 0.3, size: 0.35, damp: 0, spread: 0.9 }),
  createFactoryPreset('Frozen Choir', { blur: 0.04, warp: 0.5, motion: 0.75, lowCutHz: 70, highCutHz: 4200, reverb: 0.55, size: 0.5, spread: 0.85, width: 1.2, fadeInSec: 0.35, fadeOutSec: 0.8 }),
  createFactoryPreset('Ghost Vox', { pitchSemitones: 12, blur: 0.16, warp: 0.3, motion: 0.9, lowCutHz: 200, highCutHz: 3600, reverb: 0.45, size: 0.6, spread: 0.5, fadeInSec: 0.8, fadeOutSec: 1.5 }),
  createFactoryPreset('Vapor Trails', { mode: 'smear', blur: 0.12, motion: 0.4, lowCutHz: 50, tiltDb: 1.5, reverb: 0.9, size: 0.75, damp: 0.2, spread: 0.8, width: 1.3, mix: 0.6 }),
  createFactoryPreset('Nebula', { blur: 0.55, warp: 0.3, motion: 0.9, lowCutHz: 120, tiltDb: 3, reverb: 0.7, size: 0.8, damp: 0.2, spread: 1, width: 1.3, mix: 0.6, fadeInSec: 1, fadeOutSec: 2 }),
  createFactoryPreset('Granular Dust', { mode: 'smear', pitchSemitones: 24, sparkle: 0.8, warp: 0.8, motion: 1, lowCutHz: 300, highCutHz: 7000, reverb: 0.3, size: 0.3, damp: 0.15, spread: 1, mix: 0.38 }),
  createFactoryPreset('Shimmer Wash', { mode: 'shimmer', regen: 0.85, blur: 0.06, motion: 0.3, lowCutHz: 100, highCutHz: 8000, reverb: 0.8, size: 0.72, damp: 0.2, spread: 0.8, mix: 0.6 }),
  createFactoryPreset('Dark Matter', { mode: 'shimmer', interval: 'fifth', pitchSemitones: -12, regen: 0.3, blur: 0.15, warp: -0.2, motion: 0.7, highCutHz: 1000, tiltDb: -3, reverb: 0.6, size: 0.8, damp: 0.9, spread: 0.5 }),
  createFactoryPreset('Sub Bloom', { pitchSemitones: -12, sparkle: 0.25, motion: 0.3, highCutHz: 1200, tiltDb: -4.5, reverb: 0.15, damp: 0.7, spread: 0.1, width: 0.8, fadeInSec: 1.5, fadeOutSec: 2 }),
  createFactoryPreset('Slow Tide', { blur: 0.09, warp: -0.15, motion: 1, lowCutHz: 40, highCutHz: 3000, reverb: 0.35, size: 0.65, damp: 0.55, spread: 0.6, fadeInSec: 3, fadeOutSec: 6 }),
  createFactoryPreset('Chord Builder', { layer: true, sparkle: 0.28, motion: 0.1, lowCutHz: 35, highCutHz: 6000, reverb: 0.15, size: 0.35, spread: 0.45 }),
  DEFAULT_PRESET,
];
