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
  createFactoryPreset('Infinite Cathedral', { motion: 0.35, lowCutHz: 60, highCutHz: 9000, reverb: 0.8, size: 0.88, damp: 0.45, spread: 0.6, width: 1.2, mix: 0.6 }),
  createFactoryPreset('Rising Aurora', { mode: 'shimmer', interval: 'fifth', regen: 0.8, motion: 0.5, lowCutHz: 120, reverb: 0.55, size: 0.7, spread: 0.7, mix: 0.6 }),
  createFactoryPreset('Supermassive', { mode: 'shimmer', regen: 0.4, blur: 0.06, warp: -0.3, motion: 0.6, tiltDb: -2, reverb: 1, size: 1, spread: 1, width: 1.4, mix: 0.65 }),
  createFactoryPreset('Glass Bells', { mode: 'shimmer', interval: 'twoOct', regen: 0.3, sparkle: 0.6, lowCutHz: 250, tiltDb: 3, reverb: 0.4, size: 0.55, damp: 0.1 }),
  createFactoryPreset('Crystalline', { mode: 'shimmer', interval: 'octFifth', regen: 0.7, sparkle: 0.35, warp: 0.4, lowCutHz: 200, tiltDb: 4, reverb: 0.3, damp: 0 }),
  createFactoryPreset('Frozen Choir', { blur: 0.02, warp: 0.25, motion: 0.7, lowCutHz: 140, highCutHz: 5000, reverb: 0.55, size: 0.55, spread: 0.8 }),
  createFactoryPreset('Ghost Vox', { blur: 0.15, warp: 0.6, motion: 0.8, lowCutHz: 260, highCutHz: 6000, reverb: 0.5, size: 0.6 }),
  createFactoryPreset('Vapor Trails', { mode: 'smear', blur: 0.6, lowCutHz: 150, tiltDb: 2, reverb: 0.7, size: 0.7, spread: 0.8, mix: 0.6 }),
  createFactoryPreset('Nebula', { blur: 0.5, motion: 0.9, reverb: 0.7, size: 0.8, spread: 1, width: 1.4, mix: 0.6 }),
  createFactoryPreset('Granular Dust', { mode: 'smear', sparkle: 0.7, warp: 0.7, motion: 1, lowCutHz: 250, tiltDb: 5, reverb: 0.2, size: 0.25, spread: 1 }),
  createFactoryPreset('Shimmer Wash', { mode: 'shimmer', regen: 0.85, blur: 0.04, lowCutHz: 100, reverb: 0.8, size: 0.75, damp: 0.15, spread: 0.8, mix: 0.6 }),
  createFactoryPreset('Dark Matter', { pitchSemitones: -24, blur: 0.03, motion: 0.6, highCutHz: 1500, tiltDb: -2, reverb: 0.6, size: 0.8, damp: 0.85 }),
  createFactoryPreset('Sub Bloom', { pitchSemitones: -12, sparkle: 0.25, highCutHz: 1200, tiltDb: -3, reverb: 0.2, spread: 0.1, width: 0.6, fadeInSec: 1.5, fadeOutSec: 2 }),
  createFactoryPreset('Slow Tide', { blur: 0.08, motion: 1, highCutHz: 4000, reverb: 0.45, size: 0.65, spread: 0.6, fadeInSec: 3, fadeOutSec: 6 }),
  createFactoryPreset('Chord Builder', { layer: true, sparkle: 0.15, motion: 0.1, lowCutHz: 70, reverb: 0.15, size: 0.35, spread: 0.45 }),
  DEFAULT_PRESET,
];
