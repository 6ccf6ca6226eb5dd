/** An address in the instance's memory. */
export type Pointer = number;

export interface WasmRuntime {
  readonly memory: WebAssembly.Memory;
  /** Runs the static constructors. */
  _initialize(): void;
}

const WASI_ERRNO_NOSYS = 52;

/**
 * Creates an instance of the engine with its own memory, in a worklet, a worker or Node.
 * The C library links a few WASI calls for its abort message; each one reports "not supported".
 */
export function instantiateWasm<Exports>(module: WebAssembly.Module): Exports & WasmRuntime {
  const wasiImports = Object.fromEntries(
    WebAssembly.Module.imports(module).map(({ name }) => [name, () => WASI_ERRNO_NOSYS]),
  );
  const instance = new WebAssembly.Instance(module, { wasi_snapshot_preview1: wasiImports });
  const wasm = instance.exports as unknown as Exports & WasmRuntime;
  wasm._initialize();
  return wasm;
}
