import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** `microphoneFile` is a 16-bit WAV that Chromium loops as its input device. */
export function getLaunchOptions(microphoneFile?: string): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--autoplay-policy=document-user-activation-required',
      '--use-fake-device-for-media-stream',
      ...(microphoneFile ? [`--use-file-for-fake-audio-capture=${microphoneFile}`] : []),
    ],
  };
}
