import { assert, assertEqual } from './assertions';
import type { ContractCases, ContractSubject } from './ContractSubject';
import { freezeDemo, waitUntil } from './steps';

async function recordDemo(subject: ContractSubject): Promise<void> {
  await subject.engine.startRecording();
  await freezeDemo(subject);
}

export const RECORDING_CASES: ContractCases = {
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
