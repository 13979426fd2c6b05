import { useTranslation } from 'react-i18next';

import { INSPECTION_STATUS_TONES } from '@/components/theme/inspectionTones';
import { StatusPill } from '@/console/src/components/StatusPill';
import type { InspectionStatus } from '@/domain/inspections/dueInspections';

export function InspectionStatusPill({ status }: { status: InspectionStatus }) {
  const { t } = useTranslation();
  return <StatusPill tone={INSPECTION_STATUS_TONES[status]} label={t(`inspections.statuses.${status}`)} />;
}
