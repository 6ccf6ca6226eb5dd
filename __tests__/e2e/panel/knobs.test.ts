import {
  createTouchScreen,
  getCenter,
  getKnob,
  waitForKnobText,
} from '../../../test/e2e/panelActions';
import { setUpApp } from '../../../test/e2e/setUpApp';
import { PHONE } from '../../../test/e2e/windows';

const SCROLLING_VIEWPORT = { width: 320, height: 540 };

const { openApp } = setUpApp();

async function dragUpWithMouse(page, knobName: string, distance: number) {
  const { x, y } = await getCenter(getKnob(page, knobName));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y - distance, { steps: 5 });
}

test('a mouse drag turns a knob and shows its exact value', async () => {
  const page = await openApp();
  await dragUpWithMouse(page, 'Pitch', 70);
  await waitForKnobText(page, 'Pitch', '+7 st');
  expect(await page.getByTestId('drag-readout').textContent()).toBe('Pitch+7 st');
});

test('a clicked knob takes the arrow keys', async () => {
  const page = await openApp();
  await getKnob(page, 'Pitch').click();
  await page.keyboard.press('ArrowUp');
  await waitForKnobText(page, 'Pitch', '+1 st');
});

test('a clicked knob gives the keys back after a pause', async () => {
  const page = await openApp();
  await getKnob(page, 'Pitch').click();
  await page.waitForFunction(() => document.activeElement === document.body);
  await page.keyboard.press('ArrowDown');
  expect(await getKnob(page, 'Pitch').getAttribute('aria-valuenow')).toBe('0');
});

test("a pedal's arrow keys do not turn a knob that is being dragged", async () => {
  const page = await openApp();
  await dragUpWithMouse(page, 'Pitch', 70);
  await page.keyboard.press('ArrowDown');
  expect(await getKnob(page, 'Pitch').getAttribute('aria-valuenow')).toBe('7');
});

test('a tapped knob does not take the arrow keys', async () => {
  const page = await openApp(PHONE);
  await getKnob(page, 'Blur').tap();
  await page.keyboard.press('ArrowUp');
  expect(await getKnob(page, 'Blur').getAttribute('aria-valuenow')).toBe('0');
});

test('a double click resets a knob', async () => {
  const page = await openApp();
  await getKnob(page, 'Mix').press('End');
  await waitForKnobText(page, 'Mix', '100 %');
  await getKnob(page, 'Mix').dblclick();
  await waitForKnobText(page, 'Mix', '50 %');
});

test('the wheel turns a knob and does not scroll the panel', async () => {
  const page = await openApp({ viewport: SCROLLING_VIEWPORT });
  const center = await getCenter(getKnob(page, 'Mix'));
  await page.mouse.move(center.x, center.y);
  await page.mouse.wheel(0, 100);
  await waitForKnobText(page, 'Mix', '48 %');
  expect(await getCenter(getKnob(page, 'Mix'))).toEqual(center);
});

test('a touch drag turns a knob and does not scroll the panel', async () => {
  const page = await openApp({ ...PHONE, viewport: SCROLLING_VIEWPORT });
  const center = await getCenter(getKnob(page, 'Mix'));
  const touchScreen = await createTouchScreen(page);
  const touch = await touchScreen.beginTouch(getKnob(page, 'Mix'));
  await touch.dragUp(200);
  await waitForKnobText(page, 'Mix', '100 %');
  expect(await getCenter(getKnob(page, 'Mix'))).toEqual(center);
});

test('Tab moves a visible focus ring to the next knob', async () => {
  const page = await openApp();
  await getKnob(page, 'Blur').press('Tab');
  const outline = await getKnob(page, 'Sparkle').evaluate((knob) => getComputedStyle(knob).outline);
  expect(outline).toContain('solid 2px');
});
