import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { runCommand } from '../process/runCommand';
import { COMPILER, getCompileFlags, OBJECT_DIRECTORY } from './configuration';
import { hashInputs, readOptionalText } from './hashing';

/** The prerequisites in a dependency file, which has the form `target: source header...`. */
function readPrerequisites(dependencyPath: string): string[] {
  const [, ...prerequisites] = readOptionalText(dependencyPath).match(/[^\s\\]+/g) ?? [];
  return prerequisites;
}

/** Returns the object's path. Compiles only if the source, its headers or the flags have changed. */
export async function compileObject(sourcePath: string): Promise<string> {
  const flags = getCompileFlags(sourcePath);
  const objectPath = `${OBJECT_DIRECTORY}/${sourcePath.replaceAll('/', '.')}.o`;
  const dependencyPath = `${objectPath}.d`;
  const hashPath = `${objectPath}.sha256`;
  const hashPrerequisites = (): string => hashInputs(flags, readPrerequisites(dependencyPath));

  if (!existsSync(objectPath) || readOptionalText(hashPath) !== hashPrerequisites()) {
    mkdirSync(dirname(objectPath), { recursive: true });
    const outputFlags = ['-MD', '-MF', dependencyPath, '-o', objectPath];
    await runCommand(COMPILER, [...flags, ...outputFlags, '-c', sourcePath]);
    writeFileSync(hashPath, hashPrerequisites());
  }
  return objectPath;
}
