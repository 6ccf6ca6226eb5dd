export interface PcmSampleFormat {
  readonly encoding: 'signed' | 'unsigned' | 'float';
  readonly bytesPerSample: number;
  readonly littleEndian: boolean;
}

/** Where a file's interleaved samples are. `frameCount` counts only what the file really holds. */
export interface PcmLayout extends PcmSampleFormat {
  readonly sampleRate: number;
  readonly channelCount: number;
  readonly frameCount: number;
  readonly dataOffset: number;
}
