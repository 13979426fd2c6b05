import type { AreaModule } from '@/screens/AreaModule';

import type { ProjectRoutes } from './routes';

export const projectArea: AreaModule<ProjectRoutes> = { screens: {} };
