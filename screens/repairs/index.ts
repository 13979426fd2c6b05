import { PLACE_ICONS } from '@/components/theme/icons';
import type { AreaModule } from '@/screens/AreaModule';

import { BackFromShopSection, RepairsScreen } from './RepairLists';
import type { RepairRoutes } from './routes';

export const repairArea: AreaModule<RepairRoutes> = {
  screens: { Repairs: () => RepairsScreen },
  menuItems: [
    {
      group: 'tools',
      icon: PLACE_ICONS.repair_shop,
      labelKey: 'repairs.title',
      target: ['Repairs'],
      readableCollection: 'repairs',
    },
  ],
  homeSections: [{ order: 26, Component: BackFromShopSection, op: 'completeRepair' }],
};
