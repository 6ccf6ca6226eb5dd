import { SOURCES } from '../../src/audio/AudioEngine';
import { EXPORT_SAMPLE_RATE } from '../../src/audio/exportRules';
import {
  ALL_INPUT_CHANNELS,
  COMMAND_ARGUMENTS,
  COMMAND_NAMES,
  EXPORT_HEADER_FIELDS,
  GESTURE_ACTIONS,
  GESTURE_FIELDS,
  GESTURE_LOG_SIZE,
  HOLD_KINDS,
  STATUS_FIELDS,
  STATUS_LENGTH,
} from '../../src/audio/player/protocol';
import { formatEnum, formatHeader } from './cppSyntax';

function formatDoubleFields(names: readonly string[]): string[] {
  return names.map((name) => `  double ${name} = 0.0;`);
}

export function formatPlayerHeader(): string {
  return formatHeader(
    ['<array>', '<cstdint>'],
    [
      `inline constexpr int kAllInputChannels = ${ALL_INPUT_CHANNELS};`,
      `inline constexpr int kExportSampleRate = ${EXPORT_SAMPLE_RATE};`,
      `inline constexpr int kGestureLogSize = ${GESTURE_LOG_SIZE};`,
      `inline constexpr int kStatusLength = ${STATUS_LENGTH};`,
      '',
      ...COMMAND_NAMES.map((name) => `/// ${name}(${COMMAND_ARGUMENTS[name].join(', ')})`),
      formatEnum('CommandType', COMMAND_NAMES),
      formatEnum('Source', SOURCES),
      formatEnum('GestureAction', GESTURE_ACTIONS),
      formatEnum('HoldKind', HOLD_KINDS),
      '',
      'struct GestureRecord {',
      ...formatDoubleFields(GESTURE_FIELDS),
      '};',
      '',
      'struct PlayerStatus {',
      ...formatDoubleFields(STATUS_FIELDS),
      '  std::array<GestureRecord, kGestureLogSize> gestures{};',
      '};',
      'static_assert(sizeof(PlayerStatus) == kStatusLength * sizeof(double));',
      '',
      'struct ExportHeader {',
      ...formatDoubleFields(EXPORT_HEADER_FIELDS),
      '};',
    ],
  );
}
