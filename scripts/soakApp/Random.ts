import { createRandom } from '../../test/signal';

/** Seeded choices. */
export class Random {
  private readonly getFraction: () => number;

  constructor(seed: number) {
    this.getFraction = createRandom(seed);
  }

  /** In [min, max). */
  getNumber(min: number, max: number): number {
    return min + (max - min) * this.getFraction();
  }

  /** In [min, max]. */
  getInteger(min: number, max: number): number {
    return Math.floor(this.getNumber(min, max + 1));
  }

  getBoolean(probability = 0.5): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)];
  }
}
