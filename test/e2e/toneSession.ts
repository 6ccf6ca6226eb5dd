import type { Page } from 'playwright-core';

import { importSong } from './appActions';
import { createToneFile } from './audioFiles';
import { recordOutput } from './outputTap';
import { getKnob } from './panelActions';

export const TONE_HZ = 440;
export const TONE_DURATION_SEC = 30;

/** Selects a steady tone with Mix at 100 % and no reverb, so that the output is the hold alone. */
export async function loadToneWetOnly(page: Page): Promise<void> {
  await importSong(page, createToneFile(TONE_HZ, TONE_DURATION_SEC));
  for (const [name, key] of Object.entries({ Mix: 'End', Reverb: 'Home', Motion: 'Home' })) {
    const knob = getKnob(page, name);
    await knob.press(key);
    await knob.blur();
  }
}

/** The tone is inaudible until it is frozen, so the song's position tells that it is playing. */
export async function waitForToneHistory(page: Page): Promise<void> {
  const position = page.getByRole('slider', { name: 'Song position' });
  await position.and(page.locator(':not([aria-valuenow="0"])')).waitFor();
}

/** Skips the latency and the crossfade that follow a gesture. */
export async function recordSettledOutput(page: Page): Promise<Float32Array> {
  await recordOutput(page, 0.5);
  return (await recordOutput(page, 0.5)).left;
}
