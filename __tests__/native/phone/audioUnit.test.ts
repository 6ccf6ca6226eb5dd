import { join } from 'node:path';

import { buildCmakeProject } from '../../../scripts/process/buildCmakeProject';
import { captureOutput } from '../../../scripts/process/runCommand';

test("the AUv3's portable C++ passes its tests with Clang and libc++, which Xcode also uses", () => {
  const buildDirectory = buildCmakeProject({
    sourceDirectory: 'test/phone',
    buildName: 'phone/auv3',
    definitions: {
      CMAKE_BUILD_TYPE: 'None',
      CMAKE_C_COMPILER: 'clang-19',
      CMAKE_CXX_COMPILER: 'clang++-19',
      CMAKE_CXX_FLAGS: '-stdlib=libc++',
    },
  });
  expect(captureOutput(join(buildDirectory, 'audio_unit_test'))).toContain('Status: SUCCESS');
});
