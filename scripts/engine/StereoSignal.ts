/** Two channels of equal length. */
export interface StereoSignal {
  readonly left: Float32Array;
  readonly right: Float32Array;
}

/** A mono signal goes to both channels. */
export function toStereo(signal: Float32Array | StereoSignal): StereoSignal {
  return 'left' in signal ? signal : { left: signal, right: signal };
}
