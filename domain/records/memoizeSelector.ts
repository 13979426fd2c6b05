import type { RecordSource } from './RecordStore';
import type { CollectionName } from './types';

type Selector<Value> = (source: RecordSource) => Value;

/** Returns a selector that reuses the last result of the pure `selectValue` until a collection that it read changes. */
export function memoizeSelector<Value>(selectValue: Selector<Value>): Selector<Value> {
  let cachedResult: { value: Value; isValid: Selector<boolean> } | undefined;
  return (source) => {
    if (cachedResult?.isValid(source)) return cachedResult.value;
    const recordsByCollection = new Map<CollectionName, unknown>();

    function trackRead(collection: CollectionName): RecordSource {
      if (!recordsByCollection.has(collection))
        recordsByCollection.set(collection, source.listRecords(collection));
      return source;
    }

    cachedResult = {
      value: selectValue({
        getRecord: (collection, id) => trackRead(collection).getRecord(collection, id),
        listRecords: (collection) => trackRead(collection).listRecords(collection),
        queryRecords: (collection, field, value) =>
          trackRead(collection).queryRecords(collection, field, value),
        countRecords: (collection, field, value) =>
          trackRead(collection).countRecords(collection, field, value),
      }),
      isValid: (currentSource) =>
        Array.from(recordsByCollection).every(
          ([collection, records]) => currentSource.listRecords(collection) === records,
        ),
    };
    return cachedResult.value;
  };
}
