import type { AreaModule } from '@/screens/AreaModule';

import type { TagRoutes } from './routes';

export const tagArea: AreaModule<TagRoutes> = { screens: {} };
