import type { ParameterId, ParameterSet } from '../../src/constants/parameters';
import type { PluginHost } from '../../src/services/Services';
import { Emitter } from '../../src/utils/Emitter';
import type { StandInEffectEngine } from './StandInEffectEngine';

/** A host that owns the parameters of `engine`, and rounds them to 32-bit floats as hosts do. */
export class StandInPluginHost implements PluginHost {
  presetId: string | null = null;
  clearOnStart = false;
  /** Such as `begin blur` and `end blur`, in the order received. */
  readonly gestureLog: string[] = [];

  private readonly changed = new Emitter();
  readonly onChanged = this.changed.subscribe;
  readonly stateError = new Emitter();
  readonly onStateError = this.stateError.subscribe;

  constructor(private readonly engine: StandInEffectEngine) {}

  /** Simulates automation, or an edit in the host's own controls. */
  automateParams(changes: Partial<ParameterSet>): void {
    this.engine.params = { ...this.engine.params, ...changes };
    this.changed.emit();
  }

  getParams(): ParameterSet {
    const roundedEntries = Object.entries(this.engine.params).map(([id, value]) => [
      id,
      typeof value === 'number' ? Math.fround(value) : value,
    ]);
    return Object.fromEntries(roundedEntries);
  }

  getClearOnStart(): boolean {
    return this.clearOnStart;
  }

  setClearOnStart(enabled: boolean): void {
    this.clearOnStart = enabled;
  }

  getPresetId(): string | null {
    return this.presetId;
  }

  setPresetId(id: string): void {
    this.presetId = id;
  }

  beginGesture(id: ParameterId): void {
    this.gestureLog.push(`begin ${id}`);
  }

  endGesture(id: ParameterId): void {
    this.gestureLog.push(`end ${id}`);
  }
}
