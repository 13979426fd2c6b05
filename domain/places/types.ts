import type { RecordTypes } from '@/domain/records/types';

export const PLACE_TYPES = ['warehouse', 'van', 'jobsite', 'area', 'repair_shop'] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];
export type Place = RecordTypes['places'];
