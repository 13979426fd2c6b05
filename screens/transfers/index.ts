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
    Scan: () => ScanScreen,
    Transfer: () => TransferScreen,
    TransferDetail: () => TransferDetailScreen,
    CheckIn: () => CheckInScreen,
    ReceiveTools: () => ReceiveToolsScreen,
    HandoverCode: () => HandoverCodeScreen,
    Handover: () => HandoverScreen,
  },
  menuItems: [
    {
      group: 'tools',
      icon: CUSTODY_ACTION_ICONS.transfer,
      labelKey: 'operations.transferTools',
      target: ['Transfer'],
      op: 'transferTools',
    },
    {
      group: 'tools',
      icon: CUSTODY_ACTION_ICONS.return,
      labelKey: 'transfers.returnTitle',
      target: ['Transfer', { isReturn: true }],
      op: 'transferTools',
      // The warehouse checks tools in instead.
      roles: ['crew', 'foreman'],
    },
    {
      group: 'tools',
      icon: CUSTODY_ACTION_ICONS.checkIn,
      labelKey: 'transfers.checkInTitle',
      target: ['CheckIn'],
      op: 'checkInTools',
    },
  ],
  homeSections: [
    { order: 10, Component: PendingAcceptancesSection, op: 'acceptTransferLines' },
    { order: 22, Component: PendingReturnsSection, op: 'checkInTools' },
  ],
  backgroundComponents: [ScannerPreloader],
};
