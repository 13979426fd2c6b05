import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordSource } from '@/domain/records/RecordStore';

import type { Column } from './columns';
import { getUserName } from './useColumns';

/** A column of names that link to their people's pages. */
export function defineUserColumn<Row>(
  view: RecordSource,
  header: string,
  getId: (row: Row) => string | null,
): Column<Row> {
  return {
    header,
    getValue: (row) => getUserName(view, getId(row)),
    getLinkTarget: (row) => ({ collection: 'users', id: getId(row) }),
  };
}

/** A column of names that link to their places' or jobs' pages. */
export function definePlaceColumn<Row>(
  view: RecordSource,
  header: string,
  getId: (row: Row) => string | null,
): Column<Row> {
  return {
    header,
    getValue: (row) => getPlaceLabel(view, getId(row)),
    getLinkTarget: (row) => ({ collection: 'places', id: getId(row) }),
  };
}
