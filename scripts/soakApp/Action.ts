import type { Page } from 'playwright-core';

import type { Random } from './Random';

/** Something that a user does. It starts and ends on the Main Panel, in any state of the app. */
export interface Action {
  /** Its frequency relative to the other actions. */
  readonly weight: number;
  readonly run: (page: Page, random: Random) => Promise<void>;
}
