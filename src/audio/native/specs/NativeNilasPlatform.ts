import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** What only Kotlin and Objective-C can provide. Implemented in android/ and ios/. */
export interface Spec extends TurboModule {
  /**
   * The document picker's `documentDirectory`: Documents on iOS, `filesDir` on Android. It is
   * excluded from backups. On iOS its absolute path changes when the app is updated.
   */
  getDocumentDirectory(): string;
  /** The document picker's `cachesDirectory`: Caches on iOS, `cacheDir` on Android. */
  getCacheDirectory(): string;
  /** iOS: `setPreferredInput:nil`, which the audio library cannot call. Android: does nothing. */
  clearPreferredInput(): Promise<void>;
  /** Android's ACTION_AUDIO_BECOMING_NOISY. iOS never emits it, and reports a route change. */
  readonly onAudioBecomingNoisy: CodegenTypes.EventEmitter<void>;
  /** Android's activity is finishing, and the process may outlive it. iOS never emits it. */
  readonly onAppClosed: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NilasPlatform');
