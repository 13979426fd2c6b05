import { Group, Text } from '@mantine/core';
import { compact, memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { TriangleAlert } from 'lucide-react';

import { colors } from '@/components/theme/tokens';
import { ToolStatusPill } from '@/console/src/components/StatusPill';
import type { Column } from '@/console/src/tables/columns';
import { createExtraFieldColumns } from '@/console/src/tables/extraFieldColumns';
import { getUserName, type ColumnFactory } from '@/console/src/tables/useColumns';
import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordSource } from '@/domain/records/RecordStore';
import { getCategoryName } from '@/domain/tools/categories';
import type { Tool, ToolStatus } from '@/domain/tools/types';

export function defineToolColumns(t: TFunction, view: RecordSource) {
  // Sorting and searching read every row, and `t` is the slowest part of one.
  const getStatusLabel = memoize((status: ToolStatus) => t(`toolStatuses.${status}`));
  return {
    assetNo: { header: t('console.fields.assetNo'), getValue: (tool) => tool.assetNo, width: 150 },
    name: { header: t('console.fields.name'), getValue: (tool) => tool.name, width: 200, isWrapped: true },
    category: {
      header: t('console.fields.category'),
      getValue: (tool) => getCategoryName(view, tool.category),
      width: 110,
    },
    status: {
      header: t('console.fields.status'),
      getValue: (tool) => getStatusLabel(tool.status),
      renderCell: ({ status, isDamaged }) => (
        <Group gap={4} wrap="nowrap">
          <ToolStatusPill status={status} />
          {isDamaged && status !== 'damaged' && (
            <TriangleAlert
              role="img"
              aria-label={t('toolStatuses.damaged')}
              size={16}
              color={colors.danger}
            />
          )}
        </Group>
      ),
    },
    holder: {
      header: t('console.fields.holderName'),
      getValue: (tool) => getUserName(view, tool.holderUserId),
      width: 130,
    },
    place: {
      header: t('console.fields.placeName'),
      getValue: (tool) => getPlaceLabel(view, tool.expectedPlaceId),
      width: 190,
      isWrapped: true,
    },
    since: {
      header: t('console.reports.since'),
      getValue: (tool) => new Date(tool.custodyChangedAt),
      width: 195,
    },
    serialNumber: {
      header: t('console.fields.serialNumber'),
      getValue: (tool) => tool.serialNumber,
      isHidden: true,
    },
  } satisfies Record<string, Column<Tool>>;
}

function renderNameAndModel({ name, make, model }: Tool) {
  return (
    <>
      {name}
      <Text size="xs" c="dimmed">
        {compact([make, model]).join(' ')}
      </Text>
    </>
  );
}

/** The columns of the Tools page. Their export has every field that an import reads. */
export const createToolColumns: ColumnFactory<Tool> = (t, view) => {
  const { assetNo, name, category, status, holder, place, serialNumber } = defineToolColumns(t, view);
  return [
    ...[assetNo, { ...name, renderCell: renderNameAndModel }, category, status, holder, place, serialNumber],
    { header: t('console.fields.make'), getValue: (tool) => tool.make, isHidden: true },
    { header: t('console.fields.model'), getValue: (tool) => tool.model, isHidden: true },
    { header: t('console.fields.barcode'), getValue: (tool) => tool.barcode, isHidden: true },
    {
      header: t('console.fields.kitName'),
      getValue: (tool) => view.getRecord('kits', tool.kitId)?.name ?? '',
      isHidden: true,
    },
    { header: t('console.fields.qrCode'), getValue: (tool) => tool.qrCode, isHidden: true },
    {
      header: t('console.fields.aliasCodes'),
      getValue: (tool) => tool.aliasCodes.join('\n'),
      isHidden: true,
    },
    { header: t('console.fields.toolNotes'), getValue: (tool) => tool.notes, isHidden: true },
    ...(['costCents', 'purchaseDate', 'vendor', 'warrantyEndDate'] as const).map((field): Column<Tool> => ({
      header: t(`console.fields.${field}`),
      getValue(tool) {
        const value = view.getRecord('toolPurchases', tool.id)?.[field] ?? null;
        return typeof value === 'number' ? value / 100 : value;
      },
      isHidden: true,
    })),
    ...createExtraFieldColumns(view, 'toolPurchases'),
  ];
};
