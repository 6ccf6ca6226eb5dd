/** Builds AIFF, CAF and WAV files chunk by chunk, so that a test can vary any part of them. */

function encodeUint(value: number, byteCount: 2 | 4): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

export function createAiffChunk(tag: string, ...parts: Uint8Array[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([
    Buffer.from(tag),
    encodeUint(body.length, 4),
    body,
    Buffer.alloc(body.length % 2),
  ]);
}

/** Mono at 44.1 kHz. */
export function createCommonChunk(frameCount: number, bitDepth: number, compression = ''): Buffer {
  const rate44100 = Buffer.from('400eac44000000000000', 'hex');
  const fields = [encodeUint(1, 2), encodeUint(frameCount, 4), encodeUint(bitDepth, 2)];
  return createAiffChunk('COMM', ...fields, rate44100, Buffer.from(compression));
}

export function createSoundChunk(samples: Uint8Array, offset = 0): Buffer {
  return createAiffChunk('SSND', encodeUint(offset, 4), Buffer.alloc(4 + offset), samples);
}

export function createAiffFile(formType: 'AIFF' | 'AIFC', ...chunks: Buffer[]): Buffer {
  return createAiffChunk('FORM', Buffer.from(formType), ...chunks);
}

/** Mono at 48 kHz, with the data size left open as a recorder leaves it. */
export function createCafFile(
  samples: Uint8Array,
  { formatId = 'lpcm', flags = 0, bytesPerSample = 2 } = {},
): Buffer {
  const rate48000 = Buffer.from('40e7700000000000', 'hex');
  const fields = [flags, bytesPerSample, 1, 1, bytesPerSample * 8];
  return Buffer.concat([
    Buffer.from('caff\0\x01\0\0desc\0\0\0\0\0\0\0\x20'),
    rate48000,
    Buffer.from(formatId),
    ...fields.map((field) => encodeUint(field, 4)),
    Buffer.from('data'),
    Buffer.alloc(8, 0xff),
    encodeUint(0, 4),
    samples,
  ]);
}

function encodeLittleEndian(...values: number[]): Buffer {
  return Buffer.concat(values.map((value) => encodeUint(value, 4).reverse()));
}

/** Mono, 16 bits, at 48 kHz. `dataSize` is what the header declares. */
export function createWavFile(
  samples: Uint8Array,
  { dataSize = samples.length, isRf64 = false } = {},
): Buffer {
  const unknownSize = 0xffffffff;
  const ds64 = [Buffer.from('ds64'), encodeLittleEndian(28, 0, 0, dataSize, 0, 0, 0, 0)];
  return Buffer.concat([
    Buffer.from(isRf64 ? 'RF64' : 'RIFF'),
    encodeLittleEndian(isRf64 ? unknownSize : Math.min(36 + dataSize, unknownSize)),
    Buffer.from('WAVE'),
    ...(isRf64 ? ds64 : []),
    Buffer.from('fmt '),
    Buffer.from('100000000100010080bb00000077010002001000', 'hex'),
    Buffer.from('data'),
    encodeLittleEndian(isRf64 ? unknownSize : dataSize),
    samples,
  ]);
}
