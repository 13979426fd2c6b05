import type { ExpoConfig } from 'expo/config';

import {
  withAsyncStorageSize,
  withDataExtractionRules,
  withHandledConfigChanges,
  withNdefIntentFilter,
  withPermissionAttributes,
} from './androidPlugins';
import { LINK_PATH_PREFIXES } from './associationFiles';
import { readBuildSetting, type Environment } from './buildSettings';
import { PERMISSION_PROMPTS } from './permissionPrompts';
import { colors } from '../components/theme/tokens';
import { requireSetting } from '../lib/settings';
import { version } from '../package.json';

/** Android's default of 6 MB does not hold the replica of a typical company. */
const ASYNC_STORAGE_SIZE_MB = 512;

const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Expo applies the plugin of expo-brightness even when it is not listed.
  'android.permission.WRITE_SETTINGS',
];

const ANDROID_PERMISSION_ATTRIBUTES = {
  // RxAndroidBle's manifest adds `neverForLocation`, with which Android 12 and later filter out beacons.
  'android.permission.BLUETOOTH_SCAN': { 'tools:remove': 'android:usesPermissionFlags' },
  'android.permission.BLUETOOTH': { 'android:maxSdkVersion': '30' },
  'android.permission.BLUETOOTH_ADMIN': { 'android:maxSdkVersion': '30' },
  // expo-image-picker requires it to open the camera on Android 9 and older.
  'android.permission.WRITE_EXTERNAL_STORAGE': {
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  },
};

type Plugins = NonNullable<ExpoConfig['plugins']>;

function listLibraryPlugins(): Plugins {
  const prompts = PERMISSION_PROMPTS.en;
  const cameraPermission = prompts.NSCameraUsageDescription;
  return [
    'expo-background-task',
    // A build made with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: prompts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: prompts.NSMotionUsageDescription,
      },
    ],
    ['react-native-ble-plx', { bluetoothAlwaysPermission: prompts.NSBluetoothAlwaysUsageDescription }],
    // App Store validation rejects the NDEF entitlement. Tag sessions read and write NDEF without it.
    [
      'react-native-nfc-manager',
      { nfcPermission: prompts.NFCReaderUsageDescription, includeNdefEntitlement: false },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_PROMPTS) }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: colors.brand },
    ],
  ];
}

/** The plugin only adds the upload of source maps and symbols, which fails a release build without an account. */
function listSentryPlugins({ SENTRY_ORG, SENTRY_PROJECT }: Environment): Plugins {
  if (!SENTRY_ORG) return [];
  const project = requireSetting('SENTRY_PROJECT', SENTRY_PROJECT);
  return [['@sentry/react-native/expo', { organization: SENTRY_ORG, project }]];
}

/** Returns the production app's configuration. Throws when `environment` lacks a required setting. */
export function createAppConfig(environment: Environment): ExpoConfig {
  const linkHost = readBuildSetting(environment, 'EXPO_PUBLIC_LINK_HOST');
  // Metro inlines these two. Checking them here fails the build instead of the app's first launch.
  readBuildSetting(environment, 'EXPO_PUBLIC_FIREBASE_API_KEY');
  readBuildSetting(environment, 'EXPO_PUBLIC_FIREBASE_PROJECT_ID');
  const bundleIdentifier = readBuildSetting(environment, 'APP_BUNDLE_IDENTIFIER');
  const projectId = readBuildSetting(environment, 'EAS_PROJECT_ID');
  const linkPatterns = LINK_PATH_PREFIXES.map((pathPrefix) => ({
    scheme: 'https',
    host: linkHost,
    pathPrefix,
  }));

  let config: ExpoConfig = {
    name: 'Toolmuster',
    slug: 'toolmuster',
    scheme: 'toolmuster',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    icon: './assets/images/icon.png',
    locales: { en: { ios: PERMISSION_PROMPTS.en }, es: { ios: PERMISSION_PROMPTS.es } },
    runtimeVersion: { policy: 'fingerprint' },
    updates: {
      url: `https://u.expo.dev/${projectId}`,
      checkAutomatically: 'ON_LOAD',
      fallbackToCacheTimeout: 0,
    },
    extra: { eas: { projectId } },
    ios: {
      bundleIdentifier,
      supportsTablet: true,
      userInterfaceStyle: 'light',
      associatedDomains: [`applinks:${linkHost}`],
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: bundleIdentifier,
      adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: colors.brand },
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      intentFilters: [
        { action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data: linkPatterns },
      ],
    },
    plugins: [...listLibraryPlugins(), ...listSentryPlugins(environment)],
  };
  config = withPermissionAttributes(config, ANDROID_PERMISSION_ATTRIBUTES);
  config = withNdefIntentFilter(config, linkPatterns);
  // A Bluetooth barcode scanner changes this configuration whenever it connects or sleeps.
  config = withHandledConfigChanges(config, ['navigation']);
  config = withAsyncStorageSize(config, ASYNC_STORAGE_SIZE_MB);
  return withDataExtractionRules(config);
}
