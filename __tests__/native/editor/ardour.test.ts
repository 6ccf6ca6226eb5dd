import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ArdourHome } from '../../../test/plugin/ardour/ArdourHome';
import { ArdourWindow } from '../../../test/plugin/editor/ArdourWindow';
import { DEFAULT_EDITOR_SIZE, type PanelDriver } from '../../../test/plugin/editor/PanelDriver';
import { setUpDesktop } from '../../../test/plugin/editor/setUpDesktop';
import { waitFor } from '../../../test/plugin/editor/waitFor';

const { getDisplay, attachPanel } = setUpDesktop();

describe.each(['vst3', 'lv2'] as const)('the %s editor in Ardour', (format) => {
  let home: ArdourHome;
  let ardour: ArdourWindow;
  let panel: PanelDriver;

  async function startArdour() {
    ardour = new ArdourWindow(home, getDisplay());
    panel = await attachPanel(await getDisplay().findWindowId('^Nilas$'));
    await panel.hover('button', 'About');
  }

  function pressKey(key: string) {
    getDisplay().runXdotool('key', key);
  }

  beforeEach(async () => {
    home = new ArdourHome(format);
    home.runLua(`
      local nilas = create_test_session(2)
      automate(nilas, "Low Cut", { { 0, 20 }, { 0.25, 20 }, { 0.5, 2000 } })
      set_automation_state(nilas, "Freeze", ARDOUR.AutoState.Touch)
      save_test_session()`);
    await startArdour();
  });

  afterEach(async () => {
    await ardour.kill();
    home.remove();
  });

  test('while Ardour plays, a knob follows automation and a tap is recorded', async () => {
    pressKey('space');
    panel.referenceSession.automate('lowCutHz', 2000);
    await panel.waitForControl('slider', 'Low Cut');

    await panel.click('button', 'Freeze');
    panel.referenceSession.report('status', 1, 0, 1, 1, 0);
    await panel.waitForText('1');
    pressKey('space');

    await waitFor(async () => expect(await ardour.saveSession()).toMatch(/^\w+ 1\n\w+ 0$/m));
  });

  test('a preset chosen in the editor is there when the project is reopened', async () => {
    await panel.click('button', 'Next preset');
    await panel.waitForText('Infinite Cathedral');
    await waitFor(async () =>
      expect(await ardour.saveSession()).toMatch(/"Size".*value="0\.8[78]/),
    );
    await ardour.kill();
    await startArdour();

    await panel.referencePage.getByRole('button', { name: 'Next preset' }).click();
    await panel.waitForText('Infinite Cathedral');
    await panel.waitForControl('slider', 'Reverb');
  });

  test('a preset can be named in a resized window', async () => {
    const display = getDisplay();
    const windowId = await display.findWindowId('Track: Nilas');
    display.runXdotool('windowmove', windowId, 0, 0, 'windowsize', windowId, 1400, 'y');
    await panel.referencePage.setViewportSize({ ...DEFAULT_EDITOR_SIZE, width: 1400 });
    await panel.savePresetAs('Air Bell');

    const presetPath = join(home.environment.XDG_CONFIG_HOME, 'Nilas/presets-v1.json');
    await waitFor(() => expect(readFileSync(presetPath, 'utf8')).toContain('"Air Bell"'));
  });
});
