import { FIELD_ROLES } from '@/domain/roles';
import type { AreaModule } from '@/screens/AreaModule';
import { ScannerPreloader } from '@/screens/scan/ScannerPreloader';
import { ScanScreen } from '@/screens/scan/ScanScreen';

import { CheckInScreen } from './CheckInScreen';
import { CUSTODY_ACTION_ICONS } from './custodyIcons';
import { HandoverCodeScreen } from './HandoverCodeScreen';
import { HandoverScreen } from './HandoverScreen';
import { PendingAcceptancesSection, PendingReturnsSection } from './PendingTransferSections';
import { ReceiveToolsScreen } from './ReceiveToolsScreen';
import type { TransferRoutes } from './routes';
import { TransferDetailScreen } from './TransferDetailScreen';
import { TransferScreen } from './TransferScreen';

export const transferArea: AreaModule<TransferRoutes> = {
  screens: {
    Scan: ScanScreen,
    Transfer: TransferScreen,
    TransferDetail: TransferDetailScreen,
    CheckIn: CheckInScreen,
    ReceiveTools: ReceiveToolsScreen,
    HandoverCode: HandoverCodeScreen,
    Handover: HandoverScreen,
  },
  menuItems: [
    {
      group: 'tools',
      icon: CUSTODY_ACTION_ICONS.transfer,
      labelKey: 'operations.transferTools',
      target: ['Transfer'],
      roles: FIELD_ROLES,
    },
    {
      group: 'tools',
      icon: CUSTODY_ACTION_ICONS.return,
      labelKey: 'transfers.returnTitle',
      target: ['Transfer', { isReturn: true }],
      roles: ['crew', 'foreman'],
    },
    {
      group: 'tools',
      icon: CUSTODY_ACTION_ICONS.checkIn,
      labelKey: 'transfers.checkInTitle',
      target: ['CheckIn'],
      roles: ['warehouse'],
    },
  ],
  homeSections: [
    { order: 10, Component: PendingAcceptancesSection, roles: FIELD_ROLES },
    { order: 22, Component: PendingReturnsSection, roles: ['warehouse'] },
  ],
  backgroundComponents: [ScannerPreloader],
};
