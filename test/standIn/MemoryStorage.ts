import type { KeyValueStorage } from '../../src/services/Services';

/** Hand one instance to several apps to model several windows, or a restart. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  failReads = false;
  failWrites = false;

  async read(key: string): Promise<string | null> {
    return this.getValue(key);
  }

  async update(key: string, transform: (current: string | null) => string): Promise<void> {
    const value = transform(this.getValue(key));
    if (this.failWrites) {
      throw new Error(`Simulated write failure for key "${key}".`);
    }
    this.values.set(key, value);
  }

  private getValue(key: string): string | null {
    if (this.failReads) {
      throw new Error(`Simulated read failure for key "${key}".`);
    }
    return this.values.get(key) ?? null;
  }
}
