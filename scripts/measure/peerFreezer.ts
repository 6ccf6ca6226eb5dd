import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Freezer } from '../../test/sound/tuningScenarios';
import { toStereo } from '../engine/StereoSignal';
import { readWavFile, writeWavFile } from '../engine/wavFile';
import type { CreatePeerCommand } from '../peers/peerCommands';
import { captureOutput } from '../process/runCommand';

const WORK_DIRECTORY = 'build/measure';

export function createPeerFreezer(createCommand: CreatePeerCommand): Freezer {
  mkdirSync(WORK_DIRECTORY, { recursive: true });
  const inputPath = resolve(WORK_DIRECTORY, 'input.wav');
  const outputPath = resolve(WORK_DIRECTORY, 'output.wav');
  return async ({ input, sampleRate, tapSec, lengthSec }) => {
    await writeWavFile(inputPath, { ...toStereo(input), sampleRate });
    const [command, ...args] = createCommand({
      patch: 'freeze',
      inputPath,
      outputPath,
      tapSec,
      lengthSec,
    });
    captureOutput(command, args);
    return readWavFile(outputPath);
  };
}
