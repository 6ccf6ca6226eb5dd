import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import type { ExportJob } from '../../src/audio/AudioEngine';
import { DEFAULT_PARAMS } from '../../src/constants/parameters';
import { DEMO_EXPORT_JOB } from '../contract/demoExportJob';
import { decodeWithFfmpeg } from '../ffmpeg';
import { measurePitchHz, measureRmsDb } from '../signal';
import { createSineExpression, synthesizeFile } from './audioFiles';
import { buildBridge, type BridgeBuild } from './buildBridge';
import { VirtualPhone } from './VirtualPhone';

const BUILD_TIMEOUT_MS = 1_200_000;
const TEST_TIMEOUT_MS = 60_000;
const CONDITION_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

export const DRY_PARAMS = { ...DEFAULT_PARAMS, mix: 0 };
/** A hold that neither moves nor rings on after Clear. */
export const STEADY_PARAMS = { ...DEFAULT_PARAMS, motion: 0, reverb: 0, spread: 0 };

/** The running test's phone. */
export let phone: VirtualPhone;
let build: BridgeBuild;

/** Gives each test of the enclosing block a newly installed app. */
export function setUpPhone(os?: 'ios' | 'android') {
  jest.setTimeout(TEST_TIMEOUT_MS);
  beforeAll(() => {
    build ??= buildBridge();
  }, BUILD_TIMEOUT_MS);

  beforeEach(async () => {
    phone = new VirtualPhone(build, os);
    await phone.launch();
  });

  afterEach(async () => {
    await phone.dispose();
    expect(phone.system.loggedMessages).toEqual([]);
  });
}

export async function waitUntil(condition: () => unknown) {
  const deadline = Date.now() + CONDITION_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${condition}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

export function waitUntilOutputCloses() {
  return waitUntil(() => !phone.system.audio.isActive);
}

export function getScratchPath(fileName: string) {
  return join(phone.scratchDirectory, fileName);
}

export function createToneFile(fileName: string, frequencyHz = 440, durationSec = 3) {
  return synthesizeFile(getScratchPath(fileName), createSineExpression(frequencyHz), durationSec);
}

export async function playMicrophone(...frequenciesHz: number[]) {
  await phone.app.host.setInputFrequencies(frequenciesHz);
  await phone.engine.setParams(STEADY_PARAMS);
  await phone.engine.setSource('mic');
  await phone.engine.play();
  await phone.captureOutput(0.4);
}

export async function freezeSource({ engine } = phone) {
  await engine.freeze();
  await waitUntil(async () => (await engine.getHoldState()).frozen);
}

export async function holdTone(frequencyHz: number) {
  await playMicrophone(frequencyHz);
  await freezeSource();
}

/** Lets fades end, then measures the speaker. */
export async function measureOutput() {
  await phone.captureOutput(0.3);
  const { left } = await phone.captureOutput(0.4);
  return { pitchHz: measurePitchHz(left), levelDb: measureRmsDb(left) };
}

export async function expectAudibleTone(frequencyHz: number) {
  const { pitchHz, levelDb } = await measureOutput();
  expect(levelDb).toBeGreaterThan(-30);
  expect(pitchHz).toBeCloseTo(frequencyHz, 0);
}

export function createExportJob(overrides: Partial<ExportJob> = {}): ExportJob {
  return { ...DEMO_EXPORT_JOB, lengthSec: 2, tailSec: 0, ...overrides };
}

/** With DRY_PARAMS, the loaded song as the engine decodes it. */
export async function exportDrySong(lengthSec: number) {
  const job = await phone.engine.exportOffline(createExportJob({ source: 'song', lengthSec }));
  expect(job).toMatchObject({ state: 'done' });
  return decodeWithFfmpeg(fileURLToPath(job.outputUri!));
}
