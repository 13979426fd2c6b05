import { uniq } from 'es-toolkit';

import type { ItemImportLine } from '@/domain/imports/importItems';
import type { ToolImportLine } from '@/domain/imports/importTools';
import { RecordTransaction } from '@/domain/operations/context';
import { RecordStore, type RecordSource } from '@/domain/records/RecordStore';
import type { RecordReader } from '@/domain/records/types';
import { COLLECTION_NAMES } from '@/domain/registry/collections';
import { restoreRemovedRecords } from '@/domain/removal/restoreRecord';

import type { PlannedOperation } from './packLines';
import { mapInSteps, type Steps } from './steps';

/** Unlike a record of an undone import, an archived one has a history, so only its own row may take its ID. */
export function isArchivedRecord(reader: RecordReader, id: string): boolean {
  return reader.getRecord('removedRecords', id)?.reason === 'archived';
}

/** Lists the archived tools, items and bins that the lines of `operations` would create again. */
export function listArchivedIds(reader: RecordReader, operations: readonly PlannedOperation[]): string[] {
  const removedIds = operations
    .filter(({ op }) => op === 'importTools' || op === 'importItems')
    .flatMap(({ payload }) => (payload as { lines: (ToolImportLine | ItemImportLine)[] }).lines)
    .flatMap((line) => [line, ...('bins' in line ? line.bins : [])])
    .flatMap((line) => ('removedId' in line && line.removedId) || []);
  return uniq(removedIds).filter((id) => isArchivedRecord(reader, id));
}

/** Returns a copy of `source` in which the removed records `ids` have been restored. */
export function* previewRestoration(source: RecordSource, ids: readonly string[]): Steps<RecordSource> {
  const store = new RecordStore();
  yield* mapInSteps(COLLECTION_NAMES, (name) => store.loadRecords(name, source.listRecords(name)));
  const companyId = source.listRecords('companies')[0]?.id ?? '';
  const entries = ids.flatMap((id) => source.getRecord('removedRecords', id) ?? []);
  yield* mapInSteps(entries, (entry) => {
    const transaction = new RecordTransaction({
      reader: store,
      companyId,
      idSeed: entry.id,
      now: entry.removedAt,
    });
    restoreRemovedRecords(transaction, [entry]);
    for (const { collection, record } of transaction.listWrites()) store.writeRecord(collection, record);
  });
  return store;
}
