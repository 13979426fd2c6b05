import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { PLACE_ICONS } from '@/components/theme/icons';
import { sizes } from '@/components/theme/tokens';
import { getDueDateChangeError, getJobChangeError } from '@/domain/custody/loanEdits';
import { getDueDate } from '@/domain/custody/loanTerms';
import type { Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

import { useJobsites } from './JobSheet';
import { useDueDateChange } from './useDueDateChange';
import { useJobChange } from './useJobChange';

/** The Tool card's buttons for the job and the due date of an issued tool. */
export function ToolLoanActions({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hasJobsites = useJobsites().length > 0;
  const canExtend = useCanSubmit('changeDueDate');
  const { openJobSheet, jobSheet } = useJobChange();
  const { openDueDateSheet, dueDateSheet } = useDueDateChange();
  const { canChangeJob, canChangeDate, dueDate } = useRecordSelector((view) => ({
    canChangeJob: hasJobsites && !getJobChangeError(view, user, tool),
    canChangeDate: canExtend && !getDueDateChangeError(view, tool),
    dueDate: getDueDate(view, tool),
  }));
  if (!canChangeJob && !canChangeDate) return null;
  return (
    <>
      <Grid minColumnWidth={sizes.column}>
        {canChangeJob && (
          <Button
            variant="secondary"
            isCompact
            icon={PLACE_ICONS.jobsite}
            label={t('loans.changeJob')}
            onPress={() => openJobSheet(tool)}
          />
        )}
        {canChangeDate && (
          <Button
            variant="secondary"
            isCompact
            icon={CalendarClock}
            label={t(dueDate ? 'loans.changeDate' : 'loans.setDate')}
            onPress={() => openDueDateSheet(tool)}
          />
        )}
      </Grid>
      {jobSheet}
      {dueDateSheet}
    </>
  );
}
