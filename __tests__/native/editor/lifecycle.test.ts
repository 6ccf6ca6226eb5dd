import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import type { EditorTrack } from '../../../test/plugin/editor/EditorHost';
import { getTapEdits } from '../../../test/plugin/editor/FakeSession';
import { listHelperGroup } from '../../../test/plugin/editor/processes';
import { setUpEditorHost } from '../../../test/plugin/editor/setUpDesktop';
import { waitFor } from '../../../test/plugin/editor/waitFor';

const { getDisplay, getHost, openEditor } = setUpEditorHost();
const MIN_HOLD_PEAK = 0.02;

async function openEditorWithHold() {
  const editor = await openEditor();
  await editor.track.tapFreeze();
  await editor.track.muteInput();
  return editor;
}

function waitForHelperId(): Promise<number> {
  return waitFor(async () => {
    const helperIds = await getHost().listHelperIds();
    expect(helperIds).toHaveLength(1);
    return helperIds[0];
  });
}

function waitForWebProcessId(helperId: number): Promise<number> {
  return waitFor(() => listHelperGroup(helperId).find(({ name }) => name.includes('WebProc'))!.id);
}

function waitForExit(helperIds: number[]) {
  return waitFor(() => expect(listHelperGroup(...helperIds)).toEqual([]));
}

/** The notice is one colour of text on the background, unlike the panel and an empty frame. */
function waitForNotice({ windowId }: EditorTrack) {
  return waitFor(() => expect(getDisplay().countColors(windowId)).toBe(2));
}

test('100 openings during audio leave no process or descriptor, and the hold sounds on', async () => {
  const { track, panel } = await openEditorWithHold();
  const descriptorDirectory = `/proc/${await getHost().getProcessId()}/fd`;
  await track.closeEditor();
  const descriptorCount = readdirSync(descriptorDirectory).length;
  const firstBlockIndex = (await track.getBlockPeaks()).length;

  const helperIds: number[] = [];
  for (let cycle = 1; cycle <= 100; cycle++) {
    await track.openEditor();
    helperIds.unshift(await waitForHelperId());
    // Closes at three stages: a starting helper, a loading page and a drawn panel.
    if (cycle % 5 === 0) await waitForWebProcessId(helperIds[0]);
    if (cycle % 10 === 0) await panel.waitForControl('slider', 'Mix');
    await track.closeEditor();
  }

  await waitForExit(helperIds);
  expect(await getHost().listHelperIds()).toEqual([]);
  expect(readdirSync(descriptorDirectory)).toHaveLength(descriptorCount);
  expect(await track.measureLowestPeak(firstBlockIndex)).toBeGreaterThan(MIN_HOLD_PEAK);
});

test('four editors at once each control their own instance', async () => {
  const editors = [];
  for (let count = 0; count < 4; count++) editors.push(await openEditor());
  const switches = [
    ['Layer', 'layer'],
    ['Auto Freeze', 'autoFreeze'],
    ['Momentary', 'momentary'],
    ['Clear on Start', 'clearOnStart'],
  ];

  for (const [index, { track, panel }] of editors.entries()) {
    const [label, id] = switches[index];
    getDisplay().runXdotool('windowactivate', '--sync', track.windowId);
    await panel.click('switch', label);
    const expected = [`${id} begin`, `${id} set 1`, `${id} end`];
    await waitFor(async () => expect(await track.getEdits()).toEqual(expected));
  }
});

test('a killed helper leaves the sound playing and a notice in the window', async () => {
  const { track } = await openEditorWithHold();
  const helperId = await waitForHelperId();
  process.kill(helperId, 'SIGKILL');

  await waitForNotice(track);
  await waitForExit([helperId]);
  expect(await track.measureLowestPeak()).toBeGreaterThan(MIN_HOLD_PEAK);
});

test('a helper killed under a pressed pad releases Freeze', async () => {
  const { track, panel } = await openEditor();
  await track.automate('mode', 1);
  await panel.hover('button', 'Freeze');
  getDisplay().runXdotool('mousedown', 1);
  await waitFor(async () => expect(await track.getEdits()).toContain('freeze set 1'));
  process.kill(await waitForHelperId(), 'SIGKILL');
  getDisplay().runXdotool('mouseup', 1);

  await waitFor(async () => expect(await track.getEdits()).toEqual(getTapEdits('freeze')));
});

test.each([
  ['showing the window again', (id: number) => ['windowunmap', '--sync', id, 'windowmap', id]],
  ['a click on the notice', (id: number) => ['mousemove', '--window', id, 9, 9, 'click', 1]],
])("after WebKit's process dies, %s brings the panel back up to date", async (_, getCommand) => {
  const { track, panel } = await openEditor();
  const helperId = await waitForHelperId();
  process.kill(await waitForWebProcessId(helperId), 'SIGKILL');
  await waitForNotice(track);
  await track.automate('lowCutHz', 2000);
  panel.referenceSession.automate('lowCutHz', 2000);
  getDisplay().runXdotool(...getCommand(track.windowId));

  await panel.waitForControl('slider', 'Low Cut');
  expect(await waitForHelperId()).not.toBe(helperId);
});

test('a hung helper blocks neither automation nor closing', async () => {
  const { track } = await openEditor();
  const helperId = await waitForHelperId();
  process.kill(helperId, 'SIGSTOP');
  // Far more reports than the socket's buffer holds.
  for (let step = 0; step < 3000; step++) await track.automate('size', step / 3000);
  await track.closeEditor();

  await waitForExit([helperId]);
});

test('a helper behind a hidden window exits, and returns with the window', async () => {
  const { track, panel } = await openEditor();
  getDisplay().runXdotool('windowunmap', track.windowId);
  await waitForExit([await waitForHelperId()]);

  getDisplay().runXdotool('windowmap', track.windowId);
  await panel.waitForControl('slider', 'Mix');
});

test('a crashed host leaves no process', async () => {
  await openEditor();
  const helperId = await waitForHelperId();
  await getHost().kill();

  await waitForExit([helperId]);
});

test('without WebKitGTK the plugin plays and the window shows a notice', async () => {
  const { pluginPath } = getHost();
  const binary = readFileSync(pluginPath, 'latin1');
  writeFileSync(
    pluginPath,
    binary.replace('libwebkit2gtk-4.1.so', 'libwebkit2gtk-0.0.so'),
    'latin1',
  );
  const track = await getHost().createTrack();
  await track.openEditor();

  await waitForNotice(track);
  await waitFor(async () => expect((await track.getBlockPeaks()).at(-1)).toBeCloseTo(0.25));
});
