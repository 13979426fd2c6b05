import type { AreaModule } from '@/screens/AreaModule';

import { EditPoolScreen } from './EditPoolScreen';
import { PoolScreen } from './PoolScreen';
import type { PoolRoutes } from './routes';

export const poolArea: AreaModule<PoolRoutes> = {
  screens: { Pool: () => PoolScreen, EditPool: () => EditPoolScreen },
};
