import { readFile } from 'node:fs/promises';

import { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, expect, test } from 'vitest';

import { formatDataExtractionRules } from '@/config/androidPlugins';
import { PERMISSION_PROMPTS } from '@/config/permissionPrompts';
import { version } from '@/package.json';
import { createProjectCopy } from '@/tests/support/projectCopy';

let project;

beforeAll(async () => {
  project = await createProjectCopy();
  return project.removeCopy;
});

// The template comes from the expo package. Without `pod install` and Gradle, no platform SDK is needed.
beforeAll(async () => void (await project.runCommand('expo', 'prebuild', '--no-install')), 600_000);

function readOutput(relativePath) {
  return readFile(project.resolvePath(relativePath), 'utf8');
}

/** Returns the XML of a property list without the white space between its elements. */
async function readPropertyList(relativePath) {
  return (await readOutput(`ios/Toolmuster/${relativePath}`)).replace(/>\s+</g, '><');
}

test('the Android manifest opens tags, hears beacons and survives a scanner that connects', async () => {
  const { Manifest } = AndroidConfig;
  const document = await Manifest.readAndroidManifestAsync(
    project.resolvePath('android/app/src/main/AndroidManifest.xml'),
  );
  const activity = Manifest.getMainActivityOrThrow(document);
  expect(activity.$['android:launchMode']).toBe('singleTask');
  expect(activity.$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation', 'orientation']),
  );
  expect(activity['intent-filter'].map(({ action }) => action[0].$['android:name'])).toEqual(
    expect.arrayContaining(['android.intent.action.VIEW', 'android.nfc.action.NDEF_DISCOVERED']),
  );
  expect(
    document.manifest['uses-permission'].filter(({ $ }) => $['android:name'].endsWith('BLUETOOTH_SCAN')),
  ).toMatchObject([{ $: { 'tools:remove': 'android:usesPermissionFlags' } }]);
  // A required feature would hide the app in Google Play from phones that lack it.
  const features = document.manifest['uses-feature'] ?? [];
  expect(features.filter(({ $ }) => $['android:required'] !== 'false')).toEqual([]);
});

test('the Android project has the version, the storage size and the backup rules', async () => {
  expect(await readOutput('android/app/build.gradle')).toContain(`versionName "${version}"`);
  expect(await readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512');
  expect(await readOutput('android/app/src/main/res/xml/data_extraction_rules.xml')).toBe(
    formatDataExtractionRules(),
  );
});

test('the iOS app starts React Native from a scene', async () => {
  expect(await readPropertyList('Info.plist')).toContain(
    '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
  );
  const appDelegate = await readOutput('ios/Toolmuster/AppDelegate.swift');
  expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toContain('startReactNative');
});

test('the iOS project has the version, the background task and the entitlements', async () => {
  const infoList = await readPropertyList('Info.plist');
  expect(infoList).toContain(`<key>CFBundleShortVersionString</key><string>${version}</string>`);
  expect(infoList).toContain('<key>BGTaskSchedulerPermittedIdentifiers</key>');
  const entitlements = await readPropertyList('Toolmuster.entitlements');
  expect(entitlements).toContain('<array><string>applinks:tools.example.com</string></array>');
  expect(entitlements).toContain('readersession.formats</key><array><string>TAG</string></array>');
});

test.each(Object.entries(PERMISSION_PROMPTS))(
  'iOS has every permission prompt in %s',
  async (locale, prompts) => {
    const strings = await readOutput(`ios/Toolmuster/Supporting/${locale}.lproj/InfoPlist.strings`);
    for (const [key, text] of Object.entries(prompts)) expect(strings).toContain(`${key} = "${text}";`);
  },
);
