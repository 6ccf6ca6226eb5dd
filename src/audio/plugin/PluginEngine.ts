import type { ParameterSet } from '../../constants/parameters';
import { Emitter } from '../../utils/Emitter';
import {
  createSilentSpectrum,
  EMPTY_HOLD_STATE,
  type EffectEngine,
  type HoldState,
  type Spectrum,
} from '../EffectEngine';
import type { HostParameters } from './HostParameters';
import { HostTrigger } from './HostTrigger';
import { decodeFloats } from './message';
import type { SessionClient } from './SessionClient';

/** The effect inside a plugin. Every gesture goes through the host, so that it can be recorded. */
export class PluginEngine implements EffectEngine {
  private readonly holdChanged = new Emitter<HoldState>();
  private readonly silentCapture = new Emitter();
  private readonly freezeTrigger: HostTrigger;
  private readonly clearTrigger: HostTrigger;
  private readonly undoTrigger: HostTrigger;
  private holdState: HoldState = EMPTY_HOLD_STATE;
  /** Unknown until the first report, which may count taps from before the editor opened. */
  private silentCaptureCount: number | undefined;
  private isSpectrumRequested = false;
  private spectrum = createSilentSpectrum(48000);

  readonly onHoldChanged = this.holdChanged.subscribe;
  readonly onSilentCapture = this.silentCapture.subscribe;

  constructor(
    private readonly session: SessionClient,
    private readonly parameters: HostParameters,
  ) {
    this.freezeTrigger = new HostTrigger(session, parameters, 'freeze');
    this.clearTrigger = new HostTrigger(session, parameters, 'clear');
    this.undoTrigger = new HostTrigger(session, parameters, 'undo');
    session.subscribe('status', (fields) => this.receiveStatus(fields.map(Number)));
  }

  setParams(params: ParameterSet): void {
    this.parameters.setParams(params);
  }

  freeze(): void {
    this.freezeTrigger.tap();
  }

  /** The pad acts as a pedal here, so that recorded automation replays what was heard. */
  pressFreeze(): void {
    this.freezeTrigger.press();
  }

  releaseFreeze(): void {
    this.freezeTrigger.release();
  }

  clear(): void {
    this.clearTrigger.tap();
  }

  undo(): void {
    this.undoTrigger.tap();
  }

  getHoldState(): HoldState {
    return this.holdState;
  }

  /** Also requests the next snapshot, so a hidden or slow page is sent no more than it draws. */
  getSpectrum(): Spectrum {
    if (!this.isSpectrumRequested) void this.requestSpectrum();
    return this.spectrum;
  }

  private async requestSpectrum(): Promise<void> {
    this.isSpectrumRequested = true;
    const [sampleRate, live, held] = await this.session.request('readSpectrum');
    this.spectrum = {
      live: decodeFloats(live),
      held: decodeFloats(held),
      sampleRate: Number(sampleRate),
    };
    this.isSpectrumRequested = false;
  }

  private receiveStatus(values: readonly number[]): void {
    const [frozen, clearing, canUndo, layerCount, silentCaptureCount] = values;
    const previousSilentCaptureCount = this.silentCaptureCount ?? silentCaptureCount;
    this.silentCaptureCount = silentCaptureCount;
    this.holdState = {
      frozen: frozen === 1,
      clearing: clearing === 1,
      canUndo: canUndo === 1,
      layerCount,
    };
    this.holdChanged.emit(this.holdState);
    if (silentCaptureCount > previousSilentCaptureCount) this.silentCapture.emit();
  }
}
