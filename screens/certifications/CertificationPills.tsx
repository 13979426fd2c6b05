import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { CERTIFICATION_TONES } from '@/components/theme/certificationTones';
import { getListedCardStatus } from '@/domain/certifications/certificationStatus';
import type { Certification } from '@/domain/certifications/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

const STATE_ICONS = { pending: Clock, verified: BadgeCheck, rejected: CircleX };

export function CertificationPills({ card }: { card: Certification }) {
  const { t } = useTranslation();
  const { state } = card;
  const today = useToday();
  const status = useRecordSelector((view) => getListedCardStatus(view, card, today));
  // A card that does not count shows nothing green.
  const verifiedTone = status === 'expired' || status === 'replaced' ? 'neutral' : 'success';
  return (
    <>
      <StatusPill
        tone={state === 'verified' ? verifiedTone : CERTIFICATION_TONES[status]}
        icon={STATE_ICONS[state]}
        label={t(`certifications.statuses.${state === 'verified' ? state : status}`)}
      />
      {state === 'verified' && status !== 'valid' && (
        <StatusPill tone={CERTIFICATION_TONES[status]} label={t(`certifications.statuses.${status}`)} />
      )}
      <UnsyncedMark collection="certifications" id={card.id} />
    </>
  );
}
