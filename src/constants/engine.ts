/** Fixed figures of the effect. `npm run generate` copies them into the C++ header. */

export const FRAME_SIZE = 2048;
export const HOP_SIZE = 512;
export const BIN_COUNT = FRAME_SIZE / 2 + 1;
export const LATENCY_SAMPLES = 2048;
export const MAX_LAYER_COUNT = 8;
export const LONG_PRESS_MS = 700;
