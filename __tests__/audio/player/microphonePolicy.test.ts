import { setImmediate as flushPromises } from 'node:timers/promises';
import fc from 'fast-check';
import { OfflinePlayer } from '../../../test/player/OfflinePlayer';
import { generateTone } from '../../../test/signal';

const INPUT = [generateTone(220, 0.1)];

let player: OfflinePlayer;

beforeEach(() => {
  player = new OfflinePlayer();
});

test('choosing an input does not open it while another source is selected', async () => {
  const open = jest.spyOn(player.microphone, 'open');
  await player.engine.setInput({ deviceId: 'usb', channel: 0 });
  player.engine.play();
  await flushPromises();
  expect(open).not.toHaveBeenCalled();
});

test('selecting Mic while stopped asks for permission and closes the input again', async () => {
  const open = jest.spyOn(player.microphone, 'open');
  await player.engine.setSource('mic');
  expect(open).toHaveBeenCalledTimes(1);
  expect(player.isMicrophoneOpen).toBe(false);
});

test('a source chosen during the permission prompt wins', async () => {
  player.engine.play();
  await Promise.all([player.engine.setSource('mic'), player.engine.setSource('demo')]);
  expect(player.engine.getPlaybackState().source).toBe('demo');
  expect(player.isMicrophoneOpen).toBe(false);
});

test('an unplugged device gives way to the default input', async () => {
  const open = jest.spyOn(player.microphone, 'open').mockResolvedValueOnce('noInput');
  await player.engine.setInput({ deviceId: 'usb', channel: null });
  expect(await player.engine.setSource('mic')).toBe('ok');
  expect(open.mock.calls).toEqual([['usb'], [null]]);
});

test('permission that was revoked before Play leaves Demo selected and stopped', async () => {
  await player.engine.setSource('mic');
  jest.spyOn(player.microphone, 'open').mockResolvedValue('denied');
  player.engine.play();
  await flushPromises();
  expect(player.engine.getPlaybackState()).toMatchObject({ source: 'demo', playing: false });
});

test.each([
  ['an interruption', () => player.interrupted.emit('system')],
  ['an engine failure', () => player.failed.emit('trap')],
])('%s closes the input without waiting for the audio thread', async (_name, emitEvent) => {
  await player.playMicrophone();
  player.render(0.1, INPUT);
  emitEvent();
  expect(player.isMicrophoneOpen).toBe(false);
});

test('after any sequence of actions the input is open exactly while Mic plays', async () => {
  const action = fc.constantFrom(
    () => player.engine.play(),
    () => player.engine.stop(),
    () => void player.engine.setSource('mic'),
    () => void player.engine.setSource('demo'),
    () => void player.engine.setInput({ deviceId: 'usb', channel: null }),
    () => player.interrupted.emit('system'),
    () => void player.render(0.02, INPUT),
    () => flushPromises(),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(action, { maxLength: 20, size: 'max' }), async (actions) => {
      for (const runAction of actions) await runAction();
      await flushPromises();
      player.render(0.1, INPUT);
      const { source, playing } = player.engine.getPlaybackState();
      return player.isMicrophoneOpen === (source === 'mic' && playing);
    }),
    { seed: 1, numRuns: 300 },
  );
});
