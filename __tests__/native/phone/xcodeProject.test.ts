import { existsSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { PNG } from 'pngjs';

import { version } from '../../../package.json';
import {
  findPaths,
  listCaptures,
  listElements,
  readPlist,
  readText,
  readXml,
} from '../../../test/phone/projectFiles';
import { getObject, listReferencedPaths, readTarget } from '../../../test/phone/xcodeProject';

const SOURCE_PATTERN = /\.(m|mm|swift)$/;
const projectText = readText('ios/Nilas.xcodeproj/project.pbxproj');
const app = readTarget('Nilas');
const extension = readTarget('NilasAudioUnit');

function findMissingPaths(paths: string[]): string[] {
  return paths.filter((path) => !existsSync(path));
}

test('every object that the project refers to is defined', () => {
  const objectIds = listCaptures(projectText, /\b([0-9A-F]{24})\b/g);
  expect(objectIds.filter((objectId) => getObject(objectId) === undefined)).toEqual([]);
});

test('every file reference exists', () => {
  expect(listReferencedPaths()).toContain('ios/Nilas/AppDelegate.swift');
  expect(findMissingPaths(listReferencedPaths())).toEqual([]);
});

test.each([
  ['ios', /\$\(SRCROOT\)\/([\w./-]+)/g],
  ['ios', /(?:INFOPLIST_FILE|BRIDGING_HEADER) = (.+);/g],
  ['node_modules/react-native', /\$REACT_NATIVE_PATH\/([\w./-]+)/g],
])('settings and scripts name only paths that exist below %s (%s)', (directory, pattern) => {
  const paths = listCaptures(projectText, pattern).map((path) => join(directory, path));
  expect(findMissingPaths(paths)).toEqual([]);
});

test.each(['Nilas', 'NilasAudioUnit'])('%s compiles its own and the shared sources', (name) => {
  const expectedPaths = [name, 'Shared'].flatMap((directory) =>
    findPaths(join('ios', directory), SOURCE_PATTERN),
  );
  const compiledPaths = readTarget(name).sourcePaths.filter((path) => path.startsWith('ios/'));
  expect(compiledPaths.sort()).toEqual(expectedPaths);
});

test('only the AUv3 compiles pffft, which the app links from react-native-audio-api', () => {
  expect(extension.sourcePaths.map((path) => basename(path))).toContain('pffft.c');
  expect(app.sourcePaths.map((path) => basename(path))).not.toContain('pffft.c');
});

test('the scheme builds the app target', () => {
  const scheme = readXml('ios/Nilas.xcodeproj/xcshareddata/xcschemes/Nilas.xcscheme');
  const targetNames = listElements(scheme, 'BuildableReference').map(
    ({ BlueprintIdentifier }) => getObject(BlueprintIdentifier).name,
  );
  expect(new Set(targetNames)).toEqual(new Set(['Nilas']));
});

describe('the app', () => {
  test('builds and embeds the AUv3', () => {
    expect(app.dependencyNames).toEqual(['NilasAudioUnit']);
    expect(app.embeddedProducts).toEqual(['NilasAudioUnit.appex']);
  });

  test('has the version of package.json', () => {
    expect(app.settings.MARKETING_VERSION).toBe(version);
  });

  test('copies and registers every font', () => {
    const textFonts = findPaths('assets/fonts/native', /\.ttf$/);
    const iconFontDirectory = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';
    const fonts = [...textFonts, ...findPaths(iconFontDirectory, /\.ttf$/)];

    expect(app.resourcePaths).toEqual(expect.arrayContaining(textFonts));
    expect(readPlist('ios/Nilas/Info.plist').UIAppFonts).toEqual(
      fonts.map((path) => basename(path)),
    );
  });

  test.each(findPaths('ios/Nilas/Assets.xcassets', /(icon|image)set\/Contents\.json$/))(
    'has the images of %s',
    (contentsPath) => {
      const { images } = JSON.parse(readText(contentsPath));
      const paths = images.map(({ filename }) => join(dirname(contentsPath), filename));
      expect(findMissingPaths(paths)).toEqual([]);
    },
  );

  test('has an icon that the App Store accepts', () => {
    const icon = readFileSync('ios/Nilas/Assets.xcassets/AppIcon.appiconset/AppIcon.png');
    const { width, height, alpha } = PNG.sync.read(icon);
    expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
  });
});

describe('the AUv3', () => {
  const { NSExtension } = readPlist('ios/NilasAudioUnit/Info.plist');
  const components = NSExtension.NSExtensionAttributes.AudioComponents;

  test('keeps the codes by which saved projects find it', () => {
    expect(components).toMatchObject([
      { type: 'aufx', subtype: 'Frze', manufacturer: 'Nlas' },
      { type: 'aumf', subtype: 'Frze', manufacturer: 'Nlas' },
    ]);
  });

  test('has the version of package.json', () => {
    const [major, minor, patch] = version.split('.').map(Number);
    const packedVersion = (major << 16) | (minor << 8) | patch;
    expect(components).toMatchObject([{ version: packedVersion }, { version: packedVersion }]);
  });

  test('implements its principal class', () => {
    const className = NSExtension.NSExtensionPrincipalClass;
    expect(readText(`ios/NilasAudioUnit/${className}.mm`)).toContain(
      `@implementation ${className}`,
    );
  });
});
