import { z } from 'zod';

import type { CollectionDefinition } from '@/domain/records/defineCollection';
import type { CollectionName } from '@/domain/records/types';

import * as definitions from './collectionDefinitions';

export const COLLECTIONS: Record<CollectionName, CollectionDefinition> = { ...definitions };

/** Sorted, because bundlers differ in the order of a module's exports. */
export const COLLECTION_NAMES = Object.keys(COLLECTIONS).sort() as CollectionName[];

export function isArrayField(collection: CollectionName, field: string): boolean {
  return z.safeParse(COLLECTIONS[collection].schema.shape[field], []).success;
}
