import type { AreaModule } from '@/screens/AreaModule';

import type { RequestRoutes } from './routes';

export const requestArea: AreaModule<RequestRoutes> = { screens: {} };
