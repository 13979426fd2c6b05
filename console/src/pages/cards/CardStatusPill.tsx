import { useTranslation } from 'react-i18next';

import { CERTIFICATION_TONES } from '@/components/theme/certificationTones';
import { StatusPill } from '@/console/src/components/StatusPill';
import type { ListedCardStatus } from '@/domain/certifications/certificationStatus';

export function CardStatusPill({ status }: { status: ListedCardStatus }) {
  const { t } = useTranslation();
  return <StatusPill tone={CERTIFICATION_TONES[status]} label={t(`certifications.statuses.${status}`)} />;
}
