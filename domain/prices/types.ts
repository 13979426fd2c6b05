import type { RecordTypes } from '@/domain/records/types';

export const PRICED_COLLECTIONS = ['tools', 'pools', 'categories', 'items'] as const;
export type PricedCollection = (typeof PRICED_COLLECTIONS)[number];

export interface PriceSubject {
  collection: PricedCollection;
  id: string;
}

export type PriceRecord = RecordTypes['prices'];
export type PriceEntry = PriceRecord['entries'][number];

export type PriceErrorCode = 'too_many_prices';
