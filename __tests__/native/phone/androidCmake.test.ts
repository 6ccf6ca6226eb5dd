import { existsSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

import { buildCmakeProject } from '../../../scripts/process/buildCmakeProject';
import { captureOutput } from '../../../scripts/process/runCommand';
import { runAndroidCodegen } from '../../../test/phone/codegen';
import { listCaptures, readText } from '../../../test/phone/projectFiles';

const APP_BUILD_DIRECTORY = resolve('build/phone/armv7/app');

let buildDirectory: string;
/** The file names on libappmodules.so's link line, in order. */
let linkedLibraries: string[];

beforeAll(() => {
  runAndroidCodegen(APP_BUILD_DIRECTORY);
  buildDirectory = buildCmakeProject({
    sourceDirectory: 'android/app/src/main/jni',
    buildName: 'phone/armv7',
    target: 'nilas_native',
    definitions: {
      CMAKE_BUILD_TYPE: 'RelWithDebInfo',
      CMAKE_CXX_FLAGS_RELWITHDEBINFO: '-DNDEBUG',
      CMAKE_PREFIX_PATH: resolve('test/phone/prefab'),
      CMAKE_TOOLCHAIN_FILE: resolve('test/phone/Armv7Toolchain.cmake'),
      PROJECT_BUILD_DIR: APP_BUILD_DIRECTORY,
      REACT_ANDROID_DIR: resolve('node_modules/react-native/ReactAndroid'),
    },
  });
  const query = ['-t', 'commands', '-s', 'libappmodules.so'];
  linkedLibraries = captureOutput('ninja', ['-C', buildDirectory, ...query])
    .split(/\s+/)
    .filter((argument) => /\/lib[\w-]+\.(a|so)$/.test(argument))
    .map((path) => basename(path));
});

test("the app's CMake project compiles the engine and its modules for 32-bit ARM", () => {
  expect(existsSync(join(buildDirectory, 'nilas/libnilas_native.a'))).toBe(true);
});

test("the linker finds our optimized pffft before react-native-audio-api's", () => {
  const providers = ['libnilas_effect.a', 'libreact-native-audio-api.so'];
  expect(linkedLibraries.filter((name) => providers.includes(name))).toEqual(providers);
});

test('Gradle expects a second copy of exactly the libraries that CMake imports', () => {
  const pickFirsts = listCaptures(readText('android/app/build.gradle'), /"\*\*\/(.+\.so)"/g);
  expect(linkedLibraries.filter((name) => name.endsWith('.so'))).toEqual(pickFirsts);
});
