import { spawnSync } from 'node:child_process';

/** Type-checks all that index.js imports without the DOM, Node or the built-ins that Hermes lacks. */
export function listHermesTypeErrors(): string[] {
  const { status, stdout } = spawnSync(
    'node_modules/.bin/tsc',
    ['--project', 'test/phone/tsconfig.hermes.json', '--pretty', 'false'],
    { encoding: 'utf8' },
  );
  const errors = stdout.split('\n').filter((line) => line.includes('error TS'));
  if (status !== 0 && errors.length === 0) throw new Error(`tsc exited with status ${status}`);
  return errors;
}
