import type { AreaModule } from '@/screens/AreaModule';

import type { ToolRoutes } from './routes';

export const toolArea: AreaModule<ToolRoutes> = { screens: {} };
