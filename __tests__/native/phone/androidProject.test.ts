import { existsSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';

import { captureOutput } from '../../../scripts/process/runCommand';
import {
  findPaths,
  listCaptures,
  listElements,
  readText,
  readXml,
} from '../../../test/phone/projectFiles';

const GRADLE_SCRIPTS = [
  'android/settings.gradle',
  'android/build.gradle',
  'android/app/build.gradle',
];
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const XML_PATHS = findPaths('android/app/src', /\.xml$/);
const KOTLIN_ROOTS = [
  'android/app/src/main/java',
  'node_modules/react-native-audio-api/android/src/main/java',
];

/** Returns the resources that a file defines, such as `@color/ice` or `@mipmap/ic_launcher`. */
function listDefinedResources(path: string): string[] {
  const [directoryType] = basename(dirname(path)).split('-');
  if (directoryType !== 'values') return [`@${directoryType}/${parse(path).name}`];
  return ['color', 'string', 'style'].flatMap((type) =>
    listElements(readXml(path), type).map(({ name }) => `@${type}/${name}`),
  );
}

test('the Gradle scripts parse', () => {
  expect(captureOutput('groovy', ['test/phone/parseGradle.groovy', ...GRADLE_SCRIPTS])).toBe('');
});

test.each(['android/settings.gradle', 'android/app/build.gradle'])(
  '%s names only files that exist',
  (scriptPath) => {
    const paths = listCaptures(readText(scriptPath), /\b(?:file|includeBuild)\("(.+?)"\)/g);
    expect(paths.filter((path) => !existsSync(join(dirname(scriptPath), path)))).toEqual([]);
  },
);

test.each(XML_PATHS)('%s is well-formed', (path) => {
  expect(() => readXml(path)).not.toThrow();
});

test('every resource that the XML files refer to is defined', () => {
  const definitions = findPaths(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(listDefinedResources);
  const references = listCaptures(XML_PATHS.map(readText).join(), /(@\w+\/[\w.]+)/g);
  expect(definitions).toEqual(expect.arrayContaining(references));
});

test.each(['application', 'activity', 'service'])("the manifest's %s class exists", (tagName) => {
  const [element] = listElements(readXml('android/app/src/main/AndroidManifest.xml'), tagName);
  const className = element['android:name'].replace(/^\./, 'app.nilas.');
  const sourcePath = `${className.replaceAll('.', '/')}.kt`;
  expect(KOTLIN_ROOTS.filter((root) => existsSync(join(root, sourcePath)))).toHaveLength(1);
});

test('the React Native CLI finds the app and its activity', () => {
  const { project } = JSON.parse(captureOutput('node_modules/.bin/react-native', ['config']));
  expect(project.android).toMatchObject({
    applicationId: 'app.nilas',
    packageName: 'app.nilas',
    mainActivity: '.MainActivity',
  });
});
