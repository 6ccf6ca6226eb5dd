import type { EditorTrack } from '../../../test/plugin/editor/EditorHost';
import { getTapEdits } from '../../../test/plugin/editor/FakeSession';
import { setUpEditorHost } from '../../../test/plugin/editor/setUpDesktop';
import { waitFor } from '../../../test/plugin/editor/waitFor';

const { getDisplay, getHost, openEditor } = setUpEditorHost();

function waitForEdits(track: EditorTrack, pattern: RegExp) {
  return waitFor(async () => expect((await track.getEdits()).join()).toMatch(pattern));
}

test('an instant click on the pad is the first edit, and holds the tone', async () => {
  const { track, panel } = await openEditor();
  await panel.click('button', 'Freeze');

  await waitFor(async () => expect(await track.getEdits()).toEqual(getTapEdits('freeze')));
  await track.muteInput();
  expect(await track.measureLowestPeak()).toBeGreaterThan(0.02);
});

test('a long press on the pad clears while Freeze is still on', async () => {
  const { track, panel } = await openEditor();
  await track.tapFreeze();
  panel.referenceSession.report('status', 1, 0, 1, 1, 0);
  await panel.waitForText('1');
  await panel.hover('button', 'Freeze');
  getDisplay().runXdotool('mousedown', 1);
  await waitForEdits(track, /clear end/);
  getDisplay().runXdotool('mouseup', 1);

  await waitForEdits(track, /^freeze begin,freeze set 1,clear begin,.*,freeze set 0,freeze end$/);
});

test('a drag writes one gesture', async () => {
  const { track, panel } = await openEditor();
  await panel.dragKnobUp('Mix');

  await waitForEdits(track, /^mix begin(,mix set 0\.[5-9]\d*)+,mix end$/);
});

test('the wheel writes a gesture', async () => {
  const { track, panel } = await openEditor();
  await panel.hover('slider', 'Mix');
  getDisplay().runXdotool('click', 4);

  await waitForEdits(track, /^mix begin(,mix set 0\.[5-9]\d*)+,mix end$/);
});

test('a knob follows automation without writing it back', async () => {
  const { track, panel } = await openEditor();
  await track.automate('lowCutHz', 2000);
  panel.referenceSession.automate('lowCutHz', 2000);

  await panel.waitForControl('slider', 'Low Cut');
  expect(await track.getEdits()).toEqual([]);
});

test('the panel takes its phone layout in a narrow window', async () => {
  const { track, panel } = await openEditor();
  await track.resizeEditor(400, 800);
  await panel.referencePage.setViewportSize({ width: 400, height: 800 });
  await panel.click('radio', 'Smear');

  await waitForEdits(track, /^mode begin,mode set 1,mode end$/);
});

test("the panel follows the host's scale, and not the desktop's as well", async () => {
  getDisplay().setDpi(144);
  const { track, panel } = await openEditor(2).finally(() => getDisplay().setDpi(96));
  await panel.click('switch', 'Clear on Start');

  await waitForEdits(track, /clearOnStart set 1/);
});

test('an open panel follows a change of scale', async () => {
  const { track, panel } = await openEditor(2);
  await track.scaleEditor(1);
  panel.scale = 1;
  await panel.click('switch', 'Clear on Start');

  await waitForEdits(track, /clearOnStart set 1/);
});

test('the host keeps its keys after a click on the panel', async () => {
  const { track, panel } = await openEditor();
  await panel.click('switch', 'Layer');
  await waitForEdits(track, /layer end/);
  getDisplay().runXdotool('key', 'space');

  await waitFor(async () => expect(await getHost().getKeyPressCount()).toBe(1));
  expect(await track.getEdits()).not.toContain('layer set 0');
});
