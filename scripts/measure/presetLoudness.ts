import { spawnSync } from 'node:child_process';
import { FACTORY_PRESETS, type Preset } from '../../src/constants/factoryPresets';
import {
  getMean,
  getRange,
  interleaveChannels,
  SAMPLE_RATE,
  sliceStereoSeconds,
} from '../../test/signal';
import { renderEffect } from '../engine/renderEffect';
import type { StereoSignal } from '../engine/StereoSignal';
import type { Figures } from './holdFigures';
import type { Recording } from './recordings';

const TAP_COUNT = 3;

/** Integrated loudness by ITU-R BS.1770, from FFmpeg's meter. */
function measureLufs({ left, right }: StereoSignal): number {
  const input = interleaveChannels([left, right]);
  const args = `-f f32le -ar ${SAMPLE_RATE} -ac 2 -i - -af ebur128 -f null -`.split(' ');
  const { stderr } = spawnSync('ffmpeg', args, { input, encoding: 'utf8' });
  return Number(/Integrated loudness:\s+I:\s+(\S+)/.exec(stderr)?.[1]);
}

/** The source stops just after the tap, and the drone is measured once it has built up. */
function measureDroneLufs({ params }: Preset, signal: StereoSignal, timeSec: number): number {
  const input = sliceStereoSeconds(signal, timeSec - 0.5, timeSec + 0.1);
  const events = [{ atSec: 0.5, action: 'freeze' }] as const;
  return measureLufs(
    sliceStereoSeconds(renderEffect({ input, params, events, lengthSec: 16 }), 6, 16),
  );
}

export function measurePresetLoudness({ signal, sustainedTimesSec }: Recording): Figures {
  const step = Math.ceil(sustainedTimesSec.length / TAP_COUNT);
  const timesSec = sustainedTimesSec.filter((_, index) => index % step === 0);
  const figures = Object.fromEntries(
    FACTORY_PRESETS.map((preset) => [
      preset.name,
      getMean(timesSec.map((timeSec) => measureDroneLufs(preset, signal, timeSec))),
    ]),
  );
  return { ...figures, 'Range, LU': getRange(Object.values(figures)) };
}
