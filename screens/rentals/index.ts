import { RENTAL_ICON } from '@/components/theme/icons';
import { hasRentedTools } from '@/domain/rentals/rentedTools';
import { CATALOG_ROLES } from '@/domain/roles';
import type { AreaModule } from '@/screens/AreaModule';

import { EndingRentalsSection, RentalsScreen } from './RentalLists';
import type { RentalRoutes } from './routes';

export const rentalArea: AreaModule<RentalRoutes> = {
  screens: { Rentals: () => RentalsScreen },
  menuItems: [
    {
      group: 'tools',
      icon: RENTAL_ICON,
      labelKey: 'rentals.title',
      target: ['Rentals'],
      roles: CATALOG_ROLES,
      isInUse: hasRentedTools,
    },
  ],
  homeSections: [{ order: 25, Component: EndingRentalsSection, op: 'changeOffRentDate' }],
};
