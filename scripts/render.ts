import { existsSync, realpathSync } from 'node:fs';
import { renderEffect } from './engine/renderEffect';
import { readWavFile, writeWavFile } from './engine/wavFile';
import { runMain } from './process/runMain';
import { resolveUserPath } from './process/resolveUserPath';
import { parseRenderArgs } from './render/parseRenderArgs';

/** A RIFF file holds 4 GiB, header included, and a frame takes 8 bytes. */
const MAX_FRAME_COUNT = 2 ** 29 - 16;

runMain(async () => {
  const request = parseRenderArgs(process.argv.slice(2));
  const inputPath = resolveUserPath(request.inputPath);
  const outputPath = resolveUserPath(request.outputPath);
  const input = await readWavFile(inputPath);
  if (existsSync(outputPath) && realpathSync(outputPath) === realpathSync(inputPath)) {
    throw new Error(`The output ${outputPath} would overwrite the input.`);
  }

  const { sampleRate } = input;
  const lengthSec = request.lengthSec ?? input.left.length / sampleRate;
  const frameCount = Math.round(lengthSec * sampleRate);
  if (frameCount < 1 || frameCount > MAX_FRAME_COUNT) {
    throw new Error(
      `A length of ${lengthSec} s is ${frameCount} frames: expected 1 to ${MAX_FRAME_COUNT}.`,
    );
  }

  const { left, right } = renderEffect({ ...request, input, sampleRate, lengthSec });
  await writeWavFile(outputPath, { left, right, sampleRate });
});
