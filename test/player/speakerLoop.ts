import { clamp } from '../../src/utils/clamp';
import {
  addSignal,
  concatSignals,
  dbToGain,
  generateNoise,
  mixSignals,
  SAMPLE_RATE,
  scaleSignal,
} from '../signal';
import type { OfflinePlayer } from './OfflinePlayer';

export interface SpeakerPath {
  readonly gainDb: number;
  readonly delaySec: number;
}

const STEP_SEC = 0.008;
const STEP_FRAME_COUNT = STEP_SEC * SAMPLE_RATE;
/** The direct sound and three reflections, which make the loop gain depend on the frequency. */
const ROOM_TAPS = [
  { delayFrames: 0, gain: 0.8 },
  { delayFrames: 173, gain: 0.3 },
  { delayFrames: 541, gain: -0.25 },
  { delayFrames: 1327, gain: 0.15 },
];

/** Plays `performance` into a clipping microphone that also hears the output. Returns the output. */
export function renderSpeakerLoop(
  player: OfflinePlayer,
  performance: Float32Array,
  path: SpeakerPath,
) {
  const durationSec = performance.length / SAMPLE_RATE;
  const room = mixSignals(performance, generateNoise(durationSec + 1, { amplitude: 0.001 }));
  const pathFrames = Math.round(path.delaySec * SAMPLE_RATE);
  const outputs = [];
  for (let start = 0; start < performance.length; start += STEP_FRAME_COUNT) {
    const input = room
      .subarray(start, start + STEP_FRAME_COUNT)
      .map((sample) => clamp(sample, -1, 1));
    const { left } = player.render(STEP_SEC, [input]);
    for (const { delayFrames, gain } of ROOM_TAPS) {
      addSignal(
        room,
        scaleSignal(left, gain * dbToGain(path.gainDb)),
        start + pathFrames + delayFrames,
      );
    }
    outputs.push(left);
  }
  return concatSignals(...outputs);
}
