import type { AreaModule } from '@/screens/AreaModule';

import type { CertificationRoutes } from './routes';

export const certificationArea: AreaModule<CertificationRoutes> = { screens: {} };
