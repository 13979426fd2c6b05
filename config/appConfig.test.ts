import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { omit } from 'es-toolkit';
import { XML } from 'expo/config-plugins';
import { beforeAll, describe, expect, test } from 'vitest';

import { ROOT_DIRECTORY } from '@/dev/scripts/environment';
import { firestore } from '@/firebase.json';
import { FUNCTIONS_REGION } from '@/lib/firebase';
import { version } from '@/package.json';
import { createProjectCopy } from '@/tests/support/projectCopy';

import { formatDataExtractionRules } from './androidPlugins';
import { createAssociationFiles } from './associationFiles';
import { createAppConfig } from './createAppConfig';

const SETTINGS = parseEnv(readFileSync(`${ROOT_DIRECTORY}/.env.example`, 'utf8'));
const LINK_PREFIXES = ['/t/', '/b/', '/k/', '/p/', '/u/', '/r/', '/invite/'];

function listNames(elements = []) {
  return elements
    .map((element) => element.$['android:name'].replace(/^android\.(permission|intent\.category)\./, ''))
    .sort();
}

describe('the native configuration that a .env file alone generates', () => {
  let config, android, ios, manifest;

  beforeAll(async () => {
    const { runCommand, removeCopy } = await createProjectCopy();
    config = JSON.parse(
      await runCommand('expo', 'config', '--type=introspect', '--json').finally(removeCopy),
    );
    ({ android, ios } = config._internal.modResults);
    ({ manifest } = android.manifest);
  });

  test('the version is that of package.json', () => expect(config.version).toBe(version));

  test('Android requests only the permissions that the app uses', () => {
    const listPermissions = (mergeRule) =>
      listNames(manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === mergeRule));
    expect(listPermissions(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'NFC',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(listPermissions('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
    ]);
    expect(manifest.application[0].service ?? []).toEqual([]);
  });

  test('Android can hear beacons on every version', () => {
    const getAttributes = (name) =>
      manifest['uses-permission'].find(({ $ }) => $['android:name'] === `android.permission.${name}`).$;
    expect(getAttributes('BLUETOOTH_SCAN')['tools:remove']).toBe('android:usesPermissionFlags');
    expect(getAttributes('BLUETOOTH_SCAN')).not.toHaveProperty('android:usesPermissionFlags');
    expect(getAttributes('ACCESS_FINE_LOCATION')).not.toHaveProperty('android:maxSdkVersion');
    expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
  });

  test.each([
    ['android.intent.action.VIEW', ['BROWSABLE', 'DEFAULT'], 'true'],
    ['android.nfc.action.NDEF_DISCOVERED', ['DEFAULT'], undefined],
  ])('Android opens every link through %s', (action, categories, autoVerify) => {
    const [activity] = manifest.application[0].activity;
    const filters = activity['intent-filter'].filter(
      (filter) => listNames(filter.action).includes(action) && filter.data[0].$['android:scheme'] === 'https',
    );
    expect(filters).toHaveLength(1);
    expect(listNames(filters[0].category)).toEqual(categories);
    expect(filters[0].$?.['android:autoVerify']).toBe(autoVerify);
    expect(
      filters[0].data.map(
        ({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`,
      ),
    ).toEqual(LINK_PREFIXES.map((prefix) => `https://tools.example.com${prefix}`));
    expect(activity.$).not.toHaveProperty('android:permission');
  });

  test('Android has room for the replica and keeps it out of backups and transfers', async () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = (await XML.parseXMLAsync(formatDataExtractionRules()))['data-extraction-rules'];
    for (const name of ['cloud-backup', 'device-transfer']) {
      expect(rules[name][0].exclude.map(({ $ }) => $.domain)).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]);
    }
  });

  test('iOS has the link and tag entitlements, without the NDEF format', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:tools.example.com'],
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
    });
  });

  test('iOS explains each permission in both languages, and uses no Bluetooth or location in the background', () => {
    // A build phase of expo-dev-launcher strips its own key from release builds.
    const promptKeys = Object.keys(omit(ios.infoPlist, ['NSLocalNetworkUsageDescription'])).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    expect(promptKeys.map((key) => key.replace('UsageDescription', '')).sort()).toEqual([
      'NFCReader',
      'NSBluetoothAlways',
      'NSCamera',
      'NSLocationWhenInUse',
      'NSMotion',
      'NSPhotoLibrary',
    ]);
    expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
    expect(Object.keys(config.locales.es.ios).sort()).toEqual(promptKeys.sort());
    // Expo applies the plugin of expo-task-manager, which adds `fetch`, even when it is not listed.
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
  });

  test('updates follow the native fingerprint and never delay the launch', () => {
    expect(ios.expoPlist).toMatchObject({
      EXUpdatesRuntimeVersion: 'file:fingerprint',
      EXUpdatesLaunchWaitMs: 0,
      EXUpdatesURL: `https://u.expo.dev/${SETTINGS.EAS_PROJECT_ID}`,
    });
  });
});

test("a first deploy creates the database in the functions' region", () => {
  expect(firestore.location).toBe(FUNCTIONS_REGION);
});

test('a build uploads source maps only when a Sentry project is configured', () => {
  const findSentryOptions = (settings) =>
    createAppConfig({ ...SETTINGS, ...settings }).plugins.find(([name]) => name.startsWith('@sentry'))?.[1];
  expect(findSentryOptions({})).toBeUndefined();
  expect(findSentryOptions({ SENTRY_ORG: 'org', SENTRY_PROJECT: 'app' })).toEqual({
    organization: 'org',
    project: 'app',
  });
  expect(() => findSentryOptions({ SENTRY_ORG: 'org' })).toThrow('Missing required setting SENTRY_PROJECT');
});

test('the association files name the app, its links and every certificate', () => {
  const fingerprints = ['ab', 'CD'].map((byte) => Array(32).fill(byte).join(':'));
  const files = createAssociationFiles({
    ...SETTINGS,
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints.join(', '),
  });
  expect(JSON.parse(files['.well-known/apple-app-site-association']).applinks.details).toEqual([
    {
      appIDs: ['EXAMPLE123.com.example.toolmuster'],
      components: LINK_PREFIXES.map((prefix) => ({ '/': `${prefix}*` })),
    },
  ]);
  expect(JSON.parse(files['.well-known/assetlinks.json'])).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.toolmuster',
        sha256_cert_fingerprints: fingerprints.map((fingerprint) => fingerprint.toUpperCase()),
      },
    },
  ]);
});

test.each([
  ['EXPO_PUBLIC_LINK_HOST', createAppConfig],
  ['EXPO_PUBLIC_FIREBASE_API_KEY', createAppConfig],
  ['EXPO_PUBLIC_FIREBASE_PROJECT_ID', createAppConfig],
  ['APP_BUNDLE_IDENTIFIER', createAppConfig],
  ['EAS_PROJECT_ID', createAppConfig],
  ['APPLE_TEAM_ID', createAssociationFiles],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', createAssociationFiles],
])('a missing or malformed %s fails with its name', (name, createOutput) => {
  expect(() => createOutput(omit(SETTINGS, [name]))).toThrow(`Missing required setting ${name}`);
  expect(() => createOutput({ ...SETTINGS, [name]: 'https://tools.example.com/ ' })).toThrow(
    `Setting ${name} must be`,
  );
});
