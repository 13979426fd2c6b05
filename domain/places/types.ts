import type { BaseRecord } from '@/domain/records/types';

export const PLACE_TYPES = ['warehouse', 'van', 'jobsite', 'area'] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];

export interface Place extends BaseRecord {
  companyId: string;
  type: PlaceType;
  name: string;
  /** Set for an area, and only for an area. */
  parentPlaceId: string | null;
  /** Receives transfers to a van or jobsite and counts as the holder of its tools. */
  responsibleUserId: string | null;
}
