import { FACTORY_PRESETS } from '../../src/constants/factoryPresets';
import { launchStores } from '../../test/store/launchStores';

async function launchPlaying() {
  const app = await launchStores();
  app.engine.play();
  const setKey = (key: string, pressed: boolean) => app.services.keyEvents.emit({ key, pressed });
  function typeKeys(...keys: string[]) {
    for (const key of keys) {
      setKey(key, true);
      setKey(key, false);
    }
  }
  return { ...app, setKey, typeKeys };
}

test.each(['f', 'ArrowRight', 'ArrowDown', 'PageDown'])('%s freezes', async (key) => {
  const { hold, typeKeys } = await launchPlaying();
  typeKeys(key);
  expect(hold.getState().frozen).toBe(true);
});

test.each(['c', 'ArrowLeft', 'ArrowUp', 'PageUp'])('%s clears', async (key) => {
  const { hold, typeKeys } = await launchPlaying();
  typeKeys('f', key);
  expect(hold.getState().frozen).toBe(false);
});

test('z undoes a Clear', async () => {
  const { hold, typeKeys } = await launchPlaying();
  typeKeys('f', 'c', 'z');
  expect(hold.getState().frozen).toBe(true);
});

test('n and b step through the presets', async () => {
  const { sound, typeKeys } = await launchPlaying();
  typeKeys('n', 'n', 'n', 'b');
  expect(sound.getState().presetId).toBe(FACTORY_PRESETS[1].id);
});

test('a momentary hold lasts until the last Freeze key pressed is released', async () => {
  const { hold, sound, setKey } = await launchPlaying();
  sound.getState().setParam('momentary', true);
  setKey('f', true);
  setKey('PageDown', true);
  setKey('f', false);
  expect(hold.getState().frozen).toBe(true);
  setKey('PageDown', false);
  expect(hold.getState().frozen).toBe(false);
});

test('suspended panel keys do nothing until they are resumed', async () => {
  const { hold, keys, typeKeys } = await launchPlaying();
  const resumePanelKeys = keys.getState().suspendPanelKeys();
  typeKeys('f', 'ArrowUp');
  expect(hold.getState().frozen).toBe(true);
  resumePanelKeys();
  typeKeys('ArrowUp');
  expect(hold.getState().frozen).toBe(false);
});
