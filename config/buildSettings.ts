import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { requireSetting } from '../lib/settings';

export type Environment = Record<string, string | undefined>;

const FINGERPRINT = '[0-9a-f]{2}(:[0-9a-f]{2}){31}';

const SETTING_FORMATS = {
  // 88 characters keep the NDEF message of the longest label code within 128 bytes.
  EXPO_PUBLIC_LINK_HOST: {
    pattern: /^(?=.{1,88}$)[a-z0-9-]+(\.[a-z0-9-]+)+$/,
    description: 'a lowercase host name of at most 88 characters, without a scheme, port or path',
  },
  EXPO_PUBLIC_FIREBASE_API_KEY: { pattern: /^\S+$/, description: 'a key without white space' },
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: { pattern: /^[a-z0-9-]+$/, description: 'a Firebase project ID' },
  APP_BUNDLE_IDENTIFIER: {
    pattern: /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i,
    description: 'a reverse domain name of letters and digits',
  },
  EAS_PROJECT_ID: { pattern: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, description: 'a UUID' },
  APPLE_TEAM_ID: { pattern: /^[A-Z0-9]{10}$/, description: '10 uppercase letters and digits' },
  ANDROID_CERTIFICATE_FINGERPRINTS: {
    pattern: new RegExp(`^${FINGERPRINT}(\\s*,\\s*${FINGERPRINT})*$`, 'i'),
    description: 'SHA-256 fingerprints of 32 colon-separated hex bytes, separated by commas',
  },
};

/** Adds the values of the project's `.env` file, if it has one, to the variables that `process.env` lacks. */
export function loadSettingsFile(): void {
  const settingsPath = path.join(__dirname, '../.env');
  if (!existsSync(settingsPath)) return;
  // EAS CLI can replace `process.env` with a copy, which `process.loadEnvFile` would not reach.
  Object.assign(process.env, { ...parseEnv(readFileSync(settingsPath, 'utf8')), ...process.env });
}

/** Returns the setting `name`. Throws an error that names it when it is missing or malformed. */
export function readBuildSetting(environment: Environment, name: keyof typeof SETTING_FORMATS): string {
  const value = requireSetting(name, environment[name]);
  const { pattern, description } = SETTING_FORMATS[name];
  if (!pattern.test(value)) throw new Error(`Setting ${name} must be ${description}, received "${value}"`);
  return value;
}
