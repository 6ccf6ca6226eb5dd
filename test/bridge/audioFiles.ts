/** Creates and measures test files with the ffmpeg and ffprobe programs. */

import { execFileSync } from 'node:child_process';

import { SAMPLE_RATE } from '../signal';

export function runTool(command: string, args: readonly string[]): Buffer {
  return execFileSync(command, ['-v', 'fatal', ...args], { maxBuffer: Infinity });
}

export function deinterleaveStereo(bytes: Buffer) {
  const samples = new Float32Array(new Uint8Array(bytes).buffer);
  return {
    left: samples.filter((_, index) => index % 2 === 0),
    right: samples.filter((_, index) => index % 2 === 1),
  };
}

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

export function decodeFile(path: string) {
  const outputArgs = ['-vn', '-ac', '2', '-ar', String(SAMPLE_RATE), '-f', 'f32le', '-'];
  return deinterleaveStereo(runTool('ffmpeg', ['-i', path, ...outputArgs]));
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
