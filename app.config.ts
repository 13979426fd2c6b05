import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Toolmuster',
  slug: 'toolmuster',
  scheme: 'toolmuster',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'light',
};

export default config;
