/** Drags, long presses and multi-touch on the Main Panel, and the state that they change. */

import type { Locator, Page } from 'playwright-core';

export interface Point {
  readonly x: number;
  readonly y: number;
}

export function getKnob(page: Page, name: string): Locator {
  return page.getByRole('slider', { name, exact: true });
}

export async function getCenter(control: Locator): Promise<Point> {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

export function waitForKnobText(page: Page, name: string, expectedText: string): Promise<void> {
  return getKnob(page, name)
    .and(page.locator(`[aria-valuetext="${expectedText}"]`))
    .waitFor();
}

export function waitForLayerCount(page: Page, expectedCount: number): Promise<void> {
  return page
    .getByTestId('layer-badge')
    .filter({ hasText: String(expectedCount) })
    .waitFor();
}

/** Playwright's own touch screen can only tap. */
export async function createTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const touches = new Map<number, Point & { id: number }>();
  let nextId = 0;

  async function setTouch(type: 'touchStart' | 'touchMove', id: number, point: Point) {
    touches.set(id, { id, ...point });
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [...touches.values()] });
  }

  return {
    async beginTouch(control: Locator) {
      const id = nextId++;
      const { x, y } = await getCenter(control);
      await setTouch('touchStart', id, { x, y });
      return {
        async dragUp(distance: number) {
          // gesture-handler skips the move that leaves the view, so that one must not be the last.
          for (const offset of [20, 60, distance]) {
            await setTouch('touchMove', id, { x, y: y - offset });
          }
        },
        async release() {
          const touchPoints = [touches.get(id)!];
          touches.delete(id);
          await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
        },
      };
    },
  };
}
