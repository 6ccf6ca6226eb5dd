/** Creates and measures test files with the ffmpeg and ffprobe programs. */

import { runTool } from '../ffmpeg';
import { SAMPLE_RATE } from '../signal';

/** `expression` is an aevalsrc formula of the time `t`, with `|` between channels. */
export function synthesizeFile(
  path: string,
  expression: string,
  durationSec: number,
  outputArgs: readonly string[] = [],
): string {
  const source = `aevalsrc='${expression}':s=${SAMPLE_RATE}:d=${durationSec}`;
  runTool('ffmpeg', ['-f', 'lavfi', '-i', source, ...outputArgs, `file:${path}`]);
  return path;
}

export function createSineExpression(frequencyHz: number): string {
  return `0.25*sin(2*PI*${frequencyHz}*t)`;
}

export function probeFile(path: string) {
  const json = runTool('ffprobe', ['-select_streams', 'a', '-show_streams', '-of', 'json', path]);
  const [stream] = JSON.parse(json.toString()).streams;
  return {
    codec: stream.codec_name,
    sampleRate: Number(stream.sample_rate),
    channels: stream.channels,
    durationSec: Number(stream.duration),
    bitRate: Number(stream.bit_rate),
  };
}
