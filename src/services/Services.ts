import type { AudioEngine } from '../audio/AudioEngine';
import type { EffectEngine } from '../audio/EffectEngine';
import type { ParameterId, ParameterSet } from '../constants/parameters';
import type { Subscribe } from '../utils/Emitter';

/** Both methods reject when the underlying read or write fails. */
export interface KeyValueStorage {
  read(key: string): Promise<string | null>;
  /**
   * Reads, transforms and writes with no write by another window or plugin instance in between.
   * `transform` may run more than once. Nothing is written if the read fails or `transform` throws.
   */
  update(key: string, transform: (current: string | null) => string): Promise<void>;
}

export type PresetFileResult =
  { readonly status: 'ok'; readonly text: string } | { readonly status: 'tooLarge' | 'cancelled' };

/** Moves user presets to and from a file that the user chooses. Rejects on an I/O failure. */
export interface PresetFiles {
  open(maxByteCount: number): Promise<PresetFileResult>;
  save(fileName: string, text: string): Promise<void>;
}

export type MidiMessage = readonly [status: number, data1: number, data2: number];

export interface MidiInput {
  /** Asks for access, so call it only when the user turns MIDI on. */
  enable(): Promise<'ok' | 'denied'>;
  disable(): void;
  readonly onMessage: Subscribe<MidiMessage>;
}

/** A key that no focused control consumed. Auto-repeat is filtered out. */
export interface KeyEvent {
  /** A `KeyboardEvent.key` value, with letters in lower case. */
  readonly key: string;
  readonly pressed: boolean;
  /** On a press: keeps the key and its repeats from also scrolling the page. */
  readonly preventDefault?: () => void;
}

/** The host owns the parameters: an opening editor reads them and writes nothing. */
export interface PluginHost {
  getParams(): ParameterSet;
  getClearOnStart(): boolean;
  setClearOnStart(enabled: boolean): void;
  /** The preset named in this instance's header. It is saved with the host's project. */
  getPresetId(): string | null;
  setPresetId(id: string): void;
  /** Brackets a drag, so that the host records it as one automation gesture. */
  beginGesture(id: ParameterId): void;
  endGesture(id: ParameterId): void;
  /** The host changed something that the getters above return. */
  readonly onChanged: Subscribe;
  /** The host's state was truncated or corrupt. A new listener also learns of an earlier error. */
  readonly onStateError: Subscribe;
}

interface CommonServices {
  readonly storage: KeyValueStorage;
  readonly presetFiles: PresetFiles;
}

export interface StandaloneServices extends CommonServices {
  readonly kind: 'standalone';
  readonly engine: AudioEngine;
  /** Opens the share or save sheet for an export or a recording. Dismissing it is not an error. */
  shareFile(uri: string): Promise<void>;
  /** Absent where an app cannot open its own permission settings. */
  readonly openSettings?: () => void;
  readonly midi?: MidiInput;
  readonly onKey?: Subscribe<KeyEvent>;
  /** Emits a URI for `AudioEngine.openSong`. */
  readonly onFileDropped?: Subscribe<string>;
}

export interface PluginServices extends CommonServices {
  readonly kind: 'plugin';
  readonly engine: EffectEngine;
  readonly host: PluginHost;
}

/** Everything platform-specific. An entry point builds it and hands it to `<App>`. */
export type Services = StandaloneServices | PluginServices;
