import pLimit from 'p-limit';
import { Linking } from 'react-native';
import Share from 'react-native-share';

import { createNativeEngine } from '../../audio/native/createNativeEngine';
import { createKeyValueStorage } from '../asyncStorage';
import type { StandaloneServices } from '../Services';
import { nativePresetFiles } from './presetFiles';

/** React Native's own `Share` sends only text on Android. */
async function shareFile(uri: string): Promise<void> {
  const type = uri.endsWith('.m4a') ? 'audio/mp4' : 'audio/wav';
  await Share.open({ url: uri, type, failOnCancel: false });
}

export function createNativeServices(): StandaloneServices {
  // The app is one process with one window, so a queue is the whole storage lock.
  const enqueue = pLimit(1);
  return {
    kind: 'standalone',
    engine: createNativeEngine(),
    storage: createKeyValueStorage((_name, task) => enqueue(task)),
    presetFiles: nativePresetFiles,
    shareFile,
    openSettings: () => void Linking.openSettings(),
  };
}
