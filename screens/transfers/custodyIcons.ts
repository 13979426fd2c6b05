import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';

import { PLACE_ICONS, type Icon } from '@/components/theme/icons';
import type { CustodyAction } from '@/domain/custody/custodyActions';
import type { Destination } from '@/domain/custody/types';

export const DESTINATION_ICONS: Record<Destination['toType'], Icon> = { ...PLACE_ICONS, person: UserRound };

export const CUSTODY_ACTION_ICONS: Record<CustodyAction, Icon> = {
  undo: Undo2,
  cancel: Ban,
  checkIn: ArrowDownToLine,
  return: PLACE_ICONS.warehouse,
  request: Hand,
  transfer: ArrowRightLeft,
  reject: X,
  accept: Check,
};
