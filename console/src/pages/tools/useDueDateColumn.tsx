import { Text } from '@mantine/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getDueTone } from '@/components/theme/dueTones';
import { tones } from '@/components/theme/tokens';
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

/** Shows a tool's due date under its status, where it costs the table no width, and adds it to the export. */
export function useDueDateColumn(columns: Column<Tool>[]): Column<Tool>[] {
  const { t } = useTranslation();
  const view = useRecordView();
  const today = useToday();
  const isShown = useRecordSelector(hasLoans);
  return useMemo(() => {
    if (!isShown) return columns;
    const addDueStatus = (column: Column<Tool>): Column<Tool> => ({
      ...column,
      isWrapped: true,
      renderCell(tool) {
        const dueDate = getDueDate(view, tool);
        return (
          <>
            {column.renderCell?.(tool)}
            {dueDate && (
              <Text size="xs" fw={600} mt={2} c={tones[getDueTone(dueDate, today)].text}>
                {formatDueStatus(t, dueDate, today)}
              </Text>
            )}
          </>
        );
      },
    });
    return [
      ...columns.map((column) =>
        column.header === t('console.fields.status') ? addDueStatus(column) : column,
      ),
      { header: t('loans.dueBack'), getValue: (tool) => getDueDate(view, tool), isHidden: true },
    ];
  }, [columns, isShown, t, today, view]);
}
