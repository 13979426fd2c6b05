import type { Vocabulary } from './Vocabulary';

/** Substrings of search text, of which a record must contain one. */
export type Needles = readonly string[];

/** The ways in which one part of a query can match, from best to worst. */
export interface SearchTerm {
  exact: Needles;
  prefix?: Needles;
  partial?: Needles;
}

/** One rank of results: the records that satisfy every condition. */
export interface SearchPass {
  conditions: readonly Needles[];
  /** Looks only at what names a record, and not, for example, at its category or place. */
  isPrimaryOnly?: boolean;
}

/** The records that are searched, whose content decides how a query is read. */
export interface SearchCorpus {
  vocabulary: Vocabulary;
  hasMatch(conditions: readonly Needles[]): boolean;
}
