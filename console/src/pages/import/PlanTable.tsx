import { Chip, Group } from '@mantine/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/components/theme/tokens';
import { StatusPill } from '@/console/src/components/StatusPill';
import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import { ROW_ACTIONS, type PlannedRow, type RowAction } from '@/console/src/import/plan/importPlan';
import { DataTable } from '@/console/src/tables/DataTable';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';

const ACTION_TONES: Record<RowAction, Tone> = {
  create: 'success',
  update: 'info',
  unchanged: 'neutral',
  refuse: 'danger',
};
const FILTERS = ['all', ...ROW_ACTIONS, 'noted'] as const;
type Filter = (typeof FILTERS)[number];

function matchesFilter({ action, message }: PlannedRow, filter: Filter): boolean {
  return filter === 'noted' ? action !== 'refuse' && message !== '' : filter === 'all' || filter === action;
}

interface PlanTableProps {
  recordType: ImportRecordType;
  rows: readonly PlannedRow[];
  phase: 'planned' | 'done';
}

export function PlanTable({ recordType, rows, phase }: PlanTableProps) {
  const { t } = useTranslation();
  const [chosenFilter, setChosenFilter] = useState<Filter>('all');
  const groups = useMemo(
    () =>
      FILTERS.map((filter) => ({ filter, rows: rows.filter((row) => matchesFilter(row, filter)) })).filter(
        (group) => group.rows.length > 0,
      ),
    [rows],
  );
  const currentGroup = groups.find((group) => group.filter === chosenFilter) ?? groups[0];
  const createColumns = useCallback<ColumnFactory<PlannedRow>>(
    (translate) => [
      { header: translate('console.import.row'), getValue: (row) => row.rowNumber, width: 70 },
      {
        header: translate('console.import.result'),
        getValue: ({ action }) => translate(`console.import.${phase}.${action}`),
        renderCell: ({ action }) => (
          <StatusPill tone={ACTION_TONES[action]} label={translate(`console.import.${phase}.${action}`)} />
        ),
        width: 135,
      },
      {
        header: translate(`console.import.identifiers.${recordType}`),
        getValue: (row) => row.identifier,
        width: 150,
      },
      { header: translate('console.fields.name'), getValue: (row) => row.name, width: 170, isWrapped: true },
      {
        header: translate(`console.import.details.${recordType}`),
        getValue: (row) => row.detail,
        width: 170,
        isWrapped: true,
      },
      { header: translate('common.note'), getValue: (row) => row.message, width: 300, isWrapped: true },
    ],
    [recordType, phase],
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
            {t(`console.import.filters.${group.filter}`, { total: group.rows.length })}
          </Chip>
        ))}
      </Group>
      <DataTable
        label={t('console.import.preview')}
        rows={currentGroup?.rows ?? rows}
        columns={useColumns(createColumns)}
      />
    </>
  );
}
