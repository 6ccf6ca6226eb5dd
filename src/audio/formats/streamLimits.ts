const MIN_SAMPLE_RATE = 1000;
const MAX_SAMPLE_RATE = 768000;
const MAX_CHANNEL_COUNT = 64;

/** Rejects the values of a corrupt header before they size a buffer or a resampler. */
export function isPlausibleStream(sampleRate: number, channelCount: number): boolean {
  return (
    sampleRate >= MIN_SAMPLE_RATE &&
    sampleRate <= MAX_SAMPLE_RATE &&
    channelCount >= 1 &&
    channelCount <= MAX_CHANNEL_COUNT
  );
}
