import {
  MIDI_CONTROL_CHANGE,
  MIDI_NOTE_ON,
  MIDI_SWITCH_ON,
  MIDI_TYPE_MASK,
} from '../../constants/midi';
import { DEFAULT_PARAMS, type ParameterSet } from '../../constants/parameters';
import { Emitter } from '../../utils/Emitter';
import { ObservableState } from '../../utils/ObservableState';
import type { PlaybackState } from '../AudioEngine';
import { EMPTY_HOLD_STATE, type FreezeControl, type HoldState } from '../EffectEngine';
import { encodeParams } from '../parameterEncoding';
import type { CommandSender } from './CommandSender';
import type { PlayerStatus } from './status';

function isMidiPress(status: number, value: number): boolean {
  const type = status & MIDI_TYPE_MASK;
  return (
    (type === MIDI_NOTE_ON && value > 0) ||
    (type === MIDI_CONTROL_CHANGE && value >= MIDI_SWITCH_ON)
  );
}

/**
 * The effect's parameters and presses, and the hold state that it reports back. Presses are dropped
 * during an interruption: a suspended audio thread would apply them on resuming and lose the hold.
 */
export class EffectControls {
  readonly hold = new ObservableState<HoldState>(EMPTY_HOLD_STATE);

  private readonly silentCapture = new Emitter();
  readonly onSilentCapture = this.silentCapture.subscribe;

  private params = DEFAULT_PARAMS;
  private silentCaptureCount = 0;

  constructor(
    private readonly commands: CommandSender,
    private readonly playback: ObservableState<PlaybackState>,
  ) {}

  getParams(): ParameterSet {
    return this.params;
  }

  setParams(params: ParameterSet): void {
    const previous = encodeParams(this.params);
    this.params = params;
    encodeParams(params)
      .filter(({ value }, row) => value !== previous[row].value)
      .forEach(({ index, value }) => this.commands.send('setParameter', index, value));
  }

  pressFreeze(control: FreezeControl): void {
    if (this.playback.get().interrupted) {
      this.silentCapture.emit();
      return;
    }
    this.commands.send(control === 'pad' ? 'pressPad' : 'pressPedal');
  }

  sendMidi(status: number, data1: number, data2: number): void {
    if (this.playback.get().interrupted && isMidiPress(status, data2)) return;
    this.commands.send('sendMidi', status, data1, data2);
  }

  handleStatus(status: PlayerStatus): void {
    this.hold.update({
      frozen: status.frozen !== 0,
      layerCount: status.layerCount,
      clearing: status.clearing !== 0,
      canUndo: status.canUndo !== 0,
    });
    if (status.silentCaptureCount !== this.silentCaptureCount) {
      this.silentCaptureCount = status.silentCaptureCount;
      this.silentCapture.emit();
    }
  }
}
