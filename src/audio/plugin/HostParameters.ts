import {
  PARAMETERS,
  PRESET_PARAMETERS,
  type HostParameterId,
  type ParameterSet,
} from '../../constants/parameters';
import { Emitter } from '../../utils/Emitter';
import { decodeValue, encodeParams, getParameterIndex } from '../parameterEncoding';
import { HostParameter } from './HostParameter';
import type { SessionClient } from './SessionClient';

/** The page's copy of the host's parameter list. It is filled before `ready` is answered. */
export class HostParameters {
  private readonly changed = new Emitter();
  private readonly parameters: readonly HostParameter[];

  /** The host, not the user, changed a value. */
  readonly onChanged = this.changed.subscribe;

  constructor(session: SessionClient) {
    this.parameters = PARAMETERS.map(
      (_, index) => new HostParameter(session, index, () => this.changed.emit()),
    );
    session.subscribe('parameters', (fields) => this.receiveHostValues(fields.map(Number)));
  }

  getParameter(id: HostParameterId): HostParameter {
    return this.parameters[getParameterIndex(id)];
  }

  getParams(): ParameterSet {
    return Object.fromEntries(
      PRESET_PARAMETERS.map((row) => [
        row.id,
        decodeValue(row, this.getParameter(row.id).getValue()),
      ]),
    ) as ParameterSet;
  }

  /** Writes only the values that differ. */
  setParams(params: ParameterSet): void {
    for (const { index, value } of encodeParams(params)) this.parameters[index].setValue(value);
  }

  private receiveHostValues(indexValuePairs: readonly number[]): void {
    let hasChanged = false;
    for (let offset = 0; offset < indexValuePairs.length; offset += 2) {
      const [index, value] = indexValuePairs.slice(offset, offset + 2);
      if (this.parameters[index].receiveHostValue(value)) hasChanged = true;
    }
    if (hasChanged) this.changed.emit();
  }
}
