import { BIN_COUNT, MAX_LAYER_COUNT } from '../../src/constants/engine';
import { DEFAULT_PARAMS } from '../../src/constants/parameters';
import { assert, assertEqual } from './assertions';
import { collectEvents } from './collectEvents';
import type { ContractCases } from './ContractSubject';
import { AUDIBLE_LEVEL, freezeDemo, playSource, waitUntil } from './steps';

export const HOLD_CASES: ContractCases = {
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
};
