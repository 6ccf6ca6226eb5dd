import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { captureOutput } from '../../../scripts/process/runCommand';
import { findPaths, listCaptures, readText } from '../../../test/phone/projectFiles';
import { readTarget } from '../../../test/phone/xcodeProject';

/** Apple ships these parts of libc++ with the system, and only after iOS 15. */
const UNAVAILABLE_HEADER_PATTERN = /#include <(charconv|format|memory_resource|print)>/;

/** Returns the paths of the local podspecs that the Podfile gives a target. */
function listPodspecs(targetName: string): string[] {
  const blockPattern = new RegExp(`^target '${targetName}' do$(.+?)^end$`, 'gms');
  const [block] = listCaptures(readText('ios/Podfile'), blockPattern);
  return Array.from(block.matchAll(/pod '(\w+)', path: '(.+)'/g), ([, name, directory]) =>
    join('ios', directory, `${name}.podspec`),
  );
}

function evaluatePodspec(path: string) {
  return JSON.parse(captureOutput('ruby', ['test/phone/print_podspec.rb', path]));
}

function listPodSources(podspecPath: string): string[] {
  return Object.values<string[]>(evaluatePodspec(podspecPath).sourcePathsByPattern).flat();
}

const PODSPEC_PATHS = [...new Set(['Nilas', 'NilasAudioUnit'].flatMap(listPodspecs))];

test.each(['Gemfile', 'ios/Podfile', ...PODSPEC_PATHS])('%s parses', (path) => {
  expect(captureOutput('ruby', ['-c', path])).toBe('Syntax OK\n');
});

test('the Podfile requires a script that exists', () => {
  const [path] = listCaptures(readText('ios/Podfile'), /require_relative '(.+)'/g);
  expect(existsSync(join('ios', `${path}.rb`))).toBe(true);
});

describe.each(PODSPEC_PATHS)('%s', (path) => {
  const { deploymentTarget, includeDirectories, sourcePathsByPattern } = evaluatePodspec(path);

  test('has a file for each source pattern', () => {
    expect(Object.values(sourcePathsByPattern)).not.toContainEqual([]);
  });

  test('names only include directories that exist', () => {
    expect(includeDirectories.filter((directory) => !existsSync(directory))).toEqual([]);
  });

  test("has the Xcode project's deployment target", () => {
    expect(deploymentTarget).toBe(String(readTarget('Nilas').settings.IPHONEOS_DEPLOYMENT_TARGET));
  });
});

describe.each([
  ['Nilas', ['cpp/effect', 'cpp/player', 'cpp/bindings/native']],
  ['NilasAudioUnit', ['cpp/effect', 'plugin/auv3', 'plugin/common', 'plugin/editor/session']],
])('the pods of %s', (targetName, directories) => {
  const findSources = (pattern: RegExp) =>
    directories.flatMap((directory) => findPaths(directory, pattern));

  test('compile each of its C++ files once', () => {
    const compiledPaths = listPodspecs(targetName).flatMap(listPodSources);
    expect(compiledPaths.filter((path) => path.endsWith('.cpp')).sort()).toEqual(
      findSources(/\.cpp$/).sort(),
    );
  });

  test('use no part of libc++ that the deployment target lacks', () => {
    const sourcePaths = findSources(/\.(cpp|h)$/);
    expect(sourcePaths.filter((path) => UNAVAILABLE_HEADER_PATTERN.test(readText(path)))).toEqual(
      [],
    );
  });
});
