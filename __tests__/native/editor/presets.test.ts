import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { PanelDriver } from '../../../test/plugin/editor/PanelDriver';
import { setUpEditorHost } from '../../../test/plugin/editor/setUpDesktop';
import { waitFor } from '../../../test/plugin/editor/waitFor';

const { getDisplay, getHost, openEditor } = setUpEditorHost();
const getPresetPath = () => join(getHost().homeDirectory, '.config/Nilas/presets-v1.json');

function readStoredNames(): string[] {
  const presets: { name: string }[] = JSON.parse(readFileSync(getPresetPath(), 'utf8'));
  return presets.map(({ name }) => name);
}

/** The whole Preset Browser fits without scrolling. */
async function openTallEditor() {
  const { track, panel } = await openEditor();
  await track.resizeEditor(700, 1000);
  await panel.referencePage.setViewportSize({ width: 700, height: 1000 });
  return { track, panel };
}

async function savePresetAs(panel: PanelDriver, name: string) {
  getDisplay().runXdotool('windowactivate', '--sync', panel.windowId);
  await panel.savePresetAs(name);
  await waitFor(() => expect(readStoredNames()).toContain(name));
}

async function answerFileDialog(title: string, path: string) {
  const display = getDisplay();
  const dialogId = await display.findWindowId(title);
  await waitFor(() => expect(display.isAlwaysOnTop(dialogId)).toBe(true));
  display.runXdotool('windowactivate', '--sync', dialogId);
  display.runXdotool('key', 'ctrl+l', 'ctrl+a', 'type', path);
  // GTK ignores Return until it has looked the path up.
  await waitFor(() => {
    display.runXdotool('key', 'Return');
    expect(display.runXdotool('getactivewindow', 'getwindowname')).not.toBe(title);
  });
}

test('two open instances each save a preset, and typed text stays text', async () => {
  const names = ['Air "Bell"', "</script> \\ it's"];
  const [first, second] = [await openEditor(), await openEditor()];
  await savePresetAs(first.panel, names[0]);
  await savePresetAs(second.panel, names[1]);

  expect(readStoredNames()).toEqual(names);
});

test('a text field has the keyboard only until its dialog closes', async () => {
  const { panel } = await openEditor();
  await savePresetAs(panel, 'air bell');

  expect(await getHost().getKeyPressCount()).toBe(0);
  await waitFor(() => expect(getDisplay().getFocusWindowId()).toBe(panel.windowId));
});

test("presets go to a file and back through the system's dialogs", async () => {
  const filePath = join(getHost().homeDirectory, 'exported.json');
  const { track, panel } = await openTallEditor();
  await savePresetAs(panel, 'Air Bell');
  await panel.click('button', 'Export presets');
  await answerFileDialog('Export Presets', filePath);
  await waitFor(() => expect(readFileSync(filePath, 'utf8')).toContain('Air Bell'));
  await track.closeEditor();
  rmSync(getPresetPath());

  const { panel: emptyPanel } = await openTallEditor();
  await emptyPanel.click('button', /^Preset: /);
  await emptyPanel.click('button', 'Import presets');
  await answerFileDialog('Select File', filePath);
  await waitFor(() => expect(readStoredNames()).toEqual(['Air Bell']));
});
