import type {
  KeyEvent,
  MidiInput,
  MidiMessage,
  PluginServices,
  PresetFileResult,
  PresetFiles,
  StandaloneServices,
} from '../../src/services/Services';
import { Emitter } from '../../src/utils/Emitter';
import { MemoryStorage } from './MemoryStorage';
import { StandInAudioEngine } from './StandInAudioEngine';
import { StandInEffectEngine } from './StandInEffectEngine';
import { StandInPluginHost } from './StandInPluginHost';

class StandInPresetFiles implements PresetFiles {
  /** What `save` wrote and `open` reads. `null` makes `open` report a cancelled picker. */
  fileText: string | null = null;

  async open(maxByteCount: number): Promise<PresetFileResult> {
    if (this.fileText === null) {
      return { status: 'cancelled' };
    }
    return this.fileText.length > maxByteCount
      ? { status: 'tooLarge' }
      : { status: 'ok', text: this.fileText };
  }

  async save(_fileName: string, text: string): Promise<void> {
    this.fileText = text;
  }
}

class StandInMidiInput implements MidiInput {
  denied = false;
  enabled = false;

  private readonly messages = new Emitter<MidiMessage>();
  readonly onMessage = this.messages.subscribe;

  async enable(): Promise<'ok' | 'denied'> {
    this.enabled = !this.denied;
    return this.denied ? 'denied' : 'ok';
  }

  disable(): void {
    this.enabled = false;
  }

  /** Simulates a message from a MIDI device. */
  receiveMessage(message: MidiMessage): void {
    if (this.enabled) {
      this.messages.emit(message);
    }
  }
}

export function createStandaloneServices(storage = new MemoryStorage()) {
  const keyEvents = new Emitter<KeyEvent>();
  const fileDrops = new Emitter<string>();
  const sharedUris: string[] = [];
  const services = {
    kind: 'standalone',
    engine: new StandInAudioEngine(),
    storage,
    presetFiles: new StandInPresetFiles(),
    midi: new StandInMidiInput(),
    onKey: keyEvents.subscribe,
    onFileDropped: fileDrops.subscribe,
    async shareFile(uri: string) {
      sharedUris.push(uri);
    },
  } satisfies StandaloneServices;
  return { ...services, keyEvents, fileDrops, sharedUris };
}

export function createPluginServices(storage = new MemoryStorage()) {
  const engine = new StandInEffectEngine();
  return {
    kind: 'plugin',
    engine,
    host: new StandInPluginHost(engine),
    storage,
    presetFiles: new StandInPresetFiles(),
  } satisfies PluginServices;
}
