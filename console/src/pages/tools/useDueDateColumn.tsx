import { AlarmClock, CalendarClock } from 'lucide-react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getDueTone } from '@/components/theme/dueTones';
import { StatusPill } from '@/console/src/components/StatusPill';
import type { Column } from '@/console/src/tables/columns';
import { listLoans } from '@/domain/custody/dueTools';
import { getDueDate } from '@/domain/custody/loanTerms';
import type { IndexedSource } from '@/domain/records/RecordIndex';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatDueStatus } from '@/lib/formatLoanTerms';

export function hasLoans(source: IndexedSource): boolean {
  return listLoans(source).length > 0;
}

/** Appends "Due back" to `columns` while any tool has a due date. */
export function useDueDateColumn(columns: Column<Tool>[]): Column<Tool>[] {
  const { t } = useTranslation();
  const view = useRecordView();
  const today = useToday();
  const isShown = useRecordSelector(hasLoans);
  return useMemo(() => {
    const dueDateColumn: Column<Tool> = {
      header: t('loans.dueBack'),
      getValue: (tool) => getDueDate(view, tool),
      renderCell(tool) {
        const dueDate = getDueDate(view, tool);
        if (!dueDate) return null;
        return (
          <StatusPill
            tone={getDueTone(dueDate, today)}
            icon={dueDate < today ? AlarmClock : CalendarClock}
            label={formatDueStatus(t, dueDate, today)}
          />
        );
      },
      width: 170,
    };
    return isShown ? [...columns, dueDateColumn] : columns;
  }, [columns, isShown, t, today, view]);
}
