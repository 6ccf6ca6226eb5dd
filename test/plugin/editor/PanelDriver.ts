import { spawnSync } from 'node:child_process';
import type { Browser, Locator, Page } from 'playwright-core';
import { getMean } from '../../signal';
import { FakeSession } from './FakeSession';
import { loadEditorPage } from './loadEditorPage';
import type { Point, VirtualDisplay } from './VirtualDisplay';
import { waitFor } from './waitFor';

type Box = Point & { width: number; height: number };
type Role = Parameters<Page['getByRole']>[0];

export const DEFAULT_EDITOR_SIZE = { width: 1100, height: 700 };

/** Equal controls score 0.86 to 1 across the two engines, and a knob at its other end 0.64. */
const MIN_CORRELATION = 0.75;

/** Returns the RGB values of `box`, at a quarter of its size in CSS pixels. */
function readPixels(image: Buffer, box: Box, scale: number): number[] {
  const [x, y, width, height] = [box.x, box.y, box.width, box.height].map((length) =>
    Math.round(length * scale),
  );
  const reducedSize = `${Math.ceil(box.width / 4)}x${Math.ceil(box.height / 4)}!`;
  const args = ['-crop', `${width}x${height}+${x}+${y}`, '-resize', reducedSize, '-depth', '8'];
  const { stdout, stderr } = spawnSync('convert', ['-', ...args, 'rgb:-'], { input: image });
  // A box outside the image is only a warning to ImageMagick.
  if (stderr.length > 0) throw new Error(String(stderr));
  return [...stdout];
}

function measureCorrelation(left: number[], right: number[]): number {
  const getCovariance = (first: number[], second: number[]) =>
    getMean(first.map((value, index) => value * second[index])) - getMean(first) * getMean(second);
  return (
    getCovariance(left, right) / Math.sqrt(getCovariance(left, left) * getCovariance(right, right))
  );
}

/**
 * Uses a real editor window through its pixels and the mouse alone. The same page in Chromium is the
 * reference for where a control is and what it should look like, so no test holds coordinates.
 */
export class PanelDriver {
  /** Feeds the reference page. A test reports to it what the real editor is expected to show. */
  readonly referenceSession = new FakeSession();
  /** The real window's device pixels for each CSS pixel. */
  scale = 1;

  private constructor(
    readonly referencePage: Page,
    private readonly display: VirtualDisplay,
    readonly windowId: number,
  ) {}

  static async attach(browser: Browser, display: VirtualDisplay, windowId: number) {
    const page = await browser.newPage({ viewport: DEFAULT_EDITOR_SIZE });
    const driver = new PanelDriver(page, display, windowId);
    const session = driver.referenceSession;
    await loadEditorPage(page, {
      onMessage: session.onMessage,
      // An unanswered request stops the page's polling, which would take CPU time from the editor.
      send: (message) => message.endsWith(' readSpectrum') || session.send(message),
    });
    return driver;
  }

  /** Waits until the real editor draws the control as the reference does. Returns its centre. */
  waitForControl(role: Role, name: string | RegExp): Promise<Point> {
    return this.waitForElement(this.locateControl(role, name));
  }

  waitForText(text: string): Promise<Point> {
    return this.waitForElement(this.referencePage.getByText(text, { exact: true }));
  }

  async hover(role: Role, name: string | RegExp): Promise<void> {
    this.display.moveMouse(this.windowId, await this.waitForControl(role, name));
  }

  /** Presses and releases with no time in between. */
  async click(role: Role, name: string | RegExp): Promise<void> {
    await this.hover(role, name);
    this.display.runXdotool('mousedown', 1, 'mouseup', 1);
    await this.locateControl(role, name).click();
  }

  async dragKnobUp(name: string): Promise<void> {
    await this.hover('slider', name);
    this.display.runXdotool('mousedown', 1);
    for (let step = 0; step < 6; step++) {
      this.display.runXdotool('mousemove_relative', '--sync', '--', 0, -8);
    }
    this.display.runXdotool('mouseup', 1);
  }

  /** Starts on the Main Panel, with the host's window active. */
  async savePresetAs(name: string): Promise<void> {
    await this.click('button', /^Preset: /);
    await this.hover('button', 'Save as…');
    const hostFocusWindowId = this.display.getFocusWindowId();
    await this.click('button', 'Save as…');
    await waitFor(() => expect(this.display.getFocusWindowId()).not.toBe(hostFocusWindowId));
    this.display.runXdotool('type', name);
    this.display.runXdotool('key', 'Return');
    await this.referencePage.locator('input:focus').fill(name);
    await this.referencePage.keyboard.press('Enter');
  }

  private locateControl(role: Role, name: string | RegExp): Locator {
    // A dialog's controls come after those of the screen under it.
    return this.referencePage.getByRole(role, { name, exact: true }).last();
  }

  private waitForElement(element: Locator): Promise<Point> {
    return waitFor(async () => {
      const box = (await element.boundingBox())!;
      const expected = readPixels(await this.referencePage.screenshot(), box, 1);
      const actual = readPixels(this.display.captureWindow(this.windowId), box, this.scale);
      const correlation = measureCorrelation(expected, actual);
      if (!(correlation >= MIN_CORRELATION)) {
        throw new Error(`${element} differs from the reference: correlation ${correlation}`);
      }
      return { x: (box.x + box.width / 2) * this.scale, y: (box.y + box.height / 2) * this.scale };
    });
  }
}
