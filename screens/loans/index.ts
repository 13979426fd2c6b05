import type { AreaModule } from '@/screens/AreaModule';

import { DueToolsScreen, DueToolsSection } from './DueTools';
import type { LoanRoutes } from './routes';

export const loanArea: AreaModule<LoanRoutes> = {
  screens: { DueTools: () => DueToolsScreen },
  homeSections: [{ order: 23, Component: DueToolsSection }],
};
