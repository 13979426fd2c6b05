import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';
import { listPlaceValues, sumStockValues, type PlaceValue } from '@/domain/valuation/placeValues';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

export type PlaceValueRow = PlaceValue & { name: string };

function getLocationName(t: TFunction, reader: RecordReader, id: string): string {
  return getPlaceLabel(reader, id) || t(`console.tools.groups.${id === 'held' ? id : 'unplaced'}`);
}

export function usePlaceValues(): { rows: PlaceValueRow[]; unpricedItemCount: number } {
  const { t } = useTranslation();
  const today = useToday();
  // A selector of its own, so that a tool's move reads no bin.
  const stockValues = useRecordSelector(useCallback((view) => sumStockValues(view, today), [today]));
  const rows = useRecordSelector(
    useCallback(
      (view) =>
        listPlaceValues(view, stockValues).map((row) => ({ ...row, name: getLocationName(t, view, row.id) })),
      [stockValues, t],
    ),
  );
  return { rows, unpricedItemCount: stockValues.unpricedItemCount };
}
