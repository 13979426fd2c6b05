// Lets Expo's config loader import the TypeScript files in `config/`.
import 'tsx/cjs';

import { loadSettingsFile } from './config/buildSettings';
import { createAppConfig } from './config/createAppConfig';

// EAS CLI first evaluates this file with `EXPO_NO_DOTENV=1`, to find the project that holds its variables.
loadSettingsFile();

export default createAppConfig(process.env);
