import type { AreaModule } from '@/screens/AreaModule';

import type { CountRoutes } from './routes';

export const countArea: AreaModule<CountRoutes> = { screens: {} };
