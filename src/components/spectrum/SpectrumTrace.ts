import { BIN_COUNT, FRAME_SIZE } from '../../constants/engine';
import { clamp } from '../../utils/clamp';
import type { Size } from '../hooks/useLayoutSize';

const MIN_FREQUENCY_HZ = 30;
const MAX_FREQUENCY_HZ = 20_000;
const OCTAVE_COUNT = Math.log2(MAX_FREQUENCY_HZ / MIN_FREQUENCY_HZ);
const FLOOR_DB = -80;
const CEILING_DB = -10;
/** Music falls with frequency. This slope around 1 kHz draws it roughly level. */
const SLOPE_DB_PER_OCTAVE = 3;
const ATTACK_MS = 25;
const RELEASE_MS = 140;
const COLUMN_WIDTH = 2;
const MAX_COLUMN_COUNT = 320;

/** Path coordinates are integers in this many units per point, which are quick to format and parse. */
export const PATH_UNITS_PER_POINT = 8;

/** From 0 to 1 along the logarithmic axis. */
export function getFrequencyPosition(frequencyHz: number): number {
  return Math.log2(frequencyHz / MIN_FREQUENCY_HZ) / OCTAVE_COUNT;
}

/**
 * The magnitude at a fractional `bin`, on a Catmull-Rom spline through its four neighbours' square
 * roots. Through decibels the spline would overshoot beside an empty bin.
 */
function interpolateMagnitude(magnitudes: Float32Array, bin: number): number {
  const index = Math.floor(bin);
  const t = bin - index;
  const a = Math.sqrt(magnitudes[Math.max(index - 1, 0)]);
  const b = Math.sqrt(magnitudes[index]);
  const c = Math.sqrt(magnitudes[Math.min(index + 1, BIN_COUNT - 1)]);
  const d = Math.sqrt(magnitudes[Math.min(index + 2, BIN_COUNT - 1)]);
  const root = b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
  return Math.max(0, root) ** 2;
}

/** A column narrower than a bin is interpolated. A wider one takes its peak, so no partial is lost. */
function measureColumn(magnitudes: Float32Array, startBin: number, endBin: number): number {
  if (endBin >= BIN_COUNT) return 0;
  if (endBin - startBin < 1) return interpolateMagnitude(magnitudes, (startBin + endBin) / 2);
  let peak = 0;
  for (let bin = Math.ceil(startBin); bin < endBin; bin++) {
    peak = Math.max(peak, magnitudes[bin]);
  }
  return peak;
}

/** Turns successive spectra into an SVG path on a logarithmic axis, smoothed over time. */
export class SpectrumTrace {
  /** Each column's height from 0 to 1. */
  private readonly levels: Float32Array;

  constructor(private readonly size: Size) {
    this.levels = new Float32Array(
      clamp(Math.round(size.width / COLUMN_WIDTH), 2, MAX_COLUMN_COUNT),
    );
  }

  /** Moves the trace towards `magnitudes` by `elapsedMs` and returns its path, or '' for silence. */
  advancePath(magnitudes: Float32Array, sampleRate: number, elapsedMs: number): string {
    this.updateLevels(magnitudes, sampleRate, elapsedMs);
    return this.buildPath();
  }

  private updateLevels(magnitudes: Float32Array, sampleRate: number, elapsedMs: number): void {
    const { levels } = this;
    const attack = 1 - Math.exp(-elapsedMs / ATTACK_MS);
    const release = 1 - Math.exp(-elapsedMs / RELEASE_MS);
    const octavesPerColumn = OCTAVE_COUNT / (levels.length - 1);
    const columnRatio = 2 ** octavesPerColumn;
    let startBin = (MIN_FREQUENCY_HZ * FRAME_SIZE) / sampleRate / Math.sqrt(columnRatio);
    let slopeDb = SLOPE_DB_PER_OCTAVE * Math.log2(MIN_FREQUENCY_HZ / 1000);
    for (let column = 0; column < levels.length; column++) {
      const magnitude = measureColumn(magnitudes, startBin, startBin * columnRatio);
      const decibels = 20 * Math.log10(magnitude) + slopeDb;
      const target = clamp((decibels - FLOOR_DB) / (CEILING_DB - FLOOR_DB), 0, 1);
      levels[column] += (target - levels[column]) * (target > levels[column] ? attack : release);
      startBin *= columnRatio;
      slopeDb += SLOPE_DB_PER_OCTAVE * octavesPerColumn;
    }
  }

  private buildPath(): string {
    const { levels } = this;
    if (levels.every((level) => level < 0.005)) return '';
    // The outline closes outside the view, so that only the curve's stroke shows.
    const margin = 2 * PATH_UNITS_PER_POINT;
    const width = this.size.width * PATH_UNITS_PER_POINT + 2 * margin;
    const baseline = this.size.height * PATH_UNITS_PER_POINT + margin;
    let path = `M${-margin} ${baseline}`;
    for (let column = 0; column < levels.length; column++) {
      const x = Math.round((column * width) / (levels.length - 1)) - margin;
      path += `L${x} ${Math.round(baseline * (1 - levels[column]))}`;
    }
    return `${path}V${baseline}Z`;
  }
}
