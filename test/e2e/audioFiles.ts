import { readFile } from 'node:fs/promises';

import type { Download } from 'playwright-core';
import { WaveFile } from 'wavefile';

import { generateTone, SAMPLE_RATE } from '../signal';

/** A file in memory, in the form that Playwright's file chooser takes. */
export interface FilePayload {
  readonly name: string;
  readonly mimeType: string;
  readonly buffer: Buffer;
}

export function createFile(name: string, content: Uint8Array | string): FilePayload {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** Mono, 16 bits. */
export function createWavFile(
  name: string,
  samples: Float32Array,
  sampleRate = SAMPLE_RATE,
): FilePayload {
  const wav = new WaveFile();
  wav.fromScratch(
    1,
    sampleRate,
    '16',
    new Int16Array(samples.map((sample) => Math.round(sample * 0x7fff))),
  );
  return createFile(name, wav.toBuffer());
}

/** At 44.1 kHz, so that the app has to resample it. */
export function createToneFile(frequencyHz: number, durationSec: number): FilePayload {
  const sampleRate = 44100;
  const samples = generateTone(frequencyHz, durationSec, { sampleRate });
  return createWavFile(`${frequencyHz} Hz.wav`, samples, sampleRate);
}

export async function readDownload(download: Download): Promise<FilePayload> {
  return createFile(download.suggestedFilename(), await readFile(await download.path()));
}
