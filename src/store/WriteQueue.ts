import pLimit from 'p-limit';

/** Writes changes in batches, one batch at a time. A failed batch is retried by the next flush. */
export class WriteQueue<Change> {
  private readonly enqueue = pLimit(1);
  private pendingChanges: readonly Change[] = [];

  constructor(private readonly writeChanges: (changes: readonly Change[]) => Promise<void>) {}

  add(change: Change): void {
    this.pendingChanges = [...this.pendingChanges, change];
  }

  getPendingChanges(): readonly Change[] {
    return this.pendingChanges;
  }

  /** Resolves with whether every change added before the call has been written. */
  flush(): Promise<boolean> {
    return this.enqueue(async () => {
      const changes = this.pendingChanges;
      if (changes.length === 0) {
        return true;
      }
      try {
        await this.writeChanges(changes);
      } catch {
        return false;
      }
      this.pendingChanges = this.pendingChanges.slice(changes.length);
      return true;
    });
  }
}
