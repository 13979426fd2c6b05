import { toDocument } from '@/domain/registry/documents';
import { getReplicaExpiresAt } from '@/domain/registry/retention';

function compareKeys(left, right) {
  return left.sortValue - right.sortValue || Number(left.id > right.id) - Number(left.id < right.id);
}

/** Lists the documents of a `DocumentScan` as `{ id, sortValue, record }`, in its order. */
function listEntries(database, { collection, filters, sortOrder, bounds, startAfter }) {
  const isBySequence = sortOrder?.field === 'sequenceNumber';
  const direction = sortOrder?.direction === 'desc' ? -1 : 1;
  const records = isBySequence
    ? database
        .listWritesAfter(bounds[0])
        .flatMap((write) => (write.collection === collection ? write.record : []))
    : database.records.listRecords(collection);
  const getSortValue = (record) =>
    isBySequence ? record.sequenceNumber : getReplicaExpiresAt(collection, record);
  return records
    .filter((record) => filters.every(({ field, value }) => [record[field]].flat().includes(value)))
    .map((record) => ({ id: record.id, sortValue: sortOrder && getSortValue(record), record }))
    .filter(({ sortValue }) => !sortOrder || (sortValue > bounds[0] && sortValue <= bounds[1]))
    .filter((entry) => !startAfter || direction * compareKeys(entry, startAfter) > 0)
    .sort((left, right) => direction * compareKeys(left, right));
}

/** Returns a `DocumentScanner` of a `MemoryDatabase`. */
export function createMemoryScanner(database) {
  return {
    async countDocuments(scan) {
      await database.waitForAccess();
      return listEntries(database, scan).length;
    },
    async *streamDocuments(scan, maxCount) {
      await database.waitForAccess();
      for (const { record } of listEntries(database, scan).slice(0, maxCount))
        yield toDocument(scan.collection, record);
    },
  };
}
