import { join } from 'node:path';

import { buildCmakeProject } from '../../scripts/process/buildCmakeProject';
import { captureOutput } from '../../scripts/process/runCommand';

export interface BridgeBuild {
  readonly hostPath: string;
  readonly bundleSource: string;
}

/** NILAS_BRIDGE_SANITIZER takes a value of Clang's -fsanitize, such as `address` or `thread`. */
export function buildBridge(): BridgeBuild {
  const sanitizer = process.env.NILAS_BRIDGE_SANITIZER;
  const flags = sanitizer ? `-fsanitize=${sanitizer} -gline-tables-only` : '';
  const buildDirectory = buildCmakeProject({
    sourceDirectory: 'test/bridge/host',
    buildName: sanitizer ? `bridge-${sanitizer}` : 'bridge',
    definitions: {
      CMAKE_C_COMPILER: 'clang-22',
      CMAKE_CXX_COMPILER: 'clang++-22',
      CMAKE_C_FLAGS: flags,
      CMAKE_CXX_FLAGS: flags,
    },
  });

  const bundleSource = captureOutput('node_modules/.bin/esbuild', [
    'test/bridge/app/main.ts',
    '--bundle',
    '--external:react-native',
    '--main-fields=react-native,module,main',
    '--conditions=react-native',
    '--resolve-extensions=.native.ts,.native.js,.ts,.tsx,.js',
    '--loader:.png=empty',
    '--loader:.js=jsx',
  ]);
  return { hostPath: join(buildDirectory, 'bridge_host'), bundleSource };
}
