/**
 * What every `AudioEngine` must do. The cases use no test framework, timer or Node API, so they run
 * under Jest, inside a browser and on JavaScriptCore. Each takes a new subject and throws to fail.
 */

import {
  WRITE_FAILED,
  type AudioEngine,
  type ExportJob,
  type ImportedSong,
} from '../src/audio/AudioEngine';
import type { Subscribe } from '../src/audio/EffectEngine';
import { BIN_COUNT, MAX_LAYER_COUNT } from '../src/constants/engine';
import { DEFAULT_PARAMS } from '../src/constants/parameters';

export interface ContractSubject {
  readonly engine: AudioEngine;
  /** For `openSong`: a steady tone of 5 to 10 s, a text file named .wav, and a file that is gone. */
  readonly songUri: string;
  readonly notAudioUri: string;
  readonly missingUri: string;
  /** Resolves after about `durationSec` of audio time, or of real time while audio is suspended. */
  advanceTime(durationSec: number): Promise<void> | void;
  /** As a phone call would. */
  interrupt(): Promise<void> | void;
  denyMicrophone(): Promise<void> | void;
  /** Makes every later write of an export fail. */
  fillDisk(): Promise<void> | void;
}

export type ContractCase = (subject: ContractSubject) => Promise<void>;

export const DEMO_EXPORT_JOB: ExportJob = {
  id: 'job-1',
  source: 'demo',
  content: 'currentHold',
  format: 'wav24',
  title: 'Demo',
  lengthSec: 10,
  tailSec: 1,
  progress: 0,
  state: 'idle',
  outputUri: null,
  error: null,
};

const POLL_INTERVAL_SEC = 0.02;
const TIMEOUT_SEC = 30;
const AUDIBLE_LEVEL = 0.01;

/** The returned array grows with each event. */
export function collectEvents<Event>(subscribe: Subscribe<Event>): Event[] {
  const events: Event[] = [];
  subscribe((event) => events.push(event));
  return events;
}

function assert(condition: boolean, description: string): asserts condition {
  if (!condition) throw new Error(`Expected ${description}`);
}

function assertEqual(actual: unknown, expected: unknown): void {
  const [actualJson, expectedJson] = [JSON.stringify(actual), JSON.stringify(expected)];
  assert(actualJson === expectedJson, `${expectedJson}, but got ${actualJson}`);
}

async function waitUntil(subject: ContractSubject, condition: () => boolean): Promise<void> {
  for (let elapsedSec = 0; !condition(); elapsedSec += POLL_INTERVAL_SEC) {
    assert(elapsedSec < TIMEOUT_SEC, `${String(condition)} within ${TIMEOUT_SEC} s`);
    await subject.advanceTime(POLL_INTERVAL_SEC);
  }
}

async function playSource(subject: ContractSubject): Promise<void> {
  subject.engine.play();
  await waitUntil(subject, () => subject.engine.getMeters().output > AUDIBLE_LEVEL);
}

async function freezeDemo(subject: ContractSubject): Promise<void> {
  await playSource(subject);
  subject.engine.freeze();
  await waitUntil(subject, () => subject.engine.getHoldState().frozen);
}

async function selectSong({ engine, songUri }: ContractSubject): Promise<ImportedSong> {
  const result = await engine.openSong(songUri);
  assert(result.status === 'ok', `the song to open, but got ${result.status}`);
  assertEqual(await engine.setSource('song', result.song.uri), 'ok');
  return result.song;
}

async function recordDemo(subject: ContractSubject): Promise<void> {
  await subject.engine.startRecording();
  await freezeDemo(subject);
}

export const AUDIO_ENGINE_CONTRACT: Readonly<Record<string, ContractCase>> = {
  async 'starts stopped on Demo with nothing held'({ engine }) {
    const { source, playing } = engine.getPlaybackState();
    assertEqual([source, playing, engine.getHoldState().frozen], ['demo', false, false]);
  },

  async 'holds the sound after Stop'(subject) {
    const { engine } = subject;
    await freezeDemo(subject);
    engine.stop();
    await waitUntil(subject, () => engine.getMeters().input === 0);
    assert(engine.getMeters().output > AUDIBLE_LEVEL, 'an audible output');
  },

  async 'reports the held spectrum'(subject) {
    const { engine } = subject;
    await freezeDemo(subject);
    await waitUntil(subject, () => engine.getSpectrum().held.some((magnitude) => magnitude > 0));
    assertEqual(engine.getSpectrum().held.length, BIN_COUNT);
  },

  async 'reports a tap on silence and holds nothing'(subject) {
    const { engine } = subject;
    const silentCaptures = collectEvents(engine.onSilentCapture);
    await playSource(subject);
    engine.stop();
    await waitUntil(subject, () => engine.getMeters().input === 0);
    engine.freeze();
    await waitUntil(subject, () => silentCaptures.length === 1);
    assertEqual(engine.getHoldState().frozen, false);
  },

  async 'stacks eight layers and no more'(subject) {
    const { engine } = subject;
    engine.setParams({ ...DEFAULT_PARAMS, layer: true });
    await playSource(subject);
    for (let layerCount = 1; layerCount <= MAX_LAYER_COUNT; layerCount++) {
      engine.freeze();
      await waitUntil(subject, () => engine.getHoldState().layerCount === layerCount);
    }
    engine.freeze();
    await subject.advanceTime(0.2);
    assertEqual(engine.getHoldState().layerCount, MAX_LAYER_COUNT);
  },

  async 'undoes a Clear'(subject) {
    const { engine } = subject;
    await freezeDemo(subject);
    engine.clear();
    await waitUntil(subject, () => !engine.getHoldState().frozen);
    engine.undo();
    await waitUntil(subject, () => engine.getHoldState().frozen);
  },

  async 'freezes from the sustain pedal'(subject) {
    await playSource(subject);
    subject.engine.sendMidi(0xb0, 64, 127);
    await waitUntil(subject, () => subject.engine.getHoldState().frozen);
  },

  async 'keeps the hold and goes on playing when the source changes'(subject) {
    const { engine } = subject;
    await freezeDemo(subject);
    await selectSong(subject);
    await waitUntil(subject, () => engine.getSongPositionSec() > 0.1);
    assertEqual(engine.getHoldState().frozen, true);
  },

  async 'falls back to Demo when the microphone is denied'(subject) {
    await selectSong(subject);
    await subject.denyMicrophone();
    assertEqual(await subject.engine.setSource('mic'), 'denied');
    assertEqual(subject.engine.getPlaybackState().source, 'demo');
  },

  async 'falls back to Demo when a song is missing'(subject) {
    await selectSong(subject);
    assertEqual(await subject.engine.setSource('song', subject.missingUri), 'missing');
    assertEqual(subject.engine.getPlaybackState().source, 'demo');
  },

  async 'refuses a file that is not audio'({ engine, notAudioUri }) {
    assertEqual((await engine.openSong(notAudioUri)).status, 'unreadable');
  },

  async 'measures the waveform of a song'(subject) {
    const { uri } = await selectSong(subject);
    const peaks = await subject.engine.getWaveform(uri, 50);
    assertEqual(peaks.filter((peak) => peak > 0 && peak <= 1).length, 50);
  },

  async 'stops and rewinds at the end of a song with Loop off'(subject) {
    const { engine } = subject;
    const { durationSec } = await selectSong(subject);
    engine.setLoop(false);
    engine.seek(durationSec - 0.3);
    engine.play();
    await waitUntil(subject, () => !engine.getPlaybackState().playing);
    assertEqual(engine.getSongPositionSec(), 0);
  },

  async 'plays on from the start of a song with Loop on'(subject) {
    const { engine } = subject;
    const { durationSec } = await selectSong(subject);
    engine.setLoop(true);
    engine.seek(durationSec - 0.3);
    engine.play();
    await waitUntil(subject, () => engine.getSongPositionSec() < durationSec / 2);
    assertEqual(engine.getPlaybackState().playing, true);
  },

  async 'marks a tap at its position in the song'(subject) {
    const { engine } = subject;
    await selectSong(subject);
    engine.seek(1);
    await playSource(subject);
    engine.freeze();
    await waitUntil(subject, () => engine.getMarkers().length === 1);
    const [{ action, timeSec }] = engine.getMarkers();
    assertEqual(action, 'freeze');
    assert(
      timeSec >= 1 && timeSec <= engine.getSongPositionSec(),
      `a marker after 1 s: ${timeSec}`,
    );
  },

  async 'pauses for an interruption'(subject) {
    const reasons = collectEvents(subject.engine.onInterrupted);
    await playSource(subject);
    await subject.interrupt();
    await waitUntil(subject, () => reasons.length > 0);
    const { playing, interrupted } = subject.engine.getPlaybackState();
    assertEqual([playing, interrupted], [false, true]);
  },

  async 'brings the hold back on Play after an interruption'(subject) {
    const { engine } = subject;
    await freezeDemo(subject);
    await subject.interrupt();
    await waitUntil(subject, () => engine.getMeters().output === 0);
    await playSource(subject);
    assertEqual(
      [engine.getPlaybackState().interrupted, engine.getHoldState().frozen],
      [false, true],
    );
  },

  async 'exports a file with rising progress'({ engine }) {
    const updates = collectEvents(engine.onProgress);
    const job = await engine.exportOffline(DEMO_EXPORT_JOB);
    assertEqual(
      [job.state, job.progress, job.error, typeof job.outputUri],
      ['done', 1, null, 'string'],
    );
    const steps = updates.map(({ progress }) => progress);
    assert(steps.length > 1, 'several progress events');
    assertEqual(
      steps,
      [...steps].sort((first, second) => first - second),
    );
  },

  async 'cancels an export'({ engine }) {
    const exporting = engine.exportOffline({ ...DEMO_EXPORT_JOB, lengthSec: 600 });
    engine.cancelExport();
    const { state, outputUri } = await exporting;
    assertEqual([state, outputUri], ['cancelled', null]);
  },

  async 'fails an export on a full disk'(subject) {
    await subject.fillDisk();
    const { state, error, outputUri } = await subject.engine.exportOffline(DEMO_EXPORT_JOB);
    assertEqual([state, error, outputUri], ['failed', WRITE_FAILED, null]);
  },

  async 'lists a recording until it is deleted'(subject) {
    const { engine } = subject;
    await recordDemo(subject);
    const recording = await engine.stopRecording();
    assert(recording !== null && recording.durationSec > 0, 'a recording with a duration');
    assertEqual(
      (await engine.listRecordings()).map(({ uri }) => uri),
      [recording.uri],
    );
    await engine.deleteRecording(recording.uri);
    assertEqual(await engine.listRecordings(), []);
  },

  async 'names a recording when it starts'(subject) {
    const name = await subject.engine.startRecording();
    await freezeDemo(subject);
    assertEqual((await subject.engine.stopRecording())?.name, name);
  },

  async 'keeps a recording that an interruption ends'(subject) {
    const { engine } = subject;
    await recordDemo(subject);
    await subject.interrupt();
    await waitUntil(subject, () => !engine.getPlaybackState().recording);
    assertEqual((await engine.listRecordings()).length, 1);
  },

  async 'has no recording to stop before one starts'({ engine }) {
    assertEqual(await engine.stopRecording(), null);
  },
};
