import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';

import { CUSTODY_ACTION_ICONS } from '@/screens/transfers/custodyIcons';

export const DIRECTION_APPEARANCES = {
  in: { icon: CUSTODY_ACTION_ICONS.checkIn, tone: 'success' },
  out: { icon: ArrowUpFromLine, tone: 'info' },
} as const;
