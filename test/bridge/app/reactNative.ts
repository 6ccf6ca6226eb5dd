/**
 * Provides `react-native`, which the test bundle leaves external. The C++ TurboModules are real.
 * Those written in Kotlin and Objective-C forward to the test's VirtualSystem.
 */

import { Emitter } from '../../../src/utils/Emitter';
import { host, system } from './host';

export interface PlatformSettings {
  readonly os: 'ios' | 'android';
  readonly documentDirectory: string;
  readonly cacheDirectory: string;
  readonly preferredSampleRate: number;
}

export const platformSettings = {} as PlatformSettings;
export const platformEvents = { audioBecomingNoisy: new Emitter(), appClosed: new Emitter() };

function createPlatformModule(remoteModule: object, synchronousMethods: object = {}): object {
  return new Proxy(synchronousMethods, {
    get: (target, name) => Reflect.get(name in target ? target : remoteModule, name),
  });
}

const PLATFORM_MODULES: Record<string, object> = {
  AudioAPIModule: createPlatformModule(system.audio, {
    getDevicePreferredSampleRate: () => platformSettings.preferredSampleRate,
  }),
  NilasPlatform: createPlatformModule(system.audio, {
    getDocumentDirectory: () => platformSettings.documentDirectory,
    getCacheDirectory: () => platformSettings.cacheDirectory,
    onAudioBecomingNoisy: platformEvents.audioBecomingNoisy.subscribe,
    onAppClosed: platformEvents.appClosed.subscribe,
  }),
  RNDocumentPicker: createPlatformModule(system.documents),
  RNShare: createPlatformModule(system.shareSheet, { getConstants: () => ({}) }),
  RNAsyncStorage: createPlatformModule(system.storage),
};

function getModule(name: string): object {
  return PLATFORM_MODULES[name] ?? host.createTurboModule(name);
}

const reactNative = {
  TurboModuleRegistry: { get: getModule, getEnforcing: getModule },
  Platform: {
    get OS() {
      return platformSettings.os;
    },
    select: (options: Record<string, unknown>) => options[platformSettings.os] ?? options.default,
  },
  Linking: { openSettings: () => system.openSettings() },
  // The libraries' components are loaded but never rendered.
  StyleSheet: { create: (styles: object) => styles },
};

function requireExternalModule(name: string): object {
  if (name !== 'react-native') throw new Error(`Cannot find module ${name}`);
  return reactNative;
}

Object.assign(globalThis, { require: requireExternalModule });
