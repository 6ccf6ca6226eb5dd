import { statSync } from 'node:fs';

import { listHermesTypeErrors } from '../../../test/phone/hermesTypes';
import { readText } from '../../../test/phone/projectFiles';
import { buildReleaseBundle, type ReleaseBundle } from '../../../test/phone/releaseBundle';

const TOOLING_PATTERN = /^(dev|test|__tests__|scripts)\//;
const WEB_SOURCE_PATTERN = /^(web|src\/(audio|services)\/(web|plugin))\//;
const WEB_PACKAGE_PATTERN = /node_modules\/(react-dom|react-native-web|@?mediabunny|comlink|idb)\//;
const WEB_VARIANT_PATTERN = /\.web\.[jt]sx?$/;

/** Hermes's compiler does not know these. Hermes, React Native or the bundle defines each one. */
const RUNTIME_GLOBALS = [
  ...['Promise', 'atob', 'btoa'],
  ...['Blob', 'FileReader', 'FormData', 'URLSearchParams', 'XMLHttpRequest'],
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'requestIdleCallback', 'cancelIdleCallback'],
  ...['performance', 'nativeFabricUIManager', 'REACT_NAVIGATION_DEVTOOLS'],
];

/** A module may call DOM methods after a check that it runs in a browser. */
function isGuardedDomAccess(typeError: string): boolean {
  const [sourcePath] = typeError.split('(');
  return (
    /on type '(HTML\w*Element|\w+Event)'/.test(typeError) &&
    readText(sourcePath).includes("if (Platform.OS !== 'web') return")
  );
}

test('the source of the phone app uses only the built-ins of Hermes and React Native', () => {
  const errors = listHermesTypeErrors().filter((error) => !isGuardedDomAccess(error));
  expect(errors).toEqual([]);
});

describe.each(['android', 'ios'] as const)('the %s release bundle', (platform) => {
  let bundle: ReleaseBundle;
  const findModules = (pattern: RegExp) => bundle.modulePaths.filter((path) => pattern.test(path));

  beforeAll(() => {
    bundle = buildReleaseBundle(platform);
  });

  test('compiles to Hermes bytecode', () => {
    expect(statSync(bundle.bytecodePath).size).toBeGreaterThan(1_000_000);
  });

  test('holds the screens and the native engine', () => {
    expect(bundle.modulePaths).toContain('src/screens/MainPanelScreen.tsx');
    expect(bundle.modulePaths).toContain('src/audio/native/specs/NativeNilasPlayer.ts');
  });

  test('reads no global that a phone lacks', () => {
    expect(bundle.undeclaredGlobals.filter((name) => !RUNTIME_GLOBALS.includes(name))).toEqual([]);
  });

  test('holds no dev or test module', () => {
    expect(findModules(TOOLING_PATTERN)).toEqual([]);
  });

  test('holds no web-only module', () => {
    const patterns = [WEB_SOURCE_PATTERN, WEB_PACKAGE_PATTERN, WEB_VARIANT_PATTERN];
    expect(patterns.flatMap(findModules)).toEqual([]);
  });
});
