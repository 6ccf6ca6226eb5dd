import type { PcmSampleFormat } from './PcmLayout';

function createSampleReader(view: DataView, format: PcmSampleFormat): (offset: number) => number {
  const { encoding, bytesPerSample, littleEndian } = format;
  if (encoding === 'unsigned') return (offset) => view.getUint8(offset) / 2 ** 7 - 1;
  if (encoding === 'float') {
    return bytesPerSample === 4
      ? (offset) => view.getFloat32(offset, littleEndian)
      : (offset) => view.getFloat64(offset, littleEndian);
  }
  switch (bytesPerSample) {
    case 1:
      return (offset) => view.getInt8(offset) / 2 ** 7;
    case 2:
      return (offset) => view.getInt16(offset, littleEndian) / 2 ** 15;
    case 3:
      return littleEndian
        ? (offset) => ((view.getInt16(offset + 1, true) << 8) | view.getUint8(offset)) / 2 ** 23
        : (offset) => ((view.getInt16(offset) << 8) | view.getUint8(offset + 2)) / 2 ** 23;
    default:
      return (offset) => view.getInt32(offset, littleEndian) / 2 ** 31;
  }
}

/** Converts every whole sample in `view` to a float, where 1 is full scale. */
export function decodePcm(view: DataView, format: PcmSampleFormat): Float32Array {
  const { bytesPerSample } = format;
  const readSample = createSampleReader(view, format);
  const samples = new Float32Array(Math.floor(view.byteLength / bytesPerSample));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = readSample(index * bytesPerSample);
  }
  return samples;
}
