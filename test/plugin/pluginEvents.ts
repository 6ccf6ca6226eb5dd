import {
  encodeValue,
  getParameterIndex,
  type ParameterValue,
} from '../../src/audio/parameterEncoding';
import { PARAMETER_BY_ID, type HostParameterId } from '../../src/constants/parameters';

export type HostValues = Partial<Record<HostParameterId, ParameterValue>>;

export interface PluginEvent {
  readonly seconds: number;
  /** The event in the host's command syntax. */
  readonly text: string;
}

const TAP_SECONDS = 0.05;

export function setValues(seconds: number, values: HostValues): PluginEvent[] {
  return (Object.entries(values) as [HostParameterId, ParameterValue][]).map(([id, value]) => ({
    seconds,
    text: `parameter ${getParameterIndex(id)} ${encodeValue(PARAMETER_BY_ID[id], value)}`,
  }));
}

export function tapTrigger(
  seconds: number,
  id: 'freeze' | 'clear' | 'undo',
  durationSeconds = TAP_SECONDS,
): PluginEvent[] {
  return [
    ...setValues(seconds, { [id]: true }),
    ...setValues(seconds + durationSeconds, { [id]: false }),
  ];
}

export function sendMidi(seconds: number, bytes: readonly number[]): PluginEvent[] {
  return [{ seconds, text: `midi ${bytes.join(' ')}` }];
}
