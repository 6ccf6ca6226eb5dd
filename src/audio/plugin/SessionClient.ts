import type { Subscribe, Unsubscribe } from '../../utils/Emitter';
import { decodeText, formatRequest } from './message';

/** Carries messages between the page and the native EditorSession, in order. */
export interface MessageTransport {
  send(message: string): void;
  readonly onMessage: Subscribe<string>;
}

/** The arguments of each request. docs/plugin-editor.md lists the replies. */
interface Requests {
  ready: [];
  beginGesture: [index: number];
  setParameter: [index: number, value: number];
  endGesture: [index: number];
  setPresetId: [presetId: string];
  readSpectrum: [];
  readStorage: [name: string];
  swapStorage: [name: string, expected: Uint8Array, contents: string | Uint8Array];
  saveFile: [fileName: string, contents: string];
  setKeyboardFocus: [hasFocus: 0 | 1];
}

type ReportName = 'parameters' | 'presetId' | 'status' | 'stateError';

interface PendingRequest {
  resolve(fields: string[]): void;
  reject(error: Error): void;
}

/** The page's end of the editor protocol. */
export class SessionClient {
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private nextRequestId = 1;

  constructor(private readonly transport: MessageTransport) {
    this.subscribe('ok', ([id, ...fields]) => this.takePendingRequest(id)?.resolve(fields));
    this.subscribe('error', ([id, text]) =>
      this.takePendingRequest(id)?.reject(new Error(decodeText(text))),
    );
  }

  /** Resolves with the fields of the reply, once the session has carried the request out. */
  request<Command extends keyof Requests>(
    command: Command,
    ...args: Requests[Command]
  ): Promise<string[]> {
    const id = this.nextRequestId++;
    return new Promise((resolve, reject) => {
      this.pendingRequests.set(id, { resolve, reject });
      this.transport.send(formatRequest(id, command, args));
    });
  }

  subscribe(name: ReportName | 'ok' | 'error', listener: (fields: string[]) => void): Unsubscribe {
    return this.transport.onMessage((message) => {
      if (message === name || message.startsWith(`${name} `)) listener(message.split(' ').slice(1));
    });
  }

  private takePendingRequest(idField: string): PendingRequest | undefined {
    const request = this.pendingRequests.get(Number(idField));
    this.pendingRequests.delete(Number(idField));
    return request;
  }
}
