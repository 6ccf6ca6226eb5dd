import {
  encodeValue,
  getParameterIndex,
  type ParameterValue,
} from '../../src/audio/parameterEncoding';
import { PARAMETER_BY_ID, type HostParameterId } from '../../src/constants/parameters';

export type HostValues = Partial<Record<HostParameterId, ParameterValue>>;

export interface PluginEvent {
  readonly atSec: number;
  /** The event in the host's command syntax. */
  readonly text: string;
}

const TAP_SEC = 0.05;

export function setValues(atSec: number, values: HostValues): PluginEvent[] {
  return (Object.entries(values) as [HostParameterId, ParameterValue][]).map(([id, value]) => ({
    atSec,
    text: `parameter ${getParameterIndex(id)} ${encodeValue(PARAMETER_BY_ID[id], value)}`,
  }));
}

export function tapTrigger(
  atSec: number,
  id: 'freeze' | 'clear' | 'undo',
  durationSec = TAP_SEC,
): PluginEvent[] {
  return [...setValues(atSec, { [id]: true }), ...setValues(atSec + durationSec, { [id]: false })];
}

export function sendMidi(atSec: number, bytes: readonly number[]): PluginEvent[] {
  return [{ atSec, text: `midi ${bytes.join(' ')}` }];
}
