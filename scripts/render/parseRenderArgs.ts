import { parseArgs } from 'node:util';
import type { ParameterValue } from '../../src/audio/parameterEncoding';
import { DEFAULT_PRESET, FACTORY_PRESETS } from '../../src/constants/factoryPresets';
import { PRESET_PARAMETERS, type Parameter } from '../../src/constants/parameters';
import {
  GESTURES,
  type Gesture,
  type RenderEvent,
  type RenderOptions,
} from '../engine/renderEffect';
import { MAX_BLOCK_SIZE, type EffectParams } from '../engine/WasmEffect';
import { findByName, parseInteger, parseNumber } from '../process/parseArguments';

const GESTURE_NAMES = Object.keys(GESTURES) as Gesture[];

const USAGE = `Usage: npm run render -- IN.wav OUT.wav [--preset NAME] [--set KEY=VALUE]...
  [--at SECONDS:${GESTURE_NAMES.join('|')}|KEY=VALUE]... [--length SECONDS] [--block FRAMES]`;

export interface RenderRequest extends Omit<RenderOptions, 'input' | 'sampleRate'> {
  readonly inputPath: string;
  readonly outputPath: string;
}

function splitOnce(text: string, separator: string, expectedForm: string): [string, string] {
  const index = text.indexOf(separator);
  if (index < 0) throw new Error(`Invalid argument "${text}": expected ${expectedForm}.`);
  return [text.slice(0, index), text.slice(index + 1)];
}

function parseValue(parameter: Parameter, text: string): ParameterValue {
  switch (parameter.kind) {
    case 'number':
      return parseNumber(parameter.id, text, parameter.min, parameter.max);
    case 'choice':
      return findByName(parameter.id, text, parameter.choices, (choice) => choice.value).value;
    default:
      return findByName(parameter.id, text, [true, false], String);
  }
}

function parseAssignment(text: string): EffectParams {
  const [key, value] = splitOnce(text, '=', 'KEY=VALUE');
  const parameter = findByName('parameter', key, PRESET_PARAMETERS, ({ id }) => id);
  return { [parameter.id]: parseValue(parameter, value) };
}

function parseEvent(text: string): RenderEvent {
  const [time, action] = splitOnce(text, ':', 'SECONDS:ACTION');
  return {
    atSec: parseNumber('--at time', time, 0),
    action: action.includes('=')
      ? parseAssignment(action)
      : findByName('--at action', action, GESTURE_NAMES, String),
  };
}

export function parseRenderArgs(args: string[]): RenderRequest {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      preset: { type: 'string', default: DEFAULT_PRESET.name },
      set: { type: 'string', multiple: true, default: [] },
      at: { type: 'string', multiple: true, default: [] },
      length: { type: 'string' },
      block: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help || positionals.length !== 2) throw new Error(USAGE);

  const preset = findByName('--preset', values.preset, FACTORY_PRESETS, ({ name }) => name);
  return {
    inputPath: positionals[0],
    outputPath: positionals[1],
    params: Object.assign({}, preset.params, ...values.set.map(parseAssignment)),
    events: values.at.map(parseEvent),
    lengthSec: values.length === undefined ? undefined : parseNumber('--length', values.length, 0),
    blockSize:
      values.block === undefined
        ? undefined
        : parseInteger('--block', values.block, 1, MAX_BLOCK_SIZE),
  };
}
