import { useCallback } from 'react';

import { sortRows } from '@/console/src/tables/sortRows';
import { getPlaceLabel, getRootPlace } from '@/domain/places/placeTree';
import type { Place, PlaceType } from '@/domain/places/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { BaseRecord } from '@/domain/records/types';
import { canHoldTools } from '@/domain/roles';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

export interface Option {
  value: string;
  label: string;
}

const LABEL_ORDER = { getValue: (option: Option) => option.label };

function getToolLabel({ assetNo, name }: Tool): string {
  return `${assetNo} · ${name}`;
}

function toOptions<T extends BaseRecord>(records: readonly T[], getLabel: (record: T) => string): Option[] {
  const options = records.map((record) => ({ value: record.id, label: getLabel(record) }));
  return sortRows(options, LABEL_ORDER);
}

function listPlaceOptions(view: RecordSource, isIncluded: (place: Place) => boolean): Option[] {
  return toOptions(view.listRecords('places').filter(isIncluded), (place) => getPlaceLabel(view, place.id));
}

const OPTION_SELECTORS = {
  activeUsers: (view: RecordSource) =>
    toOptions(view.queryRecords('users', 'status', 'active'), (user) => user.displayName),
  allPlaces: (view: RecordSource) => listPlaceOptions(view, () => true),
  warehousePlaces: (view: RecordSource) =>
    listPlaceOptions(view, ({ id }) => getRootPlace(view, id)?.type === 'warehouse'),
  holders: (view: RecordSource) =>
    toOptions(view.listRecords('users').filter(canHoldTools), (user) => user.displayName),
  items: (view: RecordSource) => toOptions(view.listRecords('items'), (item) => `${item.name} · ${item.sku}`),
  tools: (view: RecordSource) => toOptions(view.listRecords('tools'), getToolLabel),
  unretiredTools: (view: RecordSource) =>
    toOptions(view.listRecords('tools').filter(isUnretired), getToolLabel),
};

export function useRecordOptions(kind: keyof typeof OPTION_SELECTORS): Option[] {
  return useRecordSelector(OPTION_SELECTORS[kind]);
}

/** Returns the places of `type` or, without it, every place but the repair shops. */
export function usePlaceOptions(type?: PlaceType): Option[] {
  return useRecordSelector(
    useCallback(
      (view) =>
        listPlaceOptions(view, (place) => (type ? place.type === type : place.type !== 'repair_shop')),
      [type],
    ),
  );
}
