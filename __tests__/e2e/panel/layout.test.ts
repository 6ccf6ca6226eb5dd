import { importSong, pressButton } from '../../../test/e2e/appActions';
import { createToneFile } from '../../../test/e2e/audioFiles';
import { setUpApp } from '../../../test/e2e/setUpApp';

const { openApp } = setUpApp();

/** Runs in the page. */
function findLayoutFaults() {
  const panel = document.querySelector('main')!;
  const faults: string[] = [];

  for (const control of panel.querySelectorAll('[tabindex], button')) {
    const { width, height, right, bottom } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (width < 44 || height < 44) faults.push(`${name} is ${width}×${height}`);
    if (right > innerWidth || bottom > innerHeight) faults.push(`${name} is outside the window`);
  }

  for (const element of panel.querySelectorAll('div')) {
    const scrolls =
      getComputedStyle(element).overflowY === 'auto' && element.scrollHeight > element.clientHeight;
    if (scrolls) faults.push(`the panel scrolls by ${element.scrollHeight - element.clientHeight}`);
  }

  const textBoxes: { text: string; bounds: DOMRect }[] = [];
  const walker = document.createTreeWalker(panel, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const range = document.createRange();
    range.selectNode(walker.currentNode);
    const text = range.toString();
    const bounds = range.getBoundingClientRect();
    const container = walker.currentNode.parentElement!.getBoundingClientRect();
    if (bounds.width > container.width + 1 || bounds.height > container.height + 2) {
      faults.push(`"${text}" overflows its box`);
    }
    for (const other of textBoxes) {
      const overlapX =
        Math.min(bounds.right, other.bounds.right) - Math.max(bounds.left, other.bounds.left);
      const overlapY =
        Math.min(bounds.bottom, other.bounds.bottom) - Math.max(bounds.top, other.bounds.top);
      if (overlapX > 0 && overlapY > 0) faults.push(`"${text}" overlaps "${other.text}"`);
    }
    textBoxes.push({ text, bounds });
  }
  return faults;
}

test.each([
  [320, 640],
  [390, 780],
  [844, 390],
  [820, 1180],
  [940, 600],
  [1440, 900],
])('at %d×%d the panel fits, with 44-point targets and whole labels', async (width, height) => {
  const page = await openApp({ viewport: { width, height } });
  expect(await page.evaluate(findLayoutFaults)).toEqual([]);

  // The fullest state: the longest factory name, a song, and each tab in turn.
  await pressButton(page, 'Next preset');
  await importSong(page, createToneFile(440, 1));
  expect(await page.evaluate(findLayoutFaults)).toEqual([]);
  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
    expect(await page.evaluate(findLayoutFaults)).toEqual([]);
  }
});
