import { isPlainObject, pick } from 'es-toolkit';

import { pickEditedFields, type Edit } from '@/domain/editedFields';
import { toFieldText } from '@/domain/operations/applyEdit';
import type { PayloadSummary } from '@/domain/operations/defineOperation';
import type { RecordKey, RecordReader } from '@/domain/records/types';
import { parseOperation } from '@/domain/registry/parseOperation';
import { getRecordName, getRecordTitle } from '@/domain/registry/recordNames';

import type { OutboxItem } from './outboxItem';

export interface OutboxItemSummary extends PayloadSummary {
  subjectTitles: string[];
  editedFields: { field: string; text: string }[];
  /** The existing records that the item can open, the most fitting first. */
  linkKeys: RecordKey[];
}

/** Lists what the user typed into each edit that is `payload` or one of its fields. */
function listEditedFields(reader: RecordReader, payload: object): OutboxItemSummary['editedFields'] {
  const edits: Edit[] = [payload, ...Object.values(payload)].filter(
    (value) => isPlainObject(value) && value.seenValues,
  );
  return edits
    .flatMap(({ seenValues = {}, ...values }) =>
      Object.entries(pickEditedFields(pick(values, Object.keys(seenValues)), seenValues)),
    )
    .map(([field, value]) => ({ field, text: toFieldText(reader, field, value) }));
}

function listNamedRecords(reader: RecordReader, keys: readonly RecordKey[]) {
  return keys.flatMap((key) => {
    const record = reader.getRecord(key.collection, key.id);
    const title = record && getRecordTitle(reader, key.collection, record);
    return record && title ? [{ key, title, name: getRecordName(reader, key.collection, record) }] : [];
  });
}

/** Describes `item` from what it stored and from its payload, so that items of earlier releases are described too. */
export function summarizeItem(reader: RecordReader, item: OutboxItem): OutboxItemSummary {
  const { subjectKey, subjectNames, result } = item;
  const parsed = parseOperation(item);
  const storedKeys = subjectKey && reader.getRecord(subjectKey.collection, subjectKey.id) ? [subjectKey] : [];
  const candidates = listNamedRecords(reader, [...storedKeys, ...parsed.reads]);
  // Release 1.0.0 stored bare names. Two tools of one name each take the next record that has it.
  const subjects = subjectNames.map((text) => {
    const index = candidates.findIndex(({ name, title }) => text === name || text === title);
    return (index >= 0 && candidates.splice(index, 1)[0]) || { key: null, title: text };
  });
  return {
    ...(!parsed.error && parsed.definition.summarizePayload?.(parsed.payload, reader)),
    subjectTitles: subjects.map((subject) => subject.title),
    editedFields: parsed.error ? [] : listEditedFields(reader, parsed.payload as object),
    linkKeys: [
      ...parsed.reads.filter(({ id }) => id === result?.rejectedLines[0]?.id),
      ...storedKeys,
      ...subjects.flatMap((subject) => subject.key ?? []),
    ],
  };
}
