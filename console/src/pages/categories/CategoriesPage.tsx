import { Group } from '@mantine/core';
import { compact } from 'es-toolkit';
import { Merge, Pencil, Split } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/console/src/components/Page';
import { TradeIcon } from '@/console/src/components/TradeIcon';
import { useDialog } from '@/console/src/hooks/useDialog';
import { ScheduleDialog } from '@/console/src/pages/inspections/ScheduleDialog';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable } from '@/console/src/tables/DataTable';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { hasInspectionSchedules } from '@/domain/inspections/dueInspections';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { CategoryChoiceDialog } from './CategoryChoiceDialog';
import { CategoryDialog } from './CategoryDialog';
import { listCategoryRows, type CategoryRow } from './categoryRows';

const createColumns: ColumnFactory<CategoryRow> = (t) => [
  { header: t('console.fields.name'), getValue: (row) => row.name, width: 140, isWrapped: true },
  {
    header: t('fieldNames.icon'),
    getValue: (row) => t(`categories.icons.${row.icon}`),
    renderCell: (row) => (
      <Group gap="xs" wrap="nowrap">
        <TradeIcon name={row.icon} />
        {t(`categories.icons.${row.icon}`)}
      </Group>
    ),
    width: 160,
    isWrapped: true,
  },
  { header: t('console.sections.tools'), getValue: (row) => row.toolCount, type: 'number', width: 125 },
  {
    header: t('fieldNames.requiredCardTypes'),
    getValue: (row) => row.requiredCardTypes.join(', '),
    width: 160,
    isWrapped: true,
  },
  { header: t('fieldNames.dayRateCents'), getValue: (row) => row.dayRateCents, type: 'money', width: 115 },
  {
    header: t('categories.formerNames'),
    getValue: (row) => row.formerNames.join(', '),
    width: 210,
    isWrapped: true,
  },
];

export function CategoriesPage() {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const [mergeCategory] = useOperation('mergeCategory');
  const [separateCategory] = useOperation('separateCategory');
  const today = useToday();
  const rows = useRecordSelector(useCallback((view) => listCategoryRows(view, today), [today]));
  const hasSchedules = useRecordSelector(hasInspectionSchedules);
  const editCategory = (row: CategoryRow) => openDialog((props) => <CategoryDialog row={row} {...props} />);
  const startMerge = (row: CategoryRow) =>
    openDialog((props) => (
      <CategoryChoiceDialog
        title={t('categories.mergeTitle', { name: row.name })}
        message={compact([
          t('categories.mergeHint', { count: row.toolCount, name: row.name }),
          rows.some((other) => other.requiredCardTypes.length > 0) && t('categories.mergeCardsHint'),
          hasSchedules && t('inspections.console.mergeHint'),
        ]).join(' ')}
        label={t('categories.mergeTarget')}
        submitLabel={t('categories.merge')}
        names={rows.filter(({ id }) => id !== row.id).map(({ name }) => name)}
        onSave={({ name }, options) => mergeCategory({ categoryName: row.name, targetName: name }, options)}
        {...props}
      />
    ));
  const startSeparation = (row: CategoryRow) =>
    openDialog((props) => (
      <CategoryChoiceDialog
        title={t('categories.separateTitle', { name: row.name })}
        message={t('categories.separateHint')}
        label={t('console.fields.name')}
        submitLabel={t('categories.separate')}
        names={row.formerNames}
        onSave={({ name }, options) => separateCategory({ categoryName: name }, options)}
        {...props}
      />
    ));
  return (
    <Page title={t('console.sections.categories')} description={t('categories.hint')}>
      <DataTable
        label={t('console.sections.categories')}
        rows={rows}
        columns={useColumns(createColumns)}
        emptyState={{
          icon: SECTION_ICONS.categories,
          title: t('categories.empty'),
          hint: t('categories.emptyHint'),
        }}
        onOpenRow={editCategory}
        listRowActions={(row) => [
          { label: t('common.edit'), icon: Pencil, onSelect: () => editCategory(row) },
          {
            label: t('inspections.console.add'),
            icon: SECTION_ICONS.inspections,
            onSelect: () => openDialog((props) => <ScheduleDialog categoryName={row.name} {...props} />),
          },
          rows.length > 1 && { label: t('categories.merge'), icon: Merge, onSelect: () => startMerge(row) },
          row.formerNames.length > 0 && {
            label: t('categories.separate'),
            icon: Split,
            onSelect: () => startSeparation(row),
          },
        ]}
      />
      {dialog}
    </Page>
  );
}
