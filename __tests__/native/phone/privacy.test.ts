import { listElements, readPlist, readText, readXml } from '../../../test/phone/projectFiles';

describe('on Android', () => {
  const INTERNET = 'android.permission.INTERNET';
  const readManifest = (sourceSet: string) =>
    readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  const [application] = listElements(readManifest('main'), 'application');

  test('the app asks only for audio and its notification', () => {
    const permissions = listElements(readManifest('main'), 'uses-permission');
    expect(permissions.map((permission) => permission['android:name'])).toEqual([
      'android.permission.RECORD_AUDIO',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
      'android.permission.POST_NOTIFICATIONS',
    ]);
  });

  test("a release removes a library's INTERNET permission", () => {
    expect(listElements(readManifest('release'), 'uses-permission')).toContainEqual({
      'android:name': INTERNET,
      'tools:node': 'remove',
    });
  });

  test('backups are off', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all storage', (sectionName) => {
    const rules = readXml('android/app/src/main/res/xml/data_extraction_rules.xml');
    expect(listElements(rules.getElementsByTagName(sectionName)[0], 'exclude')).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        domain,
        path: '.',
      })),
    );
  });

  test('only exports and recordings can be shared', () => {
    const paths = readXml('android/app/src/main/res/xml/share_download_paths.xml').documentElement!;
    expect(listElements(paths, '*').map(({ path }) => path)).toEqual(['exports/', 'recordings/']);
  });

  test('other apps cannot start the audio service', () => {
    expect(listElements(readManifest('main'), 'service')).toMatchObject([
      { 'android:exported': 'false' },
    ]);
  });
});

describe('on iOS', () => {
  const info = readPlist('ios/Nilas/Info.plist');

  test.each(['Nilas', 'NilasAudioUnit'])('%s declares no tracking or data collection', (target) => {
    expect(readPlist(`ios/${target}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each(['ios/Nilas/AppDelegate.swift', 'ios/NilasAudioUnit/NilasViewController.mm'])(
    '%s excludes the stored data from backups',
    (entryPointPath) => {
      expect(readText(entryPointPath)).toContain('NilasExcludeDataFromBackup()');
    },
  );

  test('the microphone prompt says that the sound stays on the device', () => {
    expect(info.NSMicrophoneUsageDescription).toContain('never leaves this device');
  });

  test('only audio runs in the background', () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
  });

  test('the Documents directory is closed to the Files app', () => {
    expect(info).not.toHaveProperty('UIFileSharingEnabled');
  });
});
