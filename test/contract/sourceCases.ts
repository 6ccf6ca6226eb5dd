import { assert, assertEqual } from './assertions';
import type { ContractCases } from './ContractSubject';
import { freezeDemo, playSource, selectSong, waitUntil } from './steps';

export const SOURCE_CASES: ContractCases = {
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
    const peaks = await subject.engine.getWaveform(await selectSong(subject), 50);
    assertEqual(peaks.filter((peak) => peak > 0 && peak <= 1).length, 50);
  },

  async 'finds no damage in an intact song'(subject) {
    const song = await selectSong(subject);
    assertEqual(await subject.engine.checkSong(song), song);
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
};
