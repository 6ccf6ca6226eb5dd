/** The AudioWorklet's entry: runs the C++ player on the browser's audio thread. */

import { describeError } from '../../../utils/describeError';
import type { Command } from '../../player/protocol';
import { instantiatePlayerWasm } from '../wasm/playerExports';
import { WasmPlayer } from '../wasm/WasmPlayer';
import {
  PROCESSOR_NAME,
  type ProcessorEvent,
  type ProcessorOptions,
  type ProcessorRequest,
} from './messages';
import { RecordingSender } from './RecordingSender';
import { SongReceiver } from './SongReceiver';

// The worklet's globals, whose published types conflict with TypeScript's DOM library.
declare const sampleRate: number;
declare const AudioWorkletProcessor: new () => { readonly port: MessagePort };
declare function registerProcessor(name: string, processorClass: unknown): void;

class PlayerProcessor extends AudioWorkletProcessor {
  private readonly player: WasmPlayer;
  private readonly pendingCommands: Command[] = [];
  private song: SongReceiver | null = null;
  private recording: RecordingSender | null = null;

  constructor({ processorOptions }: { processorOptions: ProcessorOptions }) {
    super();
    this.player = new WasmPlayer(instantiatePlayerWasm(processorOptions.module), sampleRate);
    this.port.onmessage = ({ data }: MessageEvent<ProcessorRequest>) => {
      try {
        this.handleRequest(data);
      } catch (error) {
        // The browser raises `processorerror` only for the constructor and `process`.
        this.postEvent({ type: 'failed', detail: describeError(error) });
      }
    };
  }

  process([input]: Float32Array[][], [[left, right]]: Float32Array[][]): boolean {
    while (this.pendingCommands.length > 0 && this.player.pushCommand(this.pendingCommands[0])) {
      this.pendingCommands.shift();
    }
    this.song?.pushPendingChunks();
    if (this.player.process(input, left, right)) this.postSnapshot();
    this.recording?.handleRenderedFrames(left.length);
    return true;
  }

  private handleRequest(request: ProcessorRequest): void {
    switch (request.type) {
      case 'command':
        this.pendingCommands.push(request.command);
        break;
      case 'receiveSong':
        this.song?.close();
        this.song = new SongReceiver(this.player, request.port);
        break;
      case 'sendHold': {
        const hold = this.player.readHold(request.holdKind);
        request.port.postMessage(hold, [hold.buffer]);
        break;
      }
      case 'startRecording':
        this.recording = new RecordingSender(this.player, request.port);
        break;
      case 'stopRecording':
        this.recording?.stop();
        this.recording = null;
        break;
    }
  }

  private postSnapshot(): void {
    const status = this.player.readStatus();
    const { live, held } = this.player.readSpectrum();
    const buffers = [status.buffer, live.buffer, held.buffer];
    this.postEvent({ type: 'snapshot', status, live, held }, buffers);
  }

  private postEvent(event: ProcessorEvent, transfer: Transferable[] = []): void {
    this.port.postMessage(event, transfer);
  }
}

registerProcessor(PROCESSOR_NAME, PlayerProcessor);
