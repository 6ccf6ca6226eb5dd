import { getParameterIndex } from '../../../src/audio/parameterEncoding';
import { encodeCommand } from '../../../src/audio/player/protocol';
import { collectEvents } from '../../../test/contract/collectEvents';
import { OfflinePlayer } from '../../../test/player/OfflinePlayer';
import { concatSignals, generateTone, measurePeak, measurePitchHz } from '../../../test/signal';
import { PLAIN_WET_PARAMS } from '../../../test/sound/plainWetParams';

let player: OfflinePlayer;

// Every test starts with 220 Hz held while the song plays 330 Hz.
beforeEach(async () => {
  player = new OfflinePlayer(PLAIN_WET_PARAMS);
  await player.playSong([concatSignals(generateTone(220, 0.6), generateTone(330, 3))]);
  player.render(0.5);
  player.engine.freeze();
  player.render(0.5);
});

test('an interruption silences the hold', () => {
  player.interrupted.emit('outputLost');
  player.render(0.02);
  expect(measurePeak(player.render(0.5))).toBe(0);
});

test('presses during an interruption do not replace the hold that Play brings back', () => {
  player.interrupted.emit('system');
  player.engine.freeze();
  player.engine.sendMidi(0xb0, 64, 127);
  player.engine.play();
  expect(measurePitchHz(player.render(1).left)).toBeCloseTo(220, 1);
});

test('an output that cannot start stops playback and names the cause', async () => {
  jest.spyOn(player.output, 'start').mockRejectedValue(new Error('session is busy'));
  const error = new Promise(player.engine.onError);
  player.engine.play();
  expect(await error).toEqual({ code: 'engineFailed', detail: 'session is busy' });
  expect(player.engine.getPlaybackState().playing).toBe(false);
});

test('a song that fails to decode is reported, and Demo is selected and stopped', () => {
  const errors = collectEvents(player.engine.onError);
  player.songs.streamFailed.emit('bad packet');
  expect(errors).toEqual([{ code: 'songUnreadable', detail: 'bad packet' }]);
  expect(player.engine.getPlaybackState()).toMatchObject({ source: 'demo', playing: false });
});

test('a song keeps its position while another source plays', async () => {
  await player.engine.setSource('demo');
  player.render(1);
  await player.engine.setSource('song');
  player.render(0.5);
  expect(player.engine.getSongPositionSec()).toBeCloseTo(1.5, 1);
});

test('only changed parameters are sent', () => {
  const sendCommand = jest.spyOn(player.output, 'sendCommand');
  player.setParams({ ...PLAIN_WET_PARAMS, blur: 0.5 });
  expect(sendCommand.mock.calls).toEqual([
    [encodeCommand('setParameter', getParameterIndex('blur'), 0.5)],
  ]);
});

test('no command is lost while the audio thread takes none', () => {
  for (let step = 0; step < 3000; step++) player.setParams({ blur: step / 3000 });
  player.engine.clear();
  player.render(0.2);
  expect(player.engine.getHoldState().frozen).toBe(false);
});
