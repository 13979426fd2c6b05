import { useTranslation } from 'react-i18next';

import { DuePill } from '@/components/cards/DuePill';
import { StatusPill } from '@/components/cards/StatusPill';
import { PLACE_ICONS } from '@/components/theme/icons';
import type { LoanTerms } from '@/domain/custody/types';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { formatJob } from '@/lib/formatLoanTerms';

/** Renders nothing for a transfer without a job or a date. */
export function LoanTermPills({ terms: { jobsitePlaceId = null, dueDate } }: { terms: Partial<LoanTerms> }) {
  const { t } = useTranslation();
  const jobsiteName = useRecordSelector((view) => getPlaceLabel(view, jobsitePlaceId));
  return (
    <>
      {!!jobsiteName && (
        <StatusPill tone="neutral" icon={PLACE_ICONS.jobsite} label={formatJob(t, jobsiteName)} />
      )}
      {!!dueDate && <DuePill dueDate={dueDate} />}
    </>
  );
}
