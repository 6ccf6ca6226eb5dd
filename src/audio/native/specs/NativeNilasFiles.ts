import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/**
 * File access by absolute path, off the JavaScript thread. Every method rejects on an I/O failure.
 * Implemented by cpp/bindings/native/modules/FilesModule.
 */
export interface Spec extends TurboModule {
  /** Resolves with `null` if the file does not exist. */
  getByteCount(path: string): Promise<number | null>;
  /** For headers. Resolves with fewer than `byteCount` bytes at the end of the file. */
  readBytes(path: string, offset: number, byteCount: CodegenTypes.Int32): Promise<Array<number>>;
  /** Text is UTF-8. */
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Resolves with the names of the entries, or with none if the directory does not exist. */
  listDirectory(path: string): Promise<Array<string>>;
  /** Also creates missing parents. */
  createDirectory(path: string): Promise<void>;
  /** Removes a file, or a directory with its contents, if it exists. */
  removePath(path: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NilasFiles');
