import type { TFunction } from 'i18next';

import { getExpiryStatus } from '@/domain/certifications/certificationStatus';
import type { Certification } from '@/domain/certifications/types';
import type { CalendarDate } from '@/domain/records/types';

import { formatCalendarDate } from './formatTime';

type CardExpiry = Pick<Certification, 'expiresOn'>;

export function formatCardExpiryDate(t: TFunction, { expiresOn }: CardExpiry): string {
  return expiresOn ? formatCalendarDate(t, expiresOn) : t('certifications.noExpiry');
}

export function formatExpiry(t: TFunction, card: CardExpiry, today: CalendarDate): string {
  const date = formatCardExpiryDate(t, card);
  if (!card.expiresOn) return date;
  const isExpired = getExpiryStatus(card.expiresOn, today) === 'expired';
  return t(isExpired ? 'certifications.expired' : 'certifications.expires', { date });
}
