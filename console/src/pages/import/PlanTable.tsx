import { Button, Chip, Group, Text } from '@mantine/core';
import { compact, memoize } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/components/theme/tokens';
import { StatusPill } from '@/console/src/components/StatusPill';
import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import { ROW_ACTIONS, type PlannedRow, type RowAction } from '@/console/src/import/plan/importPlan';
import type { Column } from '@/console/src/tables/columns';
import { DataTable } from '@/console/src/tables/DataTable';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';

const ACTION_TONES: Record<RowAction, Tone> = {
  create: 'success',
  update: 'info',
  unchanged: 'neutral',
  skip: 'warning',
  refuse: 'danger',
  absent: 'neutral',
};
const FILTERS = ['all', ...ROW_ACTIONS, 'near', 'noted', 'absent'] as const;
type Filter = (typeof FILTERS)[number];

function matchesFilter({ action, message, nearMatch }: PlannedRow, filter: Filter): boolean {
  if (filter === 'near') return !!nearMatch;
  return filter === 'noted' ? action !== 'refuse' && message !== '' : filter === 'all' || filter === action;
}

interface PlanTableProps {
  recordType: ImportRecordType;
  rows: readonly PlannedRow[];
  absentRows?: readonly PlannedRow[];
  phase: 'planned' | 'done';
  /** Must keep its identity between renders. */
  onChangeRow?(row: PlannedRow): void;
}

export function PlanTable({ recordType, rows, absentRows, phase, onChangeRow }: PlanTableProps) {
  const { t } = useTranslation();
  const [chosenFilter, setChosenFilter] = useState<Filter>('all');
  const groups = useMemo(
    () =>
      FILTERS.map((filter) => ({
        filter,
        rows: filter === 'absent' ? (absentRows ?? []) : rows.filter((row) => matchesFilter(row, filter)),
      })).filter((group) => group.rows.length > 0),
    [rows, absentRows],
  );
  const currentGroup = groups.find((group) => group.filter === chosenFilter) ?? groups[0];
  const createColumns = useCallback<ColumnFactory<PlannedRow>>(
    (translate) => {
      const getActionLabel = memoize((action: RowAction) =>
        translate(`console.importPlan.${phase}.${action}`),
      );
      const changeColumn: Column<PlannedRow> | undefined = onChangeRow && {
        header: translate('console.importPlan.match'),
        getValue: () => null,
        renderCell: (row) =>
          row.rowNumber !== null &&
          !row.isUnreadable && (
            <Button
              variant="subtle"
              size="compact-sm"
              ml={-8}
              aria-label={translate('console.importPlan.changeRow', { rowNumber: row.rowNumber })}
              onClick={() => onChangeRow(row)}
            >
              {translate('console.importPlan.change')}
            </Button>
          ),
        width: 110,
      };
      return compact<Column<PlannedRow> | undefined>([
        { header: translate('console.import.row'), getValue: (row) => row.rowNumber, width: 70 },
        {
          header: translate('console.import.result'),
          getValue: ({ action }) => getActionLabel(action),
          renderCell: ({ action }) => (
            <StatusPill tone={ACTION_TONES[action]} label={getActionLabel(action)} />
          ),
          width: 130,
        },
        {
          header: translate(`console.import.identifiers.${recordType}`),
          getValue: (row) => row.identifier,
          width: 140,
          isWrapped: true,
        },
        {
          header: translate('console.fields.name'),
          getValue: (row) => row.name,
          width: 140,
          isWrapped: true,
        },
        {
          header: translate(`console.import.details.${recordType}`),
          getValue: (row) => row.detail,
          width: 160,
          isWrapped: true,
        },
        { header: translate('common.note'), getValue: (row) => row.message, width: 245, isWrapped: true },
        changeColumn,
      ]);
    },
    [recordType, phase, onChangeRow],
  );
  return (
    <>
      <Group role="radiogroup" aria-label={t('console.import.result')} gap="xs">
        {groups.map((group) => (
          <Chip
            key={group.filter}
            type="radio"
            name="rowFilter"
            variant={group === currentGroup ? 'filled' : 'outline'}
            checked={group === currentGroup}
            onChange={() => setChosenFilter(group.filter)}
          >
            {t(`console.importPlan.filters.${group.filter}`, { total: group.rows.length })}
          </Chip>
        ))}
      </Group>
      {currentGroup?.filter === 'absent' && (
        <Text size="sm" c="dimmed">
          {t('console.importPlan.absentHint')}
        </Text>
      )}
      <DataTable
        label={t('console.import.preview')}
        rows={currentGroup?.rows ?? rows}
        columns={useColumns(createColumns)}
      />
    </>
  );
}
