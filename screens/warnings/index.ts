import type { AreaModule } from '@/screens/AreaModule';

import { CardWarningsScreen, CardWarningsSection } from './CardWarnings';
import type { WarningRoutes } from './routes';

export const warningArea: AreaModule<WarningRoutes> = {
  screens: { CardWarnings: () => CardWarningsScreen },
  homeSections: [{ order: 47, Component: CardWarningsSection, readableCollection: 'cardWarnings' }],
};
