import type { StereoSignal } from '../../scripts/engine/StereoSignal';

export function interleaveChannels(channels: readonly Float32Array[]): Float32Array {
  const interleaved = new Float32Array(channels.length * channels[0].length);
  channels.forEach((samples, channel) => {
    samples.forEach((sample, frame) => (interleaved[frame * channels.length + channel] = sample));
  });
  return interleaved;
}

export function deinterleaveStereo(interleaved: Float32Array): StereoSignal {
  const [left, right] = [0, 1].map((channel) =>
    new Float32Array(interleaved.length / 2).map((_, frame) => interleaved[2 * frame + channel]),
  );
  return { left, right };
}

/** Copies, because a Buffer's offset need not be a multiple of 4. */
export function convertBytesToSamples(bytes: Uint8Array): Float32Array {
  return new Float32Array(new Uint8Array(bytes).buffer);
}
