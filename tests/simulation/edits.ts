import { isEqual, isPlainObject } from 'es-toolkit';

import { createEdit } from '@/domain/editedFields';
import { applyOperation } from '@/domain/operations/applyOperation';
import { RecordOverlay } from '@/domain/records/RecordOverlay';
import { RecordStore } from '@/domain/records/RecordStore';
import { formatRecordKey } from '@/domain/records/types';
import { parseOperation } from '@/domain/registry/parseOperation';

/** Returns a generator that edits a random record of `collection`, whose ID goes in `idField`. */
export function createEditGenerator(collection, idField, createValues) {
  return (phone) => {
    const record = phone.random.pickOne(phone.view.listRecords(collection));
    return record && { [idField]: record.id, ...createEdit(createValues(phone), record) };
  };
}

function listEdits(value) {
  if (!isPlainObject(value) && !Array.isArray(value)) return [];
  return value.seenValues ? [value] : Object.values(value).flatMap(listEdits);
}

/** Lists the fields in which `record` has the value of one of `edits`, none of which saw that of `previous`. */
function listUnseenFields(edits, previous, record) {
  return Object.keys(record).filter((field) => {
    const sources = edits.filter((edit) => field in edit.seenValues && isEqual(edit[field], record[field]));
    const knownValues = [record[field], ...sources.map((edit) => edit.seenValues[field])];
    return sources.length > 0 && !knownValues.some((value) => isEqual(value, previous[field]));
  });
}

/** No edit was overwritten by one that did not see it. A commit hides the states between its operations, so they are replayed. */
export function* checkEdits({ server, phones }) {
  const operations = phones
    .flatMap((phone) => phone.link.receivedRequests)
    .flatMap(({ name, request }) => (name === 'pushOperations' ? request.operations : []));
  const operationsByClientId = new Map(operations.map((operation) => [operation.clientId, operation]));
  const initialRecordsByKey = new Map();
  const store = new RecordStore();
  for (const { sequence, writes } of server.database.commits) {
    const reader = new RecordOverlay(store);
    for (const { collection, record: result } of writes) {
      const operation = collection === 'operationResults' && operationsByClientId.get(result.clientId);
      if (!operation || result.error) continue;
      const edits = listEdits(operation.payload);
      const environment = {
        reader,
        companyId: server.companyId,
        userId: result.userId,
        now: sequence.committedAt,
      };
      for (const write of applyOperation(parseOperation(operation), environment).writes) {
        const previous = reader.getRecord(write.collection, write.record.id);
        const key = formatRecordKey(write.collection, write.record.id);
        const initialRecord = initialRecordsByKey.get(key) ?? previous ?? write.record;
        initialRecordsByKey.set(key, initialRecord);
        for (const field of previous ? listUnseenFields(edits, previous, write.record) : []) {
          // The value with which a record was created is nobody's edit.
          if (!isEqual(previous[field], initialRecord[field]))
            yield `${operation.op} ${operation.clientId} overwrote ${field} of ${key} without seeing it`;
        }
        reader.writeRecord(write.collection, write.record);
      }
    }
    for (const { collection, record } of writes) store.writeRecord(collection, record);
  }
}
