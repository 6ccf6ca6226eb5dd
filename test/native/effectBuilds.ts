import { join } from 'node:path';
import { buildCmakeProject } from '../../scripts/process/buildCmakeProject';

function defineSanitizerBuild(sanitizerFlags: string) {
  const flags = `-O2 -gline-tables-only -fno-sanitize-recover=all ${sanitizerFlags}`;
  return {
    CMAKE_BUILD_TYPE: 'None',
    CMAKE_C_COMPILER: 'clang-22',
    CMAKE_CXX_COMPILER: 'clang++-22',
    CMAKE_C_FLAGS: flags,
    CMAKE_CXX_FLAGS: flags,
  };
}

export const BUILDS = {
  release: {},
  baseline: { CMAKE_CXX_FLAGS: '-DNILAS_DISABLE_AVX2' },
  asan: defineSanitizerBuild('-fsanitize=address,undefined -D_GLIBCXX_ASSERTIONS'),
  tsan: defineSanitizerBuild('-fsanitize=thread'),
  rtsan: defineSanitizerBuild('-fsanitize=realtime -DNILAS_REALTIME_SANITIZER'),
  neon: {
    CMAKE_SYSTEM_NAME: 'Linux',
    CMAKE_SYSTEM_PROCESSOR: 'aarch64',
    CMAKE_C_COMPILER: 'aarch64-linux-gnu-gcc',
    CMAKE_CXX_COMPILER: 'aarch64-linux-gnu-g++',
    CMAKE_EXE_LINKER_FLAGS: '-static',
  },
};

/** Builds one program of test/native/CMakeLists.txt and returns its path. */
export function buildEffectProgram(build: keyof typeof BUILDS, target: string): string {
  const buildDirectory = buildCmakeProject({
    sourceDirectory: 'test/native',
    buildName: `cmake/effect-${build}`,
    definitions: BUILDS[build],
    target,
  });
  return join(buildDirectory, target);
}
