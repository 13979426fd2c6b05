import { z } from 'zod';

import { sessionSchema } from '@/domain/operations/protocol';
import { isStorableId } from '@/domain/records/recordIds';
import type { CollectionName } from '@/domain/records/types';

import { COLLECTION_NAMES } from './collections';

/** Records in one `getReplicaPage` response. A slow link asks for fewer, down to the minimum. */
export const MAX_PAGE_RECORD_COUNT = 5000;
export const MIN_PAGE_RECORD_COUNT = 100;

const pageTokenSchema = z.object({
  collection: z.enum(COLLECTION_NAMES),
  /** The sort key of the last record received; null for the first page. */
  startAfter: z
    .object({
      id: z.string().refine(isStorableId),
      /** Null when the pages are in the order of IDs alone. */
      replicaExpiresAt: z.number().nullable(),
    })
    .nullable(),
});

export type PageToken = z.infer<typeof pageTokenSchema>;

export const replicaPageRequestSchema = sessionSchema.extend({
  pageTokens: z.array(pageTokenSchema).max(COLLECTION_NAMES.length),
  maxRecordCount: z.int().min(MIN_PAGE_RECORD_COUNT).max(MAX_PAGE_RECORD_COUNT).optional(),
});

export type ReplicaPageRequest = z.infer<typeof replicaPageRequestSchema>;

export interface ReplicaPageResponse {
  /** `recordsJson` is a string, so that the callable protocol does not traverse every field. */
  pages: { collection: CollectionName; recordsJson: string }[];
  nextPageTokens: PageToken[];
}
