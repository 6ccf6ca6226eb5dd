import type { Page } from 'playwright-core';

import { pressButton } from './appActions';
import type { FilePayload } from './audioFiles';

/** Playwright's `setFiles` never releases the input or its file, which would read as the app's leak. */
export async function chooseFileWithoutLeak(
  page: Page,
  buttonName: string | RegExp,
  { name, buffer }: FilePayload,
): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const input = (await choosing).element();
  await input.evaluate(
    (element: HTMLInputElement, file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([file.bytes], file.name));
      element.files = transfer.files;
      element.dispatchEvent(new Event('change'));
    },
    { name, bytes: new Uint8Array(buffer) },
  );
  await input.dispose();
}
