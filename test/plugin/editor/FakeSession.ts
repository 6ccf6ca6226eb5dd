import { encodeValue, getParameterIndex } from '../../../src/audio/parameterEncoding';
import { SessionClient, type MessageTransport } from '../../../src/audio/plugin/SessionClient';
import { BIN_COUNT } from '../../../src/constants/engine';
import { PARAMETERS, type HostParameterId } from '../../../src/constants/parameters';
import { createPluginServices } from '../../../src/services/plugin/createPluginServices';
import { Emitter } from '../../../src/utils/Emitter';

export const encodeField = (data: string | Uint8Array) => Buffer.from(data).toString('base64');

const SILENT_SPECTRUM = encodeField(new Uint8Array(BIN_COUNT * Float32Array.BYTES_PER_ELEMENT));

export function getTapEdits(id: HostParameterId): string[] {
  return [`${id} begin`, `${id} set 1`, `${id} set 0`, `${id} end`];
}

export function connectServices(transport: MessageTransport) {
  return createPluginServices(new SessionClient(transport), async () => ({ status: 'cancelled' }));
}

/** Stands in for the native EditorSession in tests that compile no C++. */
export class FakeSession implements MessageTransport {
  private readonly messages = new Emitter<string>();
  readonly onMessage = this.messages.subscribe;
  readonly commands: string[] = [];
  /** What the host would be told, as in `['mix begin', 'mix set 0.7', 'mix end']`. */
  readonly edits: string[] = [];
  initialStatus = [0, 0, 0, 0, 0];
  /** Requests wait for this, as they do for a busy host. */
  availability = Promise.resolve();

  /** Each returns the fields of its reply, or throws for an error reply. */
  readonly handlers: Record<string, (...fields: string[]) => (string | number)[]> = {
    ready: () => this.reportInitialState(),
    beginGesture: (index) => this.recordEdit(index, 'begin'),
    setParameter: (index, value) => this.recordEdit(index, `set ${value}`),
    endGesture: (index) => this.recordEdit(index, 'end'),
    readSpectrum: () => [48000, SILENT_SPECTRUM, SILENT_SPECTRUM],
    readStorage: () => [''],
    swapStorage: () => [1],
    saveFile: () => [],
    setKeyboardFocus: () => [],
    setPresetId: (presetId) => {
      this.report('presetId', presetId);
      return [];
    },
  };

  async send(message: string): Promise<void> {
    await this.availability;
    const [id, command, ...fields] = message.split(' ');
    this.commands.push(command);
    try {
      this.report('ok', id, ...this.handlers[command](...fields));
    } catch (error) {
      this.report('error', id, encodeField((error as Error).message));
    }
  }

  report(...fields: (string | number)[]): void {
    this.messages.emit(fields.join(' '));
  }

  automate(id: HostParameterId, value: number): void {
    this.report('parameters', getParameterIndex(id), value);
  }

  private reportInitialState(): [] {
    const pairs = PARAMETERS.flatMap((row, index) => [index, encodeValue(row, row.default)]);
    this.report('parameters', ...pairs);
    this.report('presetId', encodeField('factory/default'));
    this.report('status', ...this.initialStatus);
    return [];
  }

  private recordEdit(index: string, action: string): [] {
    this.edits.push(`${PARAMETERS[Number(index)].id} ${action}`);
    return [];
  }
}
