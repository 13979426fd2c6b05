import type { AreaModule } from '@/screens/AreaModule';
import { ScanScreen } from '@/screens/scan/ScanScreen';

import type { TransferRoutes } from './routes';

export const transferArea: AreaModule<TransferRoutes> = { screens: { Scan: ScanScreen } };
