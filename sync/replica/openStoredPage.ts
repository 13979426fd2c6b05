import { COLLECTIONS } from '@/domain/registry/collections';
import { fillFieldDefaults } from '@/domain/registry/documents';
import { hasExpired } from '@/domain/registry/retention';
import { canReadRecord, getReadScope } from '@/domain/registry/visibility';

import type { PageTable } from './PageTable';
import type { ReplicaPage, ReplicaPosition } from './Replica';
import { createStoredPage, listPageRecords, partitionDeferredRecords, type PageEntry } from './storedPage';

/** Lists the history that has expired by the server's clock, and what only another release let the user read. */
function listObsoleteRecords({ viewer, sequence }: ReplicaPosition, { collection, records }: ReplicaPage) {
  const { getClosedAt } = COLLECTIONS[collection];
  const closedRecords = getClosedAt ? records.filter((record) => getClosedAt(record as never) !== null) : [];
  const expiredRecords = closedRecords.filter((record) =>
    hasExpired(viewer, collection, record, sequence.committedAt),
  );
  if (getReadScope(viewer, collection) === 'all') return expiredRecords;
  return expiredRecords.concat(records.filter((record) => !canReadRecord(viewer, collection, record)));
}

/** Adds a stored page to `table` and its replica, by the rules of this release. Returns the page's records. */
export function openStoredPage(table: PageTable, entry: PageEntry, json: string): ReplicaPage {
  const { replica } = table;
  const storedPage = createStoredPage(entry, JSON.parse(json) as ReplicaPage, json.length);
  const { collection } = storedPage;
  if (!(collection in COLLECTIONS)) return { collection, records: [] };
  const page = { collection, records: listPageRecords(storedPage) };
  fillFieldDefaults(collection, page.records);
  table.addPage(storedPage);
  replica.addSavedRecords(page);
  for (const { id } of listObsoleteRecords(replica.position, page))
    replica.writeRecord(collection, { id, isDeleted: true });
  // A page of a release that deferred other records is written again.
  const [deferredRecords, otherRecords] = partitionDeferredRecords(page);
  if ((entry.isDeferred ? otherRecords : deferredRecords).length > 0) replica.markUnsaved(page);
  return page;
}
