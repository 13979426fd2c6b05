import type { AreaModule } from '@/screens/AreaModule';

import type { MaterialRoutes } from './routes';

export const materialArea: AreaModule<MaterialRoutes> = { screens: {} };
