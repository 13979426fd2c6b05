import { useTranslation } from 'react-i18next';

import { getRentalTone } from '@/components/theme/dueTones';
import { RENTAL_ICON } from '@/components/theme/icons';
import type { CalendarDate } from '@/domain/records/types';
import { useToday } from '@/hooks/interface/useToday';
import { formatRentalStatus } from '@/lib/formatRentals';

import { StatusPill } from './StatusPill';

export function RentalPill({ offRentDate }: { offRentDate: CalendarDate }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <StatusPill
      label={formatRentalStatus(t, offRentDate, today)}
      tone={getRentalTone(offRentDate, today)}
      icon={RENTAL_ICON}
    />
  );
}
