import { readBuildSetting, type Environment } from './buildSettings';

/** The paths on the link host that open the app: labels, record links and invites. The rest is the console. */
export const LINK_PATH_PREFIXES = ['/t/', '/b/', '/k/', '/p/', '/u/', '/r/', '/invite/'];

/** Returns the JSON text of the two files that the link host must serve, by path relative to its root. */
export function createAssociationFiles(environment: Environment): Record<string, string> {
  const bundleIdentifier = readBuildSetting(environment, 'APP_BUNDLE_IDENTIFIER');
  const appleAssociation = {
    applinks: {
      details: [
        {
          appIDs: [`${readBuildSetting(environment, 'APPLE_TEAM_ID')}.${bundleIdentifier}`],
          components: LINK_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` })),
        },
      ],
    },
  };
  const androidStatements = [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: bundleIdentifier,
        sha256_cert_fingerprints: readBuildSetting(environment, 'ANDROID_CERTIFICATE_FINGERPRINTS')
          .toUpperCase()
          .split(/\s*,\s*/),
      },
    },
  ];
  return {
    '.well-known/apple-app-site-association': JSON.stringify(appleAssociation, null, 2),
    '.well-known/assetlinks.json': JSON.stringify(androidStatements, null, 2),
  };
}
