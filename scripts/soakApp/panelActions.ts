import type { Locator, Page } from 'playwright-core';

import { LONG_PRESS_MS } from '../../src/constants/engine';
import { KEY_BINDINGS } from '../../src/constants/keys';
import {
  getButton,
  pressButton,
  selectRadio,
  waitForCheckedRadio,
} from '../../test/e2e/appActions';
import { dragPointer } from '../../test/e2e/dragPointer';
import { getKnob } from '../../test/e2e/panelActions';
import { interruptAudio } from '../../test/e2e/systemConditions';
import type { Action } from './Action';
import type { Random } from './Random';

const KEYS = KEY_BINDINGS.flatMap(({ keys, panelKeys }) => [...keys, ...panelKeys]);
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 780 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1440, height: 900 },
];

async function pickControl(controls: Locator, random: Random): Promise<Locator> {
  await controls.first().waitFor();
  return random.pickItem(await controls.all());
}

async function tapPad(page: Page, random: Random): Promise<void> {
  await getButton(page, 'Freeze').click({
    clickCount: random.getInteger(1, 6),
    delay: random.getInteger(0, 80),
  });
}

async function longPressPad(page: Page, random: Random): Promise<void> {
  await getButton(page, 'Freeze').click({ delay: LONG_PRESS_MS * random.getNumber(0.7, 1.6) });
}

async function turnKnob(page: Page, random: Random): Promise<void> {
  const tabs = await page.getByRole('tab').all();
  if (tabs.length > 0) await random.pickItem(tabs).click();
  const knob = await pickControl(page.getByRole('slider'), random);
  switch (random.pickItem(['drag', 'drag', 'wheel', 'reset'])) {
    case 'drag':
      return dragPointer(knob, [0.5, 0.5], [0.5, random.getNumber(-1.5, 2)]);
    case 'wheel':
      await knob.hover();
      return page.mouse.wheel(0, random.getInteger(-600, 600));
    default:
      return knob.dblclick();
  }
}

async function selectModeOrInterval(page: Page, random: Random): Promise<void> {
  const group = page.getByRole('radiogroup', { name: /^(Mode|Interval)$/ });
  await (await pickControl(group.getByRole('radio'), random)).click();
}

async function toggleSwitch(page: Page, random: Random): Promise<void> {
  const switches = page.getByRole('switch', { name: /^(Layer|Auto Freeze|Momentary|Monitor)$/ });
  await (await pickControl(switches, random)).click();
}

async function pressKeys(page: Page, random: Random): Promise<void> {
  for (let remainingCount = random.getInteger(1, 8); remainingCount > 0; remainingCount--) {
    await page.keyboard.press(random.pickItem(KEYS), { delay: random.getInteger(0, 100) });
  }
}

async function pressPanelButton(page: Page, random: Random): Promise<void> {
  const names = ['Clear', 'Next preset', 'Previous preset', /^(Record|Stop recording)$/];
  await pressButton(page, random.pickItem(names));
}

async function startPlayback(page: Page): Promise<void> {
  if (await getButton(page, 'Play').isVisible()) await pressButton(page, 'Play');
}

async function selectLiveSource(page: Page, random: Random): Promise<void> {
  const name = random.pickItem(['Demo', 'Mic']);
  await selectRadio(page, name);
  await waitForCheckedRadio(page, name);
}

/** By coordinates, as a damaged song may take its waveform away at any time. */
async function seekSong(page: Page, random: Random): Promise<void> {
  const boxes = await getKnob(page, 'Song position').evaluateAll((waveforms) =>
    waveforms.map((waveform) => waveform.getBoundingClientRect().toJSON() as DOMRect),
  );
  for (const { x, y, width, height } of boxes) {
    for (let remainingCount = random.getInteger(1, 4); remainingCount > 0; remainingCount--) {
      await page.mouse.click(x + random.getNumber(1, width - 1), y + height / 2);
    }
  }
}

async function interruptAndResume(page: Page): Promise<void> {
  await interruptAudio(page);
  await page.getByText('Paused', { exact: true }).waitFor();
  await pressButton(page, 'Play');
}

export async function setWindowSize(page: Page, size: (typeof VIEWPORTS)[number]): Promise<void> {
  await page.setViewportSize(size);
  // The panel measures itself in one frame and is laid out in a later one.
  await page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });
}

function resizeWindow(page: Page, random: Random): Promise<void> {
  return setWindowSize(page, random.pickItem(VIEWPORTS));
}

export const PANEL_ACTIONS: readonly Action[] = [
  { weight: 16, run: tapPad },
  { weight: 4, run: longPressPad },
  { weight: 16, run: turnKnob },
  { weight: 8, run: selectModeOrInterval },
  { weight: 6, run: toggleSwitch },
  { weight: 6, run: pressKeys },
  { weight: 8, run: pressPanelButton },
  { weight: 8, run: startPlayback },
  { weight: 3, run: selectLiveSource },
  { weight: 6, run: seekSong },
  { weight: 1, run: interruptAndResume },
  { weight: 2, run: resizeWindow },
];
