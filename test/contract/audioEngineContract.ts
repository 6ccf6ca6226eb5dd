import type { ContractCases } from './ContractSubject';
import { EXPORT_CASES } from './exportCases';
import { HOLD_CASES } from './holdCases';
import { INTERRUPTION_CASES } from './interruptionCases';
import { RECORDING_CASES } from './recordingCases';
import { SOURCE_CASES } from './sourceCases';

/**
 * What every `AudioEngine` must do. The cases use no test framework, timer or Node API, so they run
 * under Jest, inside a browser and on JavaScriptCore.
 */
export const AUDIO_ENGINE_CONTRACT: ContractCases = {
  ...HOLD_CASES,
  ...SOURCE_CASES,
  ...INTERRUPTION_CASES,
  ...EXPORT_CASES,
  ...RECORDING_CASES,
};
