import { readdirSync } from 'node:fs';
import { posix, sep } from 'node:path';

/** Paths are relative to the project's root, so the module does not depend on the checkout's path. */
export const WASM_PATH = 'src/audio/web/wasm/generated/nilas.wasm';
export const HASH_PATH = `${WASM_PATH}.sha256`;
export const OBJECT_DIRECTORY = 'build/wasm';

export const COMPILER = process.env.WASM_CXX ?? 'clang++-19';

const SOURCE_DIRECTORIES = ['cpp/effect/', 'cpp/player/', 'cpp/bindings/wasm/'];
export const AUDIO_API_DIRECTORY = 'node_modules/react-native-audio-api/common/cpp';
const PFFFT_DIRECTORY = `${AUDIO_API_DIRECTORY}/audioapi/libs/pffft`;
const R8BRAIN_DIRECTORY = `${AUDIO_API_DIRECTORY}/audioapi/dsp/r8brain`;
const PFFFT_SOURCE_PATH = `${PFFFT_DIRECTORY}/pffft.c`;
const RESAMPLER_SOURCE_PATH = 'cpp/player/song/Resampler.cpp';

const TARGET_FLAGS = [
  '--target=wasm32-wasi',
  '-O3',
  '-msimd128',
  '-mbulk-memory',
  '-mnontrapping-fptoint',
];
const COMPILE_FLAGS = [
  ...TARGET_FLAGS,
  '-DNDEBUG',
  '-fno-math-errno',
  '-Icpp',
  '-isystemcpp/bindings/wasm/compat',
  `-isystem${AUDIO_API_DIRECTORY}`,
];

const C_FLAGS = [...COMPILE_FLAGS, '-xc', '-DPFFFT_SIMD_SSE'];
export const CXX_FLAGS = [
  ...COMPILE_FLAGS,
  '-std=c++20',
  '-fno-exceptions',
  '-fno-rtti',
  '-Wall',
  '-Wextra',
];
/**
 * r8brain has no SIMD code for wasm. Reassociation lets clang vectorize its interpolator, and its
 * pffft option, which reads arrays of doubles as floats, gives it a SIMD FFT.
 */
const RESAMPLER_FLAGS = [
  ...CXX_FLAGS,
  '-fassociative-math',
  '-fno-signed-zeros',
  '-DR8B_PFFFT=1',
  '-fno-strict-aliasing',
];
export const LINK_FLAGS = [
  ...TARGET_FLAGS,
  '-mexec-model=reactor',
  // With the stack first, an overflow traps instead of overwriting static data.
  '-Wl,-s,--stack-first,-z,stack-size=524288',
];

export function getCompileFlags(sourcePath: string): string[] {
  if (sourcePath === RESAMPLER_SOURCE_PATH) return RESAMPLER_FLAGS;
  return sourcePath.endsWith('.c') ? C_FLAGS : CXX_FLAGS;
}

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
    .map((entry) => posix.join(entry.parentPath.replaceAll(sep, '/'), entry.name));
}

/** Every file whose content can change the module, in a stable order. */
export function listInputFiles(): string[] {
  const projectFiles = listFiles('cpp').filter(
    (path) =>
      SOURCE_DIRECTORIES.some((directory) => path.startsWith(directory)) &&
      !path.endsWith('CMakeLists.txt'),
  );
  return [...projectFiles, ...listFiles(PFFFT_DIRECTORY), ...listFiles(R8BRAIN_DIRECTORY)].sort();
}

export function isTranslationUnit(path: string): boolean {
  return path.endsWith('.cpp') || path === PFFFT_SOURCE_PATH;
}
