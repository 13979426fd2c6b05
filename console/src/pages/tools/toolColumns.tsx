import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { TriangleAlert } from 'lucide-react';

import { colors } from '@/components/theme/tokens';
import { ToolStatusPill } from '@/console/src/components/StatusPill';
import type { ImportField } from '@/console/src/import/columns/columnNames';
import { RentedMark } from '@/console/src/pages/repairs/RentedMark';
import type { CellValue, Column, ColumnType } from '@/console/src/tables/columns';
import { createExtraFieldColumns } from '@/console/src/tables/extraFieldColumns';
import { definePlaceColumn, defineUserColumn } from '@/console/src/tables/linkColumns';
import type { ColumnFactory } from '@/console/src/tables/useColumns';
import { getDueDate } from '@/domain/custody/loanTerms';
import type { RecordSource } from '@/domain/records/RecordStore';
import { getCategoryName } from '@/domain/tools/categories';
import { getMovedAt } from '@/domain/tools/custodyMarks';
import { RENTAL_TERM_FIELDS } from '@/domain/tools/toolForm';
import { getDisplayStatus, isOnRent } from '@/domain/tools/toolStatus';
import type { Tool, DisplayStatus } from '@/domain/tools/types';

export function defineToolColumns(t: TFunction, view: RecordSource) {
  // Sorting and searching read every row, and `t` is the slowest part of one.
  const getStatusLabel = memoize((status: DisplayStatus) => t(`toolStatuses.${status}`));
  return {
    assetNo: {
      header: t('console.fields.assetNo'),
      getValue: (tool) => tool.assetNo,
      getLinkTarget: ({ id }) => ({ collection: 'tools', id }),
      width: 150,
    },
    name: {
      header: t('console.fields.name'),
      getValue: (tool) => tool.name,
      renderCell: (tool) => (
        <>
          {tool.name}
          {isOnRent(tool) && <RentedMark tool={tool} />}
        </>
      ),
      width: 200,
      isWrapped: true,
    },
    category: {
      header: t('console.fields.category'),
      getValue: (tool) => getCategoryName(view, tool.category),
      width: 110,
    },
    status: {
      header: t('console.fields.status'),
      getValue: (tool) => getStatusLabel(getDisplayStatus(view, tool)),
      renderCell: (tool) => (
        <div className="cell-group" style={{ gap: 4 }}>
          <ToolStatusPill status={getDisplayStatus(view, tool)} />
          {tool.isDamaged && getDisplayStatus(view, tool) !== 'damaged' && (
            <TriangleAlert
              role="img"
              aria-label={t('toolStatuses.damaged')}
              size={16}
              color={colors.danger}
            />
          )}
        </div>
      ),
    },
    holder: defineUserColumn(view, t('console.fields.holderName'), (tool) => tool.holderUserId, {
      width: 130,
    }),
    place: definePlaceColumn(view, t('console.fields.placeName'), (tool) => tool.expectedPlaceId, {
      width: 190,
    }),
    since: {
      header: t('console.reports.since'),
      getValue: (tool) => new Date(getMovedAt(tool)),
      width: 195,
    },
    serialNumber: {
      header: t('console.fields.serialNumber'),
      getValue: (tool) => tool.serialNumber,
      isHidden: true,
    },
  } satisfies Record<string, Column<Tool>>;
}

/** The columns of the Tools page. Their export has every field that an import reads. */
export const createToolColumns: ColumnFactory<Tool> = (t, view) => {
  const { assetNo, name, category, status, holder, place, serialNumber } = defineToolColumns(t, view);
  const getPurchase = (tool: Tool) => view.getRecord('toolPurchases', tool.id);
  function defineHiddenColumn(
    id: ImportField,
    getValue: (tool: Tool) => CellValue | undefined,
    type?: ColumnType,
  ): Column<Tool> {
    return {
      id,
      header: t(`console.fields.${id}`),
      getValue: (tool) => getValue(tool) ?? null,
      type,
      isHidden: true,
    };
  }
  return [
    ...Object.entries({ assetNo, name, category, status, holder, place, serialNumber }).map(
      ([id, column]) => ({ id, ...column }),
    ),
    defineHiddenColumn('make', (tool) => tool.make),
    defineHiddenColumn('model', (tool) => tool.model),
    defineHiddenColumn('barcode', (tool) => tool.barcode),
    defineHiddenColumn('kitName', (tool) => view.getRecord('kits', tool.kitId)?.name),
    defineHiddenColumn('qrCode', (tool) => tool.qrCode),
    defineHiddenColumn('aliasCodes', (tool) => tool.aliasCodes.join('\n')),
    defineHiddenColumn('toolNotes', (tool) => tool.notes),
    {
      id: 'dueDate',
      header: t('loans.dueBack'),
      getValue: (tool) => getDueDate(view, tool),
      type: 'calendarDate',
      isHidden: true,
    },
    {
      ...defineHiddenColumn('costCents', (tool) => getPurchase(tool)?.costCents, 'money'),
      hasTotal: true,
      width: 110,
    },
    defineHiddenColumn('purchaseDate', (tool) => getPurchase(tool)?.purchaseDate, 'calendarDate'),
    defineHiddenColumn('vendor', (tool) => getPurchase(tool)?.vendor),
    defineHiddenColumn('warrantyEndDate', (tool) => getPurchase(tool)?.warrantyEndDate, 'calendarDate'),
    ...RENTAL_TERM_FIELDS.map((id): Column<Tool> => ({
      id,
      header: t(`fieldNames.${id}`),
      getValue: (tool) => tool[id],
      type: id === 'offRentDate' ? 'calendarDate' : 'text',
      isHidden: true,
      isDisplayOnly: true,
    })),
    ...createExtraFieldColumns(view, 'toolPurchases'),
  ];
};
