import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import { INSPECTION_STATUS_TONES } from '@/components/theme/inspectionTones';
import { getInspectionStatus, type ToolInspection } from '@/domain/inspections/dueInspections';
import { useToday } from '@/hooks/interface/useToday';
import { formatDueStatus } from '@/lib/formatLoanTerms';
import { formatCalendarDate } from '@/lib/formatTime';

export function InspectionPill({ inspection, hasName }: { inspection: ToolInspection; hasName?: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const { schedule, failDate, dueDate } = inspection;
  const status = failDate
    ? t('inspections.failedOn', { date: formatCalendarDate(t, failDate) })
    : formatDueStatus(t, dueDate, today, 'inspections.dueStatus');
  return (
    <StatusPill
      label={hasName ? `${schedule.name} · ${status}` : status}
      tone={INSPECTION_STATUS_TONES[getInspectionStatus(inspection, today)]}
    />
  );
}
