import type { AudioEngine } from '../../src/audio/AudioEngine';

export interface ContractSubject {
  readonly engine: AudioEngine;
  /** For `openSong`: a steady tone of 5 to 10 s, a text file named .wav, and a file that is gone. */
  readonly songUri: string;
  readonly notAudioUri: string;
  readonly missingUri: string;
  /** Resolves after about `durationSec` of audio time, or of real time while audio is suspended. */
  advanceTime(durationSec: number): Promise<void> | void;
  /** As a phone call would. */
  interrupt(): Promise<void> | void;
  denyMicrophone(): Promise<void> | void;
  /** Makes every later write of an export fail. */
  fillDisk(): Promise<void> | void;
}

/** By description. Each case takes a new subject and throws to fail. */
export type ContractCases = Readonly<Record<string, (subject: ContractSubject) => Promise<void>>>;
