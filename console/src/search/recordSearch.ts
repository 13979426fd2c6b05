import { compact, union, uniqBy } from 'es-toolkit';

import { LABEL_COLLECTIONS } from '@/domain/codes/labelCodes';
import { getToolLocationName } from '@/domain/custody/destinations';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { findMatchedPool } from '@/domain/pools/poolLabels';
import { isSingleTool } from '@/domain/pools/poolRecords';
import type { IndexedSource } from '@/domain/records/RecordIndex';
import type { BaseRecord, RecordReader, RecordTypes } from '@/domain/records/types';
import { getRecordName } from '@/domain/registry/recordNames';
import { createTextFilter } from '@/domain/search/textFilter';
import { foldText } from '@/domain/text';

import { getToolIndexClass, resolveTypedCode } from './toolSearch';

const MAX_RESULTS_PER_COLLECTION = 5;
const MATCHED_COLLECTIONS = { ...LABEL_COLLECTIONS, item: 'items' } as const;
/** In the order of the results. Tools also match by their person, place and kit, so they follow those. */
const SEARCHED_COLLECTIONS = [
  'users',
  'places',
  'projects',
  'kits',
  'pools',
  'tools',
  'items',
  'bins',
] as const;
export type SearchedCollection = (typeof SEARCHED_COLLECTIONS)[number];

export interface RecordSearchResult {
  collection: SearchedCollection;
  id: string;
  name: string;
  detail: string;
}

export interface RecordSearchResults {
  results: RecordSearchResult[];
  /** The one result that the query can mean, if there is one. */
  certainResult: RecordSearchResult | undefined;
}

const DETAIL_LISTERS: {
  [C in SearchedCollection]?: (reader: RecordReader, record: RecordTypes[C]) => (string | undefined)[];
} = {
  places: (reader, place) => [getPlaceLabel(reader, place.parentPlaceId)],
  tools: (reader, tool) => [tool.assetNo, getToolLocationName(reader, tool)],
  items: (_reader, item) => [item.sku],
  bins: (reader, bin) => [reader.getRecord('items', bin.itemId)?.sku, getPlaceLabel(reader, bin.placeId)],
};

function toResult(
  reader: RecordReader,
  collection: SearchedCollection,
  record: BaseRecord,
): RecordSearchResult {
  return {
    collection,
    id: record.id,
    name: getRecordName(reader, collection, record) ?? '',
    detail: compact(DETAIL_LISTERS[collection]?.(reader, record as never) ?? []).join(' · '),
  };
}

function findByCode(source: IndexedSource, text: string): RecordSearchResult[] {
  return resolveTypedCode(source, text)
    .slice(0, MAX_RESULTS_PER_COLLECTION)
    .flatMap((match) => {
      const pool = findMatchedPool(source, match);
      const collection = pool ? 'pools' : MATCHED_COLLECTIONS[match.type];
      const record = pool ?? source.getRecord(collection, match.id);
      return record ? toResult(source, collection, record) : [];
    });
}

function listSearchedRecords(source: IndexedSource, collection: SearchedCollection): readonly BaseRecord[] {
  return collection === 'pools'
    ? source.listRecords('pools').filter((pool) => !pool.isDissolved)
    : source.listRecords(collection);
}

export function getResultKey({ collection, id }: RecordSearchResult): string {
  return `${collection}/${id}`;
}

/** Returns a search of every kind of record. It lists the records now, and indexes them at the first query. */
export function createRecordSearch(source: IndexedSource, language: string) {
  const textSearches = SEARCHED_COLLECTIONS.map((collection) => {
    const getResult = (record: BaseRecord) => toResult(source, collection, record);
    const searchRecords: (query: string) => readonly BaseRecord[] =
      collection === 'tools'
        ? (query) =>
            source
              .getIndex(getToolIndexClass(language))
              .searchTools({ query, limit: MAX_RESULTS_PER_COLLECTION, isIncluded: isSingleTool })
        : createTextFilter(listSearchedRecords(source, collection), (record) => {
            const { name, detail } = getResult(record);
            return `${name}\n${detail}`;
          });
    return (query: string) => searchRecords(query).slice(0, MAX_RESULTS_PER_COLLECTION).map(getResult);
  });

  return (query: string): RecordSearchResults => {
    const foldedQuery = foldText(query.trim());
    if (!foldedQuery) return { results: [], certainResult: undefined };
    const codeResults = findByCode(source, query);
    const results = uniqBy(
      [...codeResults, ...textSearches.flatMap((search) => search(query))],
      getResultKey,
    );
    const exactResults = results.filter(
      (result) => codeResults.includes(result) || foldText(result.name) === foldedQuery,
    );
    // A number also matches the start of a longer one, so an unknown "TL-1" must not open TL-12.
    const bestResults = exactResults.length > 0 || /\d/.test(query) ? exactResults : results;
    return {
      results: union(bestResults, results),
      certainResult: bestResults.length === 1 ? bestResults[0] : undefined,
    };
  };
}
