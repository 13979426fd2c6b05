import { once, sortBy } from 'es-toolkit';

import { satisfiesConditions } from './needles';
import { planSearch } from './planSearch';
import type { SearchPass } from './types';
import { Vocabulary } from './Vocabulary';

export interface SearchDocument<Value> {
  value: Value;
  primaryText: string;
  fullText: string;
}

/** A match in the first `primaryFieldCount` of `fields` ranks above one that needs the others. */
export function createSearchDocument<Value>(
  vocabulary: Vocabulary,
  value: Value,
  fields: readonly string[],
  primaryFieldCount: number,
): SearchDocument<Value> {
  const primaryText = vocabulary.indexFields(fields.slice(0, primaryFieldCount));
  return {
    value,
    primaryText,
    fullText: primaryText + vocabulary.indexFields(fields.slice(primaryFieldCount)),
  };
}

function isInPass(document: SearchDocument<unknown>, { conditions, isPrimaryOnly }: SearchPass): boolean {
  return satisfiesConditions(isPrimaryOnly ? document.primaryText : document.fullText, conditions);
}

/** Returns the values that match `query`, best first. Equal matches keep their order. */
export function searchDocuments<Value>(
  vocabulary: Vocabulary,
  documents: readonly SearchDocument<Value>[],
  query: string,
): Value[] {
  const passes = planSearch(
    {
      vocabulary,
      hasMatch: (conditions) => documents.some((document) => isInPass(document, { conditions })),
    },
    query,
  );
  const lastPass = passes.at(-1);
  const matches = documents
    .filter((document) => lastPass && isInPass(document, lastPass))
    .map((document) => ({ document, rank: passes.findIndex((pass) => isInPass(document, pass)) }));
  return sortBy(matches, ['rank']).map(({ document }) => document.value);
}

/** Returns a search of `values`. Each line of `getText` is a field, and the first is the primary one. */
export function createTextFilter<Value>(
  values: readonly Value[],
  getText: (value: Value) => string,
): (query: string) => readonly Value[] {
  const vocabulary = new Vocabulary();
  const getDocuments = once(() =>
    values.map((value) => createSearchDocument(vocabulary, value, getText(value).split('\n'), 1)),
  );
  return (query) => (query.trim() === '' ? values : searchDocuments(vocabulary, getDocuments(), query));
}
