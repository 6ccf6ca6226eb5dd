/**
 * Uses the desktop app's release build at random, on the real engine in Chromium. Fails on an error,
 * a dropout, a bad sample, a stuck state or a leak. Options: `--minutes N`, `--seed N`. Needs `ps`.
 */

import { parseArgs } from 'node:util';

import { buildApp, serveApp } from '../test/e2e/appServer';
import { runInFreshProfile } from './benchApp/runInFreshProfile';
import { parseInteger, parseNumber } from './process/parseArguments';
import { runMain } from './process/runMain';
import { Random } from './soakApp/Random';
import { SoakRun } from './soakApp/SoakRun';

/** A control that does not respond for this long counts as stuck. */
const TIMEOUT_MS = 60_000;

runMain(async () => {
  const { values } = parseArgs({
    options: { minutes: { type: 'string', default: '20' }, seed: { type: 'string', default: '1' } },
  });
  const durationMs = 60_000 * parseNumber('--minutes', values.minutes, 0.1);
  const random = new Random(parseInteger('--seed', values.seed, 0));

  buildApp();
  const server = await serveApp();
  try {
    const faults = await runInFreshProfile(server.url, (page) => {
      page.setDefaultTimeout(TIMEOUT_MS);
      return new SoakRun(page, random).runRounds(durationMs);
    });
    if (faults.length > 0) throw new Error(faults.join('\n'));
    console.log('No faults.');
  } finally {
    await server.close();
  }
});
