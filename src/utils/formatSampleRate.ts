export function formatSampleRate(sampleRate: number): string {
  return `${sampleRate / 1000} kHz`;
}
