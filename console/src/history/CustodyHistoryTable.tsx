import { compact, union } from 'es-toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Column } from '@/console/src/tables/columns';
import { defineUserColumn } from '@/console/src/tables/linkColumns';
import { getUserName, type ColumnFactory } from '@/console/src/tables/useColumns';
import { getPlaceLabel, listHistoricalPlaceChain, listPlaceIdsWithin } from '@/domain/places/placeTree';
import { getHistoricalRecord } from '@/domain/records/archivedRecords';
import type { RecordReader } from '@/domain/records/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { listCustodyRows, type CustodyRow } from './custodyRows';
import { HistoryTable } from './HistoryTable';
import { useCustodyHistory } from './useCustodyHistory';

const createColumns: ColumnFactory<CustodyRow> = (t, view) => {
  const getTool = (row: CustodyRow) => getHistoricalRecord(view, 'tools', row.toolId);
  const getPool = (row: CustodyRow) => view.getRecord('pools', getTool(row)?.poolId);
  const defineLocationColumn = (header: string, field: 'origin' | 'location'): Column<CustodyRow> => ({
    header,
    getValue: ({ [field]: side }) =>
      side &&
      compact([getUserName(view, side.holderUserId), getPlaceLabel(view, side.expectedPlaceId)]).join(', '),
    getLinkTarget: ({ [field]: side }) =>
      side?.holderUserId
        ? { collection: 'users', id: side.holderUserId }
        : { collection: 'places', id: side?.expectedPlaceId },
  });
  return [
    { header: t('console.reports.event'), getValue: (row) => row.title, width: 115 },
    {
      header: t('toolCard.title'),
      getValue(row) {
        const pool = getPool(row);
        return pool
          ? t('pools.unitCount', { quantity: row.quantity, name: pool.name })
          : (getTool(row)?.name ?? null);
      },
      getLinkTarget: (row) =>
        getPool(row)
          ? { collection: 'pools', id: getPool(row)?.id }
          : { collection: 'tools', id: row.toolId },
      width: 150,
    },
    {
      header: t('console.fields.assetNo'),
      getValue: (row) => (getPool(row) ? null : (getTool(row)?.assetNo ?? null)),
      width: 120,
    },
    defineLocationColumn(t('transfers.from'), 'origin'),
    defineLocationColumn(t('console.history.location'), 'location'),
    defineUserColumn(view, t('console.reports.by'), (row) => row.userId, { width: 115 }),
    { header: t('common.note'), getValue: (row) => row.note, width: 100 },
  ];
};

/** Lists `placeId` and its areas, archived ones included. */
function listHistoricalPlaceIds(reader: RecordReader, placeId: string): string[] {
  const archivedIds = reader
    .queryRecords('removedRecords', 'collection', 'places')
    .map(({ id }) => id)
    .filter((id) => listHistoricalPlaceChain(reader, id).some((place) => place.id === placeId));
  return union(listPlaceIdsWithin(reader, placeId), archivedIds);
}

/** The tools that came to and left a person or a place with its areas, and what happened to them there. */
export function CustodyHistoryTable({
  type,
  id,
  name,
}: {
  type: 'person' | 'place';
  id: string;
  name: string;
}) {
  const { t } = useTranslation();
  const subject = useRecordSelector((view) => ({
    type,
    ids: type === 'place' ? listHistoricalPlaceIds(view, id) : [id],
  }));
  const { records, ...pager } = useCustodyHistory(subject);
  const rows = useRecordSelector(
    useCallback((view) => listCustodyRows(t, view, subject.ids, records), [records, subject, t]),
  );
  return (
    <HistoryTable
      name={name}
      rows={rows}
      createColumns={createColumns}
      pager={pager}
      emptyHint={t('console.history.noMovesHint')}
    />
  );
}
