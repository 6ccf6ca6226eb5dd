import { codegenConfig } from '../../../package.json';
import { runAndroidCodegen, runIosCodegen } from '../../../test/phone/codegen';
import { findPaths, listCaptures, readText } from '../../../test/phone/projectFiles';

describe('on Android', () => {
  const source = readText('android/app/src/main/java/app/nilas/NilasPlatformModule.kt');
  let spec: string;

  beforeAll(() => {
    const outputDirectory = runAndroidCodegen('build/phone/codegen/android');
    spec = readText(`${outputDirectory}/java/app/nilas/specs/NativeNilasPlatformSpec.java`);
  });

  test('the Kotlin module overrides every method of its generated spec', () => {
    expect(listCaptures(source, /override fun (\w+)/g)).toEqual(
      expect.arrayContaining(listCaptures(spec, /public abstract \w+ (\w+)\(/g)),
    );
  });

  test('the Kotlin module emits exactly the events of its generated spec', () => {
    const listEmitters = (text: string) => listCaptures(text, /\b(emitOn\w+)\(/g).sort();
    expect(listEmitters(source)).toEqual(listEmitters(spec));
  });
});

describe('on iOS', () => {
  let outputDirectory: string;

  beforeAll(() => {
    outputDirectory = runIosCodegen('build/phone/codegen/ios');
  });

  test('the Objective-C module implements every method of its generated protocol', () => {
    const header = readText(`${outputDirectory}/NilasSpecs/NilasSpecs.h`);
    const [protocol] = listCaptures(header, /@protocol NativeNilasPlatformSpec(.+?)@end/gs);
    const listSignatures = (text: string) => listCaptures(text.replace(/\s/g, ''), /-(\(.+?)[;{]/g);

    expect(listSignatures(readText('ios/Nilas/NilasPlatformModule.mm'))).toEqual(
      expect.arrayContaining(listSignatures(protocol)),
    );
  });

  test.each(findPaths(codegenConfig.jsSrcsDir, /\/Native\w+\.ts$/))(
    'the app implements the provider of %s',
    (specPath) => {
      const [moduleName] = listCaptures(readText(specPath), /getEnforcing<Spec>\('(\w+)'\)/g);
      const providers = readText(`${outputDirectory}/RCTModuleProviders.mm`);
      const [className] = listCaptures(providers, new RegExp(`@"${moduleName}": @"(\\w+)"`, 'g'));

      expect(readText(`ios/Nilas/${className}.mm`)).toContain(`@implementation ${className}`);
    },
  );
});
