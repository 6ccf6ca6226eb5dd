import { assertEqual } from './assertions';
import { collectEvents } from './collectEvents';
import type { ContractCases } from './ContractSubject';
import { freezeDemo, playSource, waitUntil } from './steps';

export const INTERRUPTION_CASES: ContractCases = {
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
};
