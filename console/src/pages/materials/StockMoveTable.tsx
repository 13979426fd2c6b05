import { compact } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryTable } from '@/console/src/history/HistoryTable';
import { useServices } from '@/console/src/hooks/useServices';
import { definePlaceColumn, defineUserColumn } from '@/console/src/tables/linkColumns';
import type { ColumnFactory } from '@/console/src/tables/useColumns';
import { formatAmount } from '@/domain/materials/formatAmount';
import type { StockMove } from '@/domain/materials/types';
import { getHistoricalRecord } from '@/domain/records/archivedRecords';
import { useHistoryPager } from '@/hooks/data/useHistoryPager';
import { useRecordQuery } from '@/hooks/data/useRecords';
import { formatStockMoveKind } from '@/lib/formatStockMoves';

const STOCK_MOVE_PAGE_SIZE = 100;

const createColumns: ColumnFactory<StockMove> = (t, view) => {
  const getItem = (move: StockMove) => getHistoricalRecord(view, 'items', move.itemId);
  const getPlaceId = (binId: string | null) => getHistoricalRecord(view, 'bins', binId)?.placeId ?? null;
  return [
    { header: t('console.reports.event'), getValue: (move) => formatStockMoveKind(t, move), width: 100 },
    { header: t('console.fields.quantity'), getValue: (move) => move.qty, type: 'number', width: 85 },
    { header: t('console.fields.unit'), getValue: (move) => getItem(move)?.unit ?? null, width: 65 },
    definePlaceColumn(view, t('materials.from'), (move) => getPlaceId(move.fromBinId)),
    definePlaceColumn(view, t('materials.to'), (move) => getPlaceId(move.toBinId)),
    {
      header: t('projects.project'),
      getValue: (move) => getHistoricalRecord(view, 'projects', move.projectId)?.name ?? null,
      getLinkTarget: (move) => ({ collection: 'projects', id: move.projectId }),
    },
    defineUserColumn(view, t('console.reports.by'), (move) => move.userId, { width: 115 }),
    {
      header: t('common.note'),
      getValue: (move) =>
        compact([
          move.adjustFlag &&
            t('materials.clamped', { amount: formatAmount(move.requestedQty, getItem(move)) }),
          move.reversalMoveId && t('stockReversal.reversed'),
        ]).join(' · '),
      width: 100,
    },
  ];
};

export function StockMoveTable({ itemId, name }: { itemId: string; name: string }) {
  const { t } = useTranslation();
  const { records, ...pager } = useHistoryPager(
    useServices().backend,
    { collection: 'stockMoves', parentId: itemId, pageSize: STOCK_MOVE_PAGE_SIZE },
    useRecordQuery('stockMoves', 'itemId', itemId),
  );
  const { fetchOlderPage } = pager;
  useEffect(fetchOlderPage, [fetchOlderPage]);
  return (
    <HistoryTable
      name={name}
      rows={records}
      createColumns={createColumns}
      pager={pager}
      emptyHint={t('console.history.noStockMovesHint')}
    />
  );
}
