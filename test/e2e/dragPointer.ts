import type { Locator } from 'playwright-core';

const STEP_COUNT = 8;
const REST_SEC = 0.2;

/** A position within an element, as fractions of its width and height. */
type RelativePoint = readonly [x: number, y: number];

/** Drags with a finger where the page has a touch screen, and otherwise with the mouse. */
export async function dragPointer(
  element: Locator,
  from: RelativePoint,
  to: RelativePoint,
): Promise<void> {
  const page = element.page();
  await element.scrollIntoViewIfNeeded();
  const box = (await element.boundingBox())!;
  const [start, ...moves] = Array.from({ length: STEP_COUNT + 1 }, (_, step) => ({
    x: box.x + box.width * (from[0] + ((to[0] - from[0]) * step) / STEP_COUNT),
    y: box.y + box.height * (from[1] + ((to[1] - from[1]) * step) / STEP_COUNT),
  }));

  if (await page.evaluate(() => navigator.maxTouchPoints > 0)) {
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    for (const point of moves) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    // The finger rests before it lifts. Otherwise Chromium starts a fling, which absorbs the next tap.
    const timestamp = Date.now() / 1000 + REST_SEC;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  } else {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    for (const { x, y } of moves) await page.mouse.move(x, y);
    await page.mouse.up();
  }
}
