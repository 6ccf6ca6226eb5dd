// Usage: npm run lint:cpp -- [PATH]...

import { existsSync } from 'node:fs';
import { AUDIO_API_DIRECTORY } from './buildWasm/configuration';
import { mapOnAllCores } from './process/mapOnAllCores';
import { captureOutput, runCommand } from './process/runCommand';
import { runMain } from './process/runMain';

const FORMATTED_FILE_PATTERN = /\.(h|cpp|m|mm)$/;
/** The portable engine, which compiles without any platform's headers. */
const ANALYZED_FILE_PATTERN = /^cpp\/(effect|player)\/.*\.cpp$/;
const COMPILE_FLAGS = [
  '-std=c++20',
  '-Wall',
  '-Wextra',
  '-Wno-psabi',
  '-fno-caret-diagnostics',
  '-Icpp',
  `-isystem${AUDIO_API_DIRECTORY}`,
];

function listProjectFiles(pathspecs: readonly string[]): string[] {
  const gitArgs = ['ls-files', '-z', '--cached', '--others', '--exclude-standard', '--'];
  return captureOutput('git', [...gitArgs, ...pathspecs])
    .split('\0')
    .filter(existsSync);
}

runMain(async () => {
  const paths = listProjectFiles(process.argv.slice(2)).filter((path) =>
    FORMATTED_FILE_PATTERN.test(path),
  );
  if (paths.length === 0) throw new Error('No C++ file matches the given paths.');

  const outcomes = await Promise.allSettled([
    runCommand('clang-format-19', ['--dry-run', '--Werror', ...paths]),
    ...mapOnAllCores(
      paths.filter((path) => ANALYZED_FILE_PATTERN.test(path)),
      (path) => runCommand('clang-tidy-19', ['--quiet', path, '--', ...COMPILE_FLAGS]),
    ),
  ]);
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
});
