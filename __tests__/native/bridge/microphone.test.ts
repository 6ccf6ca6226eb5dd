import {
  expectAudibleTone,
  measureOutput,
  phone,
  playMicrophone,
  setUpPhone,
  waitUntil,
} from '../../../test/bridge/setUpPhone';

const USB_INTERFACE = { id: 'usb', name: 'USB Interface', category: 'USBAudio' };

setUpPhone();

test('acceptance check 8: a denied microphone reverts the phone to Demo', async () => {
  phone.system.audio.denyMicrophone();

  expect(await phone.engine.setSource('mic')).toBe('denied');
  expect((await phone.engine.getPlaybackState()).source).toBe('demo');
});

test('the Settings button opens the settings of the app', async () => {
  await phone.app.services.openSettings();

  expect(phone.system.settingsOpenCount).toBe(1);
});

test('a microphone that cannot start gives noInput and restores the playback session', async () => {
  await phone.app.host.setInputFrequencies([]);

  expect(await phone.engine.setSource('mic')).toBe('noInput');
  expect(phone.system.audio.category).toBe('playback');
});

test('the microphone is heard only with Monitor on', async () => {
  await playMicrophone(440);
  expect((await measureOutput()).levelDb).toBeLessThan(-120);

  await phone.engine.setMonitor(true);

  await expectAudibleTone(440);
});

test('Mic keeps the speaker and stereo Bluetooth', async () => {
  await playMicrophone(440);

  expect(phone.system.audio.category).toBe('playAndRecord');
  expect(phone.system.audio.options).toEqual(
    expect.arrayContaining(['defaultToSpeaker', 'allowBluetoothA2DP']),
  );
  expect(phone.system.audio.options).not.toContain('allowBluetoothHFP');
});

test('leaving Mic closes the input and restores the playback session', async () => {
  await playMicrophone(440);

  await phone.engine.setSource('demo');
  await waitUntil(() => phone.system.audio.category === 'playback');

  expect(await phone.app.host.isInputRunning()).toBe(false);
});

describe('with an audio interface', () => {
  beforeEach(() => {
    phone.system.audio.availableInputs.push(USB_INTERFACE);
  });

  test('it is listed with two channels', async () => {
    expect(await phone.engine.listInputs()).toContainEqual({
      id: 'usb',
      name: 'USB Interface',
      channelCount: 2,
    });
  });

  test('its second channel is heard in the centre', async () => {
    await phone.engine.setInput({ deviceId: 'usb', channel: 1 });
    await phone.engine.setMonitor(true);

    await playMicrophone(440, 660);

    expect(phone.system.audio.preferredInputId).toBe('usb');
    await expectAudibleTone(660);
  });

  test('choosing the default input again clears the preference', async () => {
    await phone.engine.setInput({ deviceId: 'usb', channel: null });
    await playMicrophone(440);

    await phone.engine.setInput({ deviceId: null, channel: null });

    expect(phone.system.audio.preferredInputId).toBeNull();
  });
});

test('a remembered interface that is unplugged falls back to the default input', async () => {
  await phone.engine.setInput({ deviceId: 'usb', channel: null });
  await phone.engine.setMonitor(true);

  await playMicrophone(440);

  await expectAudibleTone(440);
});
