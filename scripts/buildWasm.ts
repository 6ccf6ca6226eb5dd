import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { compileObject } from './buildWasm/compileObject';
import {
  COMPILER,
  getCompileFlags,
  HASH_PATH,
  isTranslationUnit,
  LINK_FLAGS,
  listInputFiles,
  WASM_PATH,
} from './buildWasm/configuration';
import { hashInputs, readOptionalText } from './buildWasm/hashing';
import { mapOnAllCores } from './process/mapOnAllCores';
import { runCommand } from './process/runCommand';
import { runMain } from './process/runMain';

async function buildModule(sourcePaths: readonly string[]): Promise<void> {
  const objectPaths = await Promise.all(mapOnAllCores(sourcePaths, compileObject));
  mkdirSync(dirname(WASM_PATH), { recursive: true });
  await runCommand(COMPILER, [...LINK_FLAGS, ...objectPaths, '-o', WASM_PATH]);
}

runMain(async () => {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const inputPaths = listInputFiles();
  const sourcePaths = inputPaths.filter(isTranslationUnit);
  const flags = [...sourcePaths.flatMap(getCompileFlags), ...LINK_FLAGS];
  const sourceHash = hashInputs(flags, inputPaths);
  if (existsSync(WASM_PATH) && readOptionalText(HASH_PATH).trim() === sourceHash) return;

  if (options.check) {
    throw new Error(`${WASM_PATH} is stale. Run "npm run build:wasm" and commit the result.`);
  }
  console.error(`The C++ sources have changed. Building ${WASM_PATH} with ${COMPILER}.`);
  await buildModule(sourcePaths);
  writeFileSync(HASH_PATH, `${sourceHash}\n`);
});
