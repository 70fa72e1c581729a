import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

interface IntrospectedConfig extends ExpoConfig {
  locales: Record<string, string>;
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist; expoPlist: Record<string, unknown> };
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        gradleProperties: AndroidConfig.Properties.PropertiesItem[];
      };
    };
  };
}

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const config: IntrospectedConfig = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);

describe('Android release configuration', () => {
  const { manifest } = config._internal.modResults.android.manifest;
  const { gradleProperties } = config._internal.modResults.android;
  const application = manifest.application?.[0];
  const permissions = (manifest['uses-permission'] ?? []).map((element) => element.$);

  it('requests only vibration and write access to storage', () => {
    const requestedNames = permissions
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => permission['android:name']);

    expect(requestedNames.sort()).toEqual([
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each([
    'INTERNET',
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_AUDIO',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
  ])('removes %s from the manifests of libraries', (name) => {
    expect(permissions).toContainEqual({
      'android:name': `android.permission.${name}`,
      'tools:node': 'remove',
    });
  });

  it('raises the AsyncStorage size limit to 1024 MB', () => {
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  it('includes app data in device backups', () => {
    expect(application?.$).toMatchObject({ 'android:allowBackup': 'true' });
  });

  it('disables predictive back, so that BackHandler receives the back action', () => {
    expect(application?.$).toMatchObject({ 'android:enableOnBackInvokedCallback': 'false' });
  });

  it('declares its locales for the per-app language setting', () => {
    expect(application?.$).toMatchObject({ 'android:localeConfig': '@xml/locales_config' });
  });

  it('locks the activity to portrait', () => {
    expect(application?.activity?.[0].$).toMatchObject({ 'android:screenOrientation': 'portrait' });
  });

  it('disables over-the-air updates', () => {
    expect(application?.['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('iOS release configuration', () => {
  const { infoPlist, expoPlist } = config._internal.modResults.ios;

  it('requests only add-only photo access', () => {
    const usageDescriptionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageDescriptionKeys).toEqual(['NSPhotoLibraryAddUsageDescription']);
  });

  it.each([
    ['en', 'photo library'],
    ['ja', '写真ライブラリ'],
  ])('localizes the photo permission text in %s', (locale, expectedText) => {
    const localizedStrings: unknown = JSON.parse(readFileSync(config.locales[locale], 'utf8'));

    expect(localizedStrings).toEqual({
      ios: { NSPhotoLibraryAddUsageDescription: expect.stringContaining(expectedText) },
    });
  });

  it('declares English and Japanese', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'ja']);
  });

  it('includes AsyncStorage in device backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios?.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each([
    ['DiskSpace', ['E174.1']],
    ['FileTimestamp', ['C617.1', '3B52.1']],
    ['SystemBootTime', ['35F9.1']],
    ['UserDefaults', ['CA92.1']],
  ])('declares the required reasons for the %s APIs', (category, expectedReasons) => {
    expect(config.ios?.privacyManifests?.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expectedReasons,
    });
  });

  it('uses the dark interface style', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
  });

  it('locks iPhone to portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  it('allows all four orientations on iPad', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('disables over-the-air updates', () => {
    expect(expoPlist.EXUpdatesEnabled).toBe(false);
  });

  it('has an icon without an alpha channel', () => {
    const iconBytes = readFileSync(String(config.icon));

    expect(iconBytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});
