import { PLACE_ICONS } from '@/components/theme/icons';
import { hasRepairShops } from '@/domain/places/repairShops';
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
      isInUse: hasRepairShops,
    },
  ],
  homeSections: [{ order: 26, Component: BackFromShopSection, op: 'completeRepair' }],
};
