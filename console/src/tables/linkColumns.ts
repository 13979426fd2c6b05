import { getToolLocationName } from '@/domain/custody/destinations';
import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CollectionName } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

import type { Column } from './columns';
import { getUserName } from './useColumns';

function createLinkColumnFactory(
  collection: CollectionName,
  getName: (view: RecordSource, id: string | null) => string,
) {
  return <Row>(
    view: RecordSource,
    header: string,
    getId: (row: Row) => string | null | undefined,
    options?: Partial<Column<Row>>,
  ): Column<Row> => ({
    header,
    getValue: (row) => getName(view, getId(row) ?? null),
    getLinkTarget: (row) => ({ collection, id: getId(row) }),
    isWrapped: true,
    ...options,
  });
}

/** A column of names that link to their people's pages. */
export const defineUserColumn = createLinkColumnFactory('users', getUserName);

/** A column of names that link to their places' or jobs' pages. */
export const definePlaceColumn = createLinkColumnFactory('places', getPlaceLabel);

/** A column of where each tool is or is being sent. It links to the person if there is one, else to the place. */
export function defineToolLocationColumn<Row>(
  view: RecordSource,
  header: string,
  getTool: (row: Row) => Tool,
  options?: Partial<Column<Row>>,
): Column<Row> {
  return {
    header,
    getValue: (row) => getToolLocationName(view, getTool(row)),
    getLinkTarget(row) {
      const { pendingLineId, holderUserId, expectedPlaceId } = getTool(row);
      const id = view.getRecord('transferLines', pendingLineId)?.toId ?? holderUserId ?? expectedPlaceId;
      return { collection: view.getRecord('users', id) ? 'users' : 'places', id };
    },
    isWrapped: true,
    ...options,
  };
}
