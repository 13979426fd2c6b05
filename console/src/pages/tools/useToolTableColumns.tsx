import { Text } from '@mantine/core';
import { isNotNil, sumBy, uniq } from 'es-toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getDueTone } from '@/components/theme/dueTones';
import { tones } from '@/components/theme/tokens';
import type { CellValue, Column } from '@/console/src/tables/columns';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { hasLoans } from '@/domain/custody/dueTools';
import { getDueDate } from '@/domain/custody/loanTerms';
import type { CalendarDate } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatDueStatus } from '@/lib/formatLoanTerms';

import { createToolColumns } from './toolColumns';
import { ToolNameCell } from './ToolNameCell';
import { listRowTools, type ToolTableRow } from './toolRows';

function DueStatus({ dueDate }: { dueDate: CalendarDate }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Text inherit fw={600} c={tones[getDueTone(dueDate, today)].text}>
      {formatDueStatus(t, dueDate, today)}
    </Text>
  );
}

function DueDateCell({ tool }: { tool: Tool }) {
  const dueDate = useRecordSelector((view) => getDueDate(view, tool));
  return dueDate && <DueStatus dueDate={dueDate} />;
}

/** Returns the sum for a column with a total, and otherwise the value that all `units` share, or null. */
function combineUnitValues({ getValue, hasTotal }: Column<Tool>, units: readonly Tool[]): CellValue {
  const values = units.map(getValue);
  if (hasTotal && values.some(isNotNil)) return sumBy(values, Number);
  return uniq(values).length === 1 ? (values[0] ?? null) : null;
}

/** Adapts the tools' columns to rows that can stand for several units, and adds their quantity. */
export function useToolTableColumns(): Column<ToolTableRow>[] {
  const showsDueDates = useRecordSelector(hasLoans);
  const { isComplete } = useHistoryLoad();
  const createColumns: ColumnFactory<ToolTableRow> = useCallback(
    (t, view) => {
      const overridesById: Record<string, Partial<Column<ToolTableRow>>> = {
        assetNo: {
          getValue: ({ units, assetNo }) =>
            units ? t('console.toolTable.unitCount', { count: units.length }) : assetNo,
          getLinkTarget: ({ units, poolId, id }) =>
            units ? { collection: 'pools', id: poolId } : { collection: 'tools', id },
          getSortValue: ({ units, name, assetNo }) => (units ? name : assetNo),
          width: 135,
        },
        name: { renderCell: (row) => <ToolNameCell row={row} />, width: 180 },
        category: { width: 100, isWrapped: true },
        status: { width: 130 },
        holder: { width: 115, isWrapped: true },
        place: { width: 130 },
        dueDate: {
          renderCell: (row) => <DueDateCell tool={row} />,
          isHidden: !showsDueDates,
          isWrapped: true,
          width: 118,
        },
      };
      return [
        ...createToolColumns(t, view).map((column) => ({
          ...column,
          getValue: (row: ToolTableRow) => {
            if (!row.units) return column.getValue(row);
            // The costs of some units may still be loading.
            return column.type === 'money' && !isComplete ? null : combineUnitValues(column, row.units);
          },
          ...overridesById[column.id ?? ''],
        })),
        {
          id: 'quantity',
          header: t('console.fields.quantity'),
          getValue: (row) => listRowTools(row).length,
          type: 'number',
          hasTotal: true,
          isHidden: true,
          isDisplayOnly: true,
          width: 100,
        },
      ];
    },
    [isComplete, showsDueDates],
  );
  return useColumns(createColumns);
}
