import { getParameterIndex } from '../../../src/audio/parameterEncoding';
import { decodeText } from '../../../src/audio/plugin/message';
import type { MessageTransport } from '../../../src/audio/plugin/SessionClient';
import type { HostParameterId } from '../../../src/constants/parameters';
import { Emitter } from '../../../src/utils/Emitter';
import { PluginHost } from '../PluginHost';
import { encodeField } from './FakeSession';

/** The real EditorSession and effect in a nilas_session_host process. */
export class NativeSession {
  private readonly host: PluginHost;
  private messages: Emitter<string> | undefined;
  /** What the host was told, as in `['mix begin', 'mix set 0.7', 'mix end']`. */
  readonly edits: string[] = [];
  readonly saveDialogs: { fileName: string; text: string }[] = [];

  constructor(executablePath: string, storageDirectory: string) {
    this.host = new PluginHost([executablePath, storageDirectory]);
  }

  /** Resolves with the messages that the session sent in return. */
  send = (message: string) => this.runCommand('page', message);
  automate = (id: HostParameterId, value: number) =>
    this.runCommand('automate', getParameterIndex(id), value);
  /** Runs one second of a 500 Hz tone through the effect. */
  processTone = (amplitude = 0.25) => this.runCommand('process', amplitude);
  finishSave = (errorText: string) => this.runCommand('finishSave', encodeField(errorText));
  reportStateError = () => this.runCommand('reportStateError');
  losePage = () => this.runCommand('losePage');

  /** Returns the transport of a new page, and disconnects the previous one. */
  openPage(): MessageTransport {
    const messages = new Emitter<string>();
    this.messages = messages;
    return {
      send: (message) => {
        if (this.messages === messages) void this.send(message);
      },
      onMessage: messages.subscribe,
    };
  }

  close(): Promise<void> {
    this.messages = undefined;
    return this.host.close();
  }

  private async runCommand(...words: (string | number)[]): Promise<string[]> {
    const { messages } = this;
    const pageMessages: string[] = [];
    for (const call of await this.host.send<string[]>(...words)) {
      const [target, ...fields] = call.split(' ');
      if (target === 'page') pageMessages.push(fields.join(' '));
      if (target === 'host') this.edits.push(fields.join(' '));
      if (target === 'saveFile') {
        this.saveDialogs.push({ fileName: decodeText(fields[0]), text: decodeText(fields[1]) });
      }
    }
    pageMessages.forEach((message) => messages?.emit(message));
    return pageMessages;
  }
}
