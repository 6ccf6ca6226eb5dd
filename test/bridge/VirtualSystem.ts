import { mkdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { VirtualAudioSession } from './VirtualAudioSession';
import { VirtualDocumentPicker } from './VirtualDocumentPicker';

/** The operating system around the app. It outlives a restart of the app. */
export class VirtualSystem {
  readonly audio = new VirtualAudioSession();
  readonly documents = new VirtualDocumentPicker((destination) =>
    destination === 'documentDirectory' ? this.documentDirectory : this.cacheDirectory,
  );

  readonly shareSheet = {
    requests: [] as { url?: string; urls?: string[]; type: string }[],
    isDismissed: false,
    isBase64File: () => false,
    open(request: { type: string }) {
      this.requests.push(request);
      return { success: !this.isDismissed, message: '' };
    },
  };

  readonly storage = {
    values: new Map<string, string>(),
    getValues(_database: string, keys: string[]) {
      return keys.map((key) => ({ key, value: this.values.get(key) }));
    },
    setValues(_database: string, entries: { key: string; value: string }[]) {
      entries.forEach(({ key, value }) => this.values.set(key, value));
    },
  };

  readonly loggedMessages: string[] = [];
  settingsOpenCount = 0;
  /** Android does not run JavaScript timers while the app is in the background. */
  areTimersPaused = false;

  constructor(private containerPath: string) {
    mkdirSync(this.documentDirectory, { recursive: true });
    mkdirSync(this.cacheDirectory);
  }

  get documentDirectory() {
    return join(this.containerPath, 'Documents');
  }

  get cacheDirectory() {
    return join(this.containerPath, 'Caches');
  }

  /** iOS does this when it updates an app. */
  moveContainer() {
    renameSync(this.containerPath, `${this.containerPath} moved`);
    this.containerPath += ' moved';
  }

  openSettings() {
    this.settingsOpenCount += 1;
  }

  logMessage(message: string) {
    this.loggedMessages.push(message);
  }

  waitMs(delayMs: number): Promise<void> {
    return this.areTimersPaused ? new Promise(() => {}) : setTimeout(delayMs);
  }
}
