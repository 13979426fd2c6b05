import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

const NDEF_DISCOVERED_ACTION = 'android.nfc.action.NDEF_DISCOVERED';
const DATA_EXTRACTION_RESOURCE = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** Declares each permission with the given manifest attributes, on top of those that it already has. */
export const withPermissionAttributes: ConfigPlugin<Record<string, Record<string, string>>> = (
  config,
  attributesByPermission,
) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const permissions = (manifest['uses-permission'] ??= []);
    for (const [name, attributes] of Object.entries(attributesByPermission)) {
      const permission = permissions.find((element) => element.$['android:name'] === name);
      if (permission) Object.assign(permission.$, attributes);
      else permissions.push({ $: { 'android:name': name, ...attributes } });
    }
    return modConfig;
  });

/**
 * Android 15 and older dispatch a tag's URL as `NDEF_DISCOVERED`. `android.intentFilters` cannot declare that
 * action, because it prepends `android.intent.action.` to every name.
 */
export const withNdefIntentFilter: ConfigPlugin<{ scheme: string; host: string; pathPrefix: string }[]> = (
  config,
  linkPatterns,
) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const otherFilters = (activity['intent-filter'] ?? []).filter(
      (filter) => !filter.action?.some((action) => action.$['android:name'] === NDEF_DISCOVERED_ACTION),
    );
    activity['intent-filter'] = [
      ...otherFilters,
      {
        action: [{ $: { 'android:name': NDEF_DISCOVERED_ACTION } }],
        category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
        data: linkPatterns.map(({ scheme, host, pathPrefix }) => ({
          $: { 'android:scheme': scheme, 'android:host': host, 'android:pathPrefix': pathPrefix },
        })),
      },
    ];
    return modConfig;
  });

/** Adds to the configuration changes that the activity handles without being restarted. */
export const withHandledConfigChanges: ConfigPlugin<string[]> = (config, changeNames) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const handledNames = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [...new Set([...handledNames, ...changeNames])].join('|');
    return modConfig;
  });

export const withAsyncStorageSize: ConfigPlugin<number> = (config, sizeInMegabytes) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });

export function formatDataExtractionRules(): string {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<data-extraction-rules>',
    ...['cloud-backup', 'device-transfer'].flatMap((name) => [`  <${name}>`, ...exclusions, `  </${name}>`]),
    '</data-extraction-rules>',
    '',
  ].join('\n');
}

/** Keeps the outbox and credentials out of device-to-device transfers, which ignore `allowBackup`. */
export const withDataExtractionRules: ConfigPlugin = (config) => {
  const configWithResource = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(resourceDirectory, { recursive: true });
      await writeFile(
        path.join(resourceDirectory, `${DATA_EXTRACTION_RESOURCE}.xml`),
        formatDataExtractionRules(),
      );
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithResource, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${DATA_EXTRACTION_RESOURCE}`;
    return modConfig;
  });
};
