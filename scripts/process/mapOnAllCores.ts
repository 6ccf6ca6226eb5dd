import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

/** Starts `runTask` for each item, with at most one task per core running at a time. */
export function mapOnAllCores<Item, Result>(
  items: readonly Item[],
  runTask: (item: Item) => Promise<Result>,
): Promise<Result>[] {
  const limitConcurrency = pLimit(availableParallelism());
  return items.map((item) => limitConcurrency(runTask, item));
}
