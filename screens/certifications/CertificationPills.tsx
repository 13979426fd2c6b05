import type { TFunction } from 'i18next';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import type { Tone } from '@/components/theme/tokens';
import { getExpiryStatus, type CertificationStatus } from '@/domain/certifications/certificationStatus';
import type { Certification } from '@/domain/certifications/types';
import type { CalendarDate } from '@/domain/records/types';
import { useToday } from '@/hooks/interface/useToday';
import { formatCalendarDate } from '@/lib/formatTime';

export const CERTIFICATION_TONES: Record<CertificationStatus, Tone> = {
  valid: 'success',
  due_soon: 'warning',
  expired: 'danger',
  pending: 'info',
  rejected: 'danger',
};

const STATE_ICONS = { pending: Clock, verified: BadgeCheck, rejected: CircleX };

export function formatExpiry(t: TFunction, { expiresOn }: Certification, today: CalendarDate): string {
  if (!expiresOn) return t('certifications.noExpiry');
  const isExpired = getExpiryStatus(expiresOn, today) === 'expired';
  return t(isExpired ? 'certifications.expired' : 'certifications.expires', {
    date: formatCalendarDate(t, expiresOn),
  });
}

export function CertificationPills({ card }: { card: Certification }) {
  const { t } = useTranslation();
  const { state } = card;
  const expiry = getExpiryStatus(card.expiresOn, useToday());
  // An expired card shows nothing green.
  const verifiedTone = expiry === 'expired' ? 'neutral' : 'success';
  return (
    <>
      <StatusPill
        tone={state === 'verified' ? verifiedTone : CERTIFICATION_TONES[state]}
        icon={STATE_ICONS[state]}
        label={t(`certifications.statuses.${state}`)}
      />
      {state === 'verified' && expiry !== 'valid' && (
        <StatusPill tone={CERTIFICATION_TONES[expiry]} label={t(`certifications.statuses.${expiry}`)} />
      )}
      <UnsyncedMark collection="certifications" id={card.id} />
    </>
  );
}
