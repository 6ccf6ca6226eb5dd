import { MAX_LAYER_COUNT } from '../../constants/engine';
import type { ParameterSet } from '../../constants/parameters';
import { PAD_STRINGS } from '../../constants/strings/mainPanel';

/** A plugin's input counts as `playing`, since its host owns the transport. */
export type InputState = 'playing' | 'stopped' | 'interrupted';

export interface PadState extends Pick<
  ParameterSet,
  'mode' | 'layer' | 'momentary' | 'autoFreeze'
> {
  readonly inputState: InputState;
  readonly frozen: boolean;
  readonly layerCount: number;
  readonly clearing: boolean;
  readonly pressed: boolean;
  readonly longPressing: boolean;
  readonly silentTap: boolean;
}

interface PadStatus {
  readonly status: string;
  /** What to do next. */
  readonly hint: string;
  readonly warning?: boolean;
}

function getSilentTapStatus({ inputState }: PadState): PadStatus {
  const texts = inputState === 'playing' ? PAD_STRINGS.silentTap : PAD_STRINGS.stoppedTap;
  return { ...texts, warning: true };
}

function getSmearStatus({ pressed, inputState, layerCount }: PadState): PadStatus {
  if (pressed) return PAD_STRINGS.smearPressed;
  const texts = inputState === 'playing' ? PAD_STRINGS.smearReady : PAD_STRINGS.smearNothingPlaying;
  // Captured layers keep sounding in Smear.
  return layerCount > 0 ? { ...texts, status: PAD_STRINGS.describeLayers(layerCount) } : texts;
}

function getHoldStatus({ layer, layerCount }: PadState): PadStatus {
  const status = PAD_STRINGS.describeLayers(layerCount);
  if (!layer) return layerCount > 1 ? { ...PAD_STRINGS.holding, status } : PAD_STRINGS.holding;
  const isFull = layerCount === MAX_LAYER_COUNT;
  return { status, hint: isFull ? PAD_STRINGS.replaceLayerHint : PAD_STRINGS.addLayerHint };
}

export function getPadStatus(state: PadState): PadStatus {
  if (state.inputState === 'interrupted') return PAD_STRINGS.interrupted;
  if (state.longPressing) return PAD_STRINGS.longPress;
  if (state.silentTap && !state.clearing) return getSilentTapStatus(state);
  if (state.mode === 'smear') return getSmearStatus(state);
  if (state.frozen) {
    return state.momentary && state.pressed ? PAD_STRINGS.momentaryPressed : getHoldStatus(state);
  }
  if (state.clearing && !state.momentary) return PAD_STRINGS.clearing;
  if (state.inputState === 'stopped') return PAD_STRINGS.nothingPlaying;
  if (state.autoFreeze) return PAD_STRINGS.autoFreeze;
  return state.momentary ? PAD_STRINGS.momentaryReady : PAD_STRINGS.ready;
}
