import type { EffectEngine } from '../../../src/audio/EffectEngine';
import { MIN_PRESS_MS } from '../../../src/audio/plugin/HostTrigger';
import { BIN_COUNT } from '../../../src/constants/engine';
import { delay } from '../../../src/utils/delay';
import {
  connectServices,
  encodeField,
  FakeSession,
  getTapEdits,
} from '../../../test/plugin/editor/FakeSession';

jest.useFakeTimers();

let session: FakeSession;
let engine: EffectEngine;

beforeEach(async () => {
  session = new FakeSession();
  // Two layers, and three silent taps from before the editor opened.
  session.initialStatus = [1, 0, 1, 2, 3];
  ({ engine } = await connectServices(session));
});

describe('triggers', () => {
  test('touch-down on the pad raises Freeze until the release', async () => {
    engine.pressFreeze('pad');
    await jest.runAllTimersAsync();
    expect(session.edits).toEqual(['freeze begin', 'freeze set 1']);

    engine.releaseFreeze();
    await jest.advanceTimersByTimeAsync(0);
    expect(session.edits).toEqual(getTapEdits('freeze'));
  });

  test('an instant click keeps Freeze on long enough for the host to sample it', async () => {
    engine.freeze();
    await jest.advanceTimersByTimeAsync(MIN_PRESS_MS - 1);
    expect(session.edits.at(-1)).toBe('freeze set 1');

    await jest.advanceTimersByTimeAsync(1);
    expect(session.edits).toEqual(getTapEdits('freeze'));
  });

  test('a busy host does not receive both edges of a click at once', async () => {
    session.availability = delay(1000);
    engine.freeze();
    await jest.advanceTimersByTimeAsync(1000 + MIN_PRESS_MS - 1);

    expect(session.edits.at(-1)).toBe('freeze set 1');
  });

  test('a double click is two taps', async () => {
    engine.freeze();
    engine.freeze();
    await jest.runAllTimersAsync();

    expect(session.edits).toEqual([...getTapEdits('freeze'), ...getTapEdits('freeze')]);
  });

  test('a press makes a rising edge when the host has left Freeze on', async () => {
    session.automate('freeze', 1);
    engine.pressFreeze('pad');
    await jest.runAllTimersAsync();

    expect(session.edits).toEqual(['freeze begin', 'freeze set 0', 'freeze set 1']);
  });

  test('a release without a press writes nothing', async () => {
    engine.releaseFreeze();
    await jest.runAllTimersAsync();

    expect(session.edits).toEqual([]);
  });

  test.each(['clear', 'undo'] as const)('%s taps its host parameter', async (id) => {
    engine[id]();
    await jest.runAllTimersAsync();

    expect(session.edits).toEqual(getTapEdits(id));
  });
});

describe('status', () => {
  test('a hold from before the editor opened is shown', () => {
    const expected = { frozen: true, clearing: false, canUndo: true, layerCount: 2 };
    expect(engine.getHoldState()).toEqual(expected);
  });

  test('a change of the hold is emitted', () => {
    const listener = jest.fn();
    engine.onHoldChanged(listener);
    session.report('status', 0, 1, 1, 0, 3);

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ clearing: true }));
  });

  test('only a new tap on silence is emitted', () => {
    const listener = jest.fn();
    engine.onSilentCapture(listener);
    session.report('status', 0, 0, 1, 0, 3);
    session.report('status', 0, 0, 1, 0, 4);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('spectrum', () => {
  const live = new Float32Array(BIN_COUNT).fill(0.25);
  const held = new Float32Array(BIN_COUNT).fill(0.5);

  beforeEach(() => {
    const fields = [live, held].map(({ buffer }) => encodeField(new Uint8Array(buffer)));
    session.handlers.readSpectrum = () => [96000, ...fields];
  });

  test('polling returns the latest reply', async () => {
    engine.getSpectrum();
    await jest.runAllTimersAsync();

    expect(engine.getSpectrum()).toEqual({ live, held, sampleRate: 96000 });
  });

  test('at most one request is pending', async () => {
    engine.getSpectrum();
    engine.getSpectrum();
    await jest.runAllTimersAsync();

    expect(session.commands).toEqual(['ready', 'readSpectrum']);
  });
});
