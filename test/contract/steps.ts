import type { ImportedSong } from '../../src/audio/AudioEngine';
import { assert, assertEqual } from './assertions';
import type { ContractSubject } from './ContractSubject';

const POLL_INTERVAL_SEC = 0.02;
const TIMEOUT_SEC = 30;
export const AUDIBLE_LEVEL = 0.01;

export async function waitUntil(subject: ContractSubject, condition: () => boolean): Promise<void> {
  for (let elapsedSec = 0; !condition(); elapsedSec += POLL_INTERVAL_SEC) {
    assert(elapsedSec < TIMEOUT_SEC, `${String(condition)} within ${TIMEOUT_SEC} s`);
    await subject.advanceTime(POLL_INTERVAL_SEC);
  }
}

export async function playSource(subject: ContractSubject): Promise<void> {
  subject.engine.play();
  await waitUntil(subject, () => subject.engine.getMeters().output > AUDIBLE_LEVEL);
}

export async function freezeDemo(subject: ContractSubject): Promise<void> {
  await playSource(subject);
  subject.engine.freeze();
  await waitUntil(subject, () => subject.engine.getHoldState().frozen);
}

export async function selectSong({ engine, songUri }: ContractSubject): Promise<ImportedSong> {
  const result = await engine.openSong(songUri);
  assert(result.status === 'ok', `the song to open, but got ${result.status}`);
  assertEqual(await engine.setSource('song', result.song.uri), 'ok');
  return result.song;
}
