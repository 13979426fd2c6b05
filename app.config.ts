// Lets Expo's config loader import the TypeScript files in `config/`.
import 'tsx/cjs';

import { createAppConfig } from './config/createAppConfig';

export default createAppConfig(process.env);
