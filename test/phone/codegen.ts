import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { codegenConfig } from '../../package.json';
import { captureOutput } from '../../scripts/process/runCommand';

/** Runs the commands of Gradle's two codegen tasks, and returns their output directory. */
export function runAndroidCodegen(appBuildDirectory: string): string {
  const outputDirectory = join(appBuildDirectory, 'generated/source/codegen');
  const schemaPath = join(outputDirectory, 'schema.json');
  mkdirSync(outputDirectory, { recursive: true });
  captureOutput('node', [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    '--platform=android',
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  captureOutput('node', [
    'node_modules/react-native/scripts/generate-specs-cli.js',
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
  ]);
  return outputDirectory;
}

/** Runs the codegen of `pod install`, for the libraries too, and returns its output directory. */
export function runIosCodegen(baseDirectory: string): string {
  captureOutput('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=ios',
    `--outputPath=${baseDirectory}`,
  ]);
  return join(baseDirectory, 'build/generated/ios/ReactCodegen');
}
