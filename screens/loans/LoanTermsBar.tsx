import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { PLACE_ICONS } from '@/components/theme/icons';
import { sizes, spacing } from '@/components/theme/tokens';
import { hasLoans } from '@/domain/custody/dueTools';
import type { Destination, LoanTerms } from '@/domain/custody/types';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { resolveToolKeys } from '@/domain/pools/toolKeys';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatDueStatus, formatJob } from '@/lib/formatLoanTerms';

import { DueDateSheet } from './DueDateSheet';
import { JobSheet, useJobsites } from './JobSheet';

interface LoanTermsBarProps {
  /** Not a warehouse: a return has no terms. */
  destination: Destination;
  toolIds: readonly string[];
  terms: LoanTerms;
  onChange(changes: Partial<LoanTerms>): void;
  /** Lets the screen pause its scanner. */
  onSheetToggle(isOpen: boolean): void;
}

/** Shows the job and the due date of an unconfirmed transfer. Each opens its picker. */
export function LoanTermsBar({ destination, toolIds, terms, onChange, onSheetToggle }: LoanTermsBarProps) {
  const { t } = useTranslation();
  const today = useToday();
  const canExtend = useCanSubmit('changeDueDate');
  const showsJob = useJobsites().length > 0 && destination.toType === 'person';
  // Crew see due dates only in a company that uses them.
  const showsDate = useRecordSelector((view) => canExtend || !!terms.dueDate || hasLoans(view));
  const jobsiteName = useRecordSelector((view) => getPlaceLabel(view, terms.jobsitePlaceId));
  const hasDatedTool = useRecordSelector((view) =>
    resolveToolKeys(view, toolIds).some(({ tool }) => tool.dueDate),
  );
  const [editedTerm, setEditedTerm] = useState<keyof LoanTerms | null>(null);
  const noDateLabel = t(hasDatedTool ? 'loans.keepDates' : 'loans.noDate');

  useEffect(() => {
    if (!editedTerm) return;
    onSheetToggle(true);
    return () => onSheetToggle(false);
  }, [editedTerm, onSheetToggle]);

  if (!showsJob && !showsDate && !editedTerm) return null;
  return (
    <View style={styles.bar}>
      <Grid minColumnWidth={sizes.column}>
        {showsJob && (
          <Button
            variant="secondary"
            isCompact
            icon={PLACE_ICONS.jobsite}
            label={formatJob(t, jobsiteName)}
            onPress={() => setEditedTerm('jobsitePlaceId')}
          />
        )}
        {showsDate && (
          <Button
            variant={terms.dueDate && terms.dueDate < today ? 'danger' : 'secondary'}
            isCompact
            icon={CalendarClock}
            label={terms.dueDate ? formatDueStatus(t, terms.dueDate, today) : noDateLabel}
            onPress={() => setEditedTerm('dueDate')}
          />
        )}
      </Grid>
      {editedTerm === 'jobsitePlaceId' && (
        <JobSheet
          jobsitePlaceId={terms.jobsitePlaceId}
          onSelect={(jobsitePlaceId) => onChange({ jobsitePlaceId })}
          onClose={() => setEditedTerm(null)}
        />
      )}
      {editedTerm === 'dueDate' && (
        <DueDateSheet
          dueDate={terms.dueDate}
          subtitle={hasDatedTool && !canExtend ? t('loans.keepsEarlierDate') : undefined}
          noDateLabel={noDateLabel}
          onSelect={(dueDate) => onChange({ dueDate })}
          onClose={() => setEditedTerm(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm } });
