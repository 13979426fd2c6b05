import type { BaseRecord, Timestamp } from '@/domain/records/types';

/** The version of the document shapes under a company. */
export const COMPANY_FORMAT_VERSION = 1;

export interface Company extends BaseRecord {
  name: string;
  locationCaptureEnabled: boolean;
  isDemo: boolean;
  certificationTypes: string[];
  formatVersion: number;
  createdAt: Timestamp;
}

/** Settings that only managers read. Its ID is the company's. */
export interface CompanySecret extends BaseRecord {
  joinCode: string;
}

/** Maps a company code to its company. Its ID derives from the code. */
export interface JoinCode extends BaseRecord {
  companyId: string;
}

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

export type CompanyErrorCode =
  | 'join_code_taken'
  | 'place_name_taken'
  | 'place_cycle'
  | 'place_too_deep'
  | 'place_in_use'
  | 'last_warehouse'
  | 'responsible_user_unavailable';
