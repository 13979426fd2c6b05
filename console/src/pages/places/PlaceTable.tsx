import { useCallback } from 'react';

import { useDialog } from '@/console/src/hooks/useDialog';
import { listToolsAt } from '@/console/src/pages/tools/toolsByPlace';
import { DataTable } from '@/console/src/tables/DataTable';
import { definePlaceColumn, defineUserColumn } from '@/console/src/tables/linkColumns';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import type { Place } from '@/domain/places/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { usePlaceActions } from './usePlaceActions';

type PlaceRow = Place & { toolCount: number };

const createColumns: ColumnFactory<PlaceRow> = (t, view) => [
  definePlaceColumn(view, t('console.fields.name'), (place) => place.id, { width: 260 }),
  { header: t('console.common.type'), getValue: (place) => t(`placeTypes.${place.type}`), width: 110 },
  defineUserColumn(view, t('console.places.responsible'), (place) => place.responsibleUserId, { width: 180 }),
  { header: t('console.sections.tools'), getValue: (place) => place.toolCount, type: 'number' },
];

export function PlaceTable({ label, places }: { label: string; places: readonly Place[] }) {
  const [dialog, openDialog] = useDialog();
  const rows = useRecordSelector(
    useCallback(
      (view) => places.map((place) => ({ ...place, toolCount: listToolsAt(view, place.id).length })),
      [places],
    ),
  );
  return (
    <>
      <DataTable
        label={label}
        rows={rows}
        columns={useColumns(createColumns)}
        listRowActions={usePlaceActions(openDialog)}
      />
      {dialog}
    </>
  );
}
