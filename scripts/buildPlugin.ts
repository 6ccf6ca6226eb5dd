import { parseArgs } from 'node:util';
import {
  buildPlugin,
  getOutputDirectory,
  NATIVE_BUILD,
  WINDOWS_CROSS_BUILD,
} from './buildPlugin/pluginBuild';
import { runMain } from './process/runMain';

runMain(() => {
  const { values: flags } = parseArgs({
    options: { windows: { type: 'boolean' }, 'no-editor': { type: 'boolean' } },
  });
  const build = flags.windows ? WINDOWS_CROSS_BUILD : NATIVE_BUILD;
  console.log('Building the plugins…');
  buildPlugin({ ...build, hasEditor: build.hasEditor && !flags['no-editor'] });
  console.log(`The plugins are in ${getOutputDirectory(build)}`);
});
