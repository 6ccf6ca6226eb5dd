import { execFileSync } from 'node:child_process';
import type { StereoSignal } from '../scripts/engine/StereoSignal';
import { convertBytesToSamples, deinterleaveStereo, SAMPLE_RATE } from './signal';

export function runTool(command: 'ffmpeg' | 'ffprobe', args: readonly string[]): Buffer {
  return execFileSync(command, ['-v', 'error', ...args], { maxBuffer: Infinity, stdio: 'pipe' });
}

/** Converts any audio file to stereo at SAMPLE_RATE. */
export function decodeWithFfmpeg(path: string): StereoSignal {
  const outputArgs = ['-vn', '-ac', '2', '-ar', String(SAMPLE_RATE), '-f', 'f32le', '-'];
  return deinterleaveStereo(convertBytesToSamples(runTool('ffmpeg', ['-i', path, ...outputArgs])));
}
