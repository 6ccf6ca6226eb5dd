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
}

function getSmearStatus({ pressed, inputState }: PadState): PadStatus {
  if (pressed) return PAD_STRINGS.smearPressed;
  return inputState === 'playing' ? PAD_STRINGS.smearReady : PAD_STRINGS.smearNothingPlaying;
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
  if (state.silentTap && !state.clearing) return PAD_STRINGS.silentTap;
  if (state.mode === 'smear') {
    const smearStatus = getSmearStatus(state);
    // Captured layers keep sounding in Smear.
    const showsLayers = state.layerCount > 0 && !state.pressed;
    return showsLayers
      ? { ...smearStatus, status: PAD_STRINGS.describeLayers(state.layerCount) }
      : smearStatus;
  }
  if (state.frozen) {
    return state.momentary && state.pressed ? PAD_STRINGS.momentaryPressed : getHoldStatus(state);
  }
  if (state.clearing && !state.momentary) return PAD_STRINGS.clearing;
  if (state.inputState === 'stopped') return PAD_STRINGS.nothingPlaying;
  if (state.autoFreeze) return PAD_STRINGS.autoFreeze;
  return state.momentary ? PAD_STRINGS.momentaryReady : PAD_STRINGS.ready;
}
