/** Encodes interleaved stereo samples into a file as they arrive. */
export interface AudioWriter {
  writeSamples(interleaved: Float32Array): Promise<void> | void;
  finish(): Promise<void> | void;
}
