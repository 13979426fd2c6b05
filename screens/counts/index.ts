import Radar from 'lucide-react-native/icons/radar';

import type { AreaModule } from '@/screens/AreaModule';

import { CheckVanSection } from './CheckVanSection';
import { CountDetailScreen } from './CountDetailScreen';
import { CountScreen } from './CountScreen';
import { FindAndCountScreen } from './FindAndCountScreen';
import type { CountRoutes } from './routes';

export const countArea: AreaModule<CountRoutes> = {
  screens: {
    FindAndCount: () => FindAndCountScreen,
    Count: () => CountScreen,
    CountDetail: () => CountDetailScreen,
  },
  menuItems: [{ group: 'tools', icon: Radar, labelKey: 'counts.hubTitle', target: ['FindAndCount'] }],
  homeSections: [{ order: 22, Component: CheckVanSection, op: 'submitCount' }],
};
