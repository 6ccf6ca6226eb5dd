import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;

/** Repeats `assertion` until it passes and returns its result. Rethrows its failure on timeout. */
export async function waitFor<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
