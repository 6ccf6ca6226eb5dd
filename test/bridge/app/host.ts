import { wrap } from 'comlink';

import { createLineEndpoints } from '../lineEndpoints';
import type { VirtualSystem } from '../VirtualSystem';

/** The functions of test/bridge/host/HostFunctions.cpp. */
export interface Host {
  createTurboModule(name: string): object;
  writeLine(line: string): void;
  limitFileSize(byteCount: number): void;
  captureToFile(frameCount: number, path: string, onWritten: () => void): void;
  /** `detail` is the type of an interruption or the reason of a route change. */
  dispatchAudioEvent(name: string, detail: string): void;
  isOutputRunning(): boolean;
  isInputRunning(): boolean;
  setClockSpeed(speed: number): void;
  setInputFrequencies(frequenciesHz: number[]): void;
}

export const { host } = globalThis as unknown as { host: Host };
export const endpoints = createLineEndpoints(host.writeLine);
export const system = wrap<VirtualSystem>(endpoints.system);

function logMessage(...values: unknown[]): void {
  void system.logMessage(values.join(' '));
}

// What React Native adds to a bare JavaScript engine, as far as the app and its libraries use it.
Object.assign(globalThis, {
  receiveLine: endpoints.receiveLine,
  console: { warn: logMessage, error: logMessage },
  setTimeout: (callback: () => void, delayMs: number) => system.waitMs(delayMs).then(callback),
});
