import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import { sessionSchema, type SequenceState } from '@/domain/operations/protocol';
import { isStorableId } from '@/domain/records/recordIds';
import type { CollectionName } from '@/domain/records/types';
import type { Viewer } from '@/domain/records/visibility';

import { COLLECTION_NAMES, COLLECTIONS } from './collections';
import { listReplicaCollections } from './visibility';

/** Records in one `getReplicaPage` response. A slow link asks for fewer, down to the minimum. */
export const MAX_RESPONSE_RECORD_COUNT = 5000;
export const MIN_RESPONSE_RECORD_COUNT = 8;
/** A response holds at most this many characters of JSON per requested record. */
export const RESPONSE_LENGTH_PER_RECORD = 1000;
/** Characters in a page of several records. At three UTF-8 bytes each, it stays below 500 KB when stored. */
export const MAX_PAGE_LENGTH = 160_000;
export const MAX_PAGE_TOKEN_COUNT = COLLECTION_NAMES.length;
/** From this many changed documents on, pages cost less time, memory and bandwidth than listeners. */
export const MIN_BACKLOG_DOCUMENT_COUNT = 250;

/** The documents that were last written after commit `after`, up to commit `through` or else the latest. */
const commitRangeSchema = z.object({ after: z.int(), through: z.int().optional() });

const pageTokenSchema = z.object({
  collection: z.enum(COLLECTION_NAMES),
  /** Only a range of commits includes tombstones. */
  range: z.union([z.enum(['all', 'open', 'closed']), commitRangeSchema]).default('all'),
  /** The last document that was read. `sortValue` is null in the order of IDs alone. */
  startAfter: z.object({ id: z.string().refine(isStorableId), sortValue: z.number().nullable() }).nullish(),
  /** An estimate for progress, which the server makes when it first sees the token. */
  remainingCount: z.int().min(1).optional(),
});

/** The unread part of a range of one collection. */
export type PageToken = z.infer<typeof pageTokenSchema>;

export const replicaPageRequestSchema = sessionSchema.extend({
  /** They are read in this order. */
  pageTokens: z.array(pageTokenSchema).max(MAX_PAGE_TOKEN_COUNT),
  maxRecordCount: z
    .int()
    .min(MIN_RESPONSE_RECORD_COUNT)
    .max(MAX_RESPONSE_RECORD_COUNT)
    .default(MAX_RESPONSE_RECORD_COUNT),
  /** How many characters of a fragmented record the client holds. */
  partialRecord: z.object({ hash: z.string().max(100), length: z.int().min(0) }).nullish(),
});

export type ReplicaPageRequest = z.infer<typeof replicaPageRequestSchema>;

export interface SerializedPage {
  collection: CollectionName;
  /** A string, so that the callable protocol does not traverse every field. */
  recordsJson: string;
}

/** A part of the JSON of a record that exceeds the requested size. */
export interface RecordFragment {
  collection: CollectionName;
  /** Identifies the whole JSON. */
  hash: string;
  offset: number;
  text: string;
  isLast: boolean;
}

export interface ReplicaPageResponse {
  /** Whose visibility selected the records. */
  viewer: Viewer;
  /** The latest commit before the records were read. */
  sequence: SequenceState;
  /** True when no further commit happened while they were read. */
  isCurrent: boolean;
  /** The part of the response time that says nothing about the link. */
  readDurationMs: number;
  /** Empty beside a fragment. */
  pages: SerializedPage[];
  fragment: RecordFragment | null;
  /** The documents by which the tokens advanced. */
  documentCount: number;
  /** The requested tokens that have documents left. */
  nextPageTokens: PageToken[];
}

/** Returns whether the screens can open without the records of `token`. */
export function isDeferredToken({ collection, range }: PageToken): boolean {
  return range === 'closed' || COLLECTIONS[collection].deferredRecords === 'all';
}

function sortTokens(tokens: PageToken[]): PageToken[] {
  return sortBy(tokens, [(token) => Number(isDeferredToken(token))]);
}

/** Lists the tokens that load `collections` in full, the deferred ones last. */
export function listLoadTokens(collections: CollectionName[]): PageToken[] {
  return sortTokens(
    collections.flatMap((collection) => {
      const ranges: PageToken['range'][] =
        COLLECTIONS[collection].deferredRecords === 'closed' ? ['open', 'closed'] : ['all'];
      return ranges.map((range) => ({ collection, range }));
    }),
  );
}

/** Lists the tokens of every change and operation result after commit `cursor`, the deferred ones last. */
export function listChangeTokens(viewer: Viewer, cursor: number): PageToken[] {
  const collections: CollectionName[] = ['operationResults', ...listReplicaCollections(viewer)];
  return sortTokens(collections.map((collection) => ({ collection, range: { after: cursor } })));
}
