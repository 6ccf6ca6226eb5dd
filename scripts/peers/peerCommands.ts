import { resolve } from 'node:path';
import { captureOutput } from '../process/runCommand';

const PATCH_DIRECTORY = resolve('scripts/peers');

/** An offline render of a stereo 48 kHz WAV file, in blocks of 128 frames. Paths are absolute. */
export interface PeerRender {
  readonly patch: 'copy' | 'freeze' | 'full';
  readonly inputPath: string;
  readonly outputPath: string;
  readonly tapSec: number;
  readonly lengthSec: number;
}

export type CreatePeerCommand = (render: PeerRender) => string[];

/** Writes the score beside the output, and returns the command line that renders it. */
export const createSuperColliderCommand: CreatePeerCommand = (render) => {
  const { patch, inputPath, outputPath, tapSec, lengthSec } = render;
  const scorePath = `${outputPath}.${patch}.osc`;
  captureOutput(
    'sclang',
    [`${PATCH_DIRECTORY}/freeze.scd`, scorePath, patch, `${tapSec}`, `${lengthSec}`],
    { QT_QPA_PLATFORM: 'offscreen', QTWEBENGINE_DISABLE_SANDBOX: '1' },
  );
  const formatArgs = '48000 WAV float -i 2 -o 2 -z 128'.split(' ');
  return ['scsynth', '-N', scorePath, inputPath, outputPath, ...formatArgs];
};

export const createCsoundCommand: CreatePeerCommand = (render) => [
  'csound',
  `${PATCH_DIRECTORY}/freeze.csd`,
  `--input=${render.inputPath}`,
  `--output=${render.outputPath}`,
  `--omacro:AT=${render.tapSec}`,
  `--omacro:LENGTH=${render.lengthSec}`,
  `--omacro:${render.patch.toUpperCase()}=1`,
];
