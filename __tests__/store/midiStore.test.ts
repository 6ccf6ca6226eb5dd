import { KNOB_PARAMETERS, type NumberParameterId } from '../../src/constants/parameters';
import {
  getNoticeMessage,
  launchPluginStores,
  launchStores,
  relaunchStores,
  type LaunchedStores,
} from '../../test/store/launchStores';

async function launchWithMidi() {
  const app = await launchStores();
  await app.midi.getState().setEnabled(true);
  return app;
}

function sendControlChange(app: LaunchedStores, controller: number, value: number) {
  app.services.midi.receiveMessage([0xb3, controller, value]);
}

function learnController(app: LaunchedStores, id: NumberParameterId, controller: number) {
  app.midi.getState().setLearning(true);
  app.sound.getState().beginGesture(id);
  app.sound.getState().endGesture(id);
  sendControlChange(app, controller, 0);
}

describe('access', () => {
  test('is not requested at a first launch', async () => {
    expect((await launchStores()).services.midi.enabled).toBe(false);
  });

  test('a refusal leaves MIDI off and says why', async () => {
    const app = await launchStores();
    app.services.midi.denied = true;
    await app.midi.getState().setEnabled(true);
    expect(app.midi.getState().enabled).toBe(false);
    expect(getNoticeMessage(app)).toMatch('MIDI access is off');
  });

  test('turning MIDI off closes the input', async () => {
    const app = await launchWithMidi();
    await app.midi.getState().setEnabled(false);
    expect(app.services.midi.enabled).toBe(false);
  });

  test('is unavailable in a plugin, whose host routes MIDI', async () => {
    expect((await launchPluginStores()).midi.getState().available).toBe(false);
  });
});

test.each([
  ['a note', [0x90, 60, 100]],
  ['the sustain pedal', [0xb0, 64, 0]],
  ['All Notes Off', [0xb0, 123, 0]],
] as const)('%s reaches the engine, even while a knob is learning', async (_name, message) => {
  const app = await launchWithMidi();
  const sendMidi = jest.spyOn(app.engine, 'sendMidi');
  app.midi.getState().setLearning(true);
  app.sound.getState().beginGesture('blur');
  app.services.midi.receiveMessage(message);
  expect(sendMidi).toHaveBeenCalledWith(...message);
  expect(app.settings.getState().midiBindings).toEqual({});
});

describe('learn', () => {
  test.each(KNOB_PARAMETERS)(
    'a controller covers the whole range of $label',
    async ({ id, min, max }) => {
      const app = await launchWithMidi();
      learnController(app, id, 21);
      expect(app.engine.params[id]).toBe(min);
      sendControlChange(app, 21, 127);
      expect(app.engine.params[id]).toBe(max);
    },
  );

  test("a controller's centre value puts Warp at exactly 0", async () => {
    const app = await launchWithMidi();
    learnController(app, 'warp', 21);
    sendControlChange(app, 21, 64);
    expect(app.engine.params.warp).toBe(0);
  });

  test('a controller moves Pitch in whole semitones', async () => {
    const app = await launchWithMidi();
    learnController(app, 'pitchSemitones', 21);
    sendControlChange(app, 21, 83);
    expect(app.engine.params.pitchSemitones).toBe(7);
  });

  test('a controller moves to the knob that learned it last', async () => {
    const app = await launchWithMidi();
    learnController(app, 'blur', 21);
    learnController(app, 'mix', 21);
    expect(app.settings.getState().midiBindings).toEqual({ mix: 21 });
  });

  test('a second controller is not bound until a knob is touched again', async () => {
    const app = await launchWithMidi();
    learnController(app, 'blur', 21);
    sendControlChange(app, 21, 50);
    sendControlChange(app, 22, 50);
    expect(app.settings.getState().midiBindings).toEqual({ blur: 21 });
  });

  test('a binding works after a restart', async () => {
    const app = await launchWithMidi();
    learnController(app, 'blur', 21);
    const restartedApp = await relaunchStores(app);
    sendControlChange(restartedApp, 21, 127);
    expect(restartedApp.engine.params.blur).toBe(1);
  });
});
