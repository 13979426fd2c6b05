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

export type CompanyErrorCode =
  | 'join_code_taken'
  | 'place_name_taken'
  | 'place_cycle'
  | 'place_too_deep'
  | 'place_in_use'
  | 'last_warehouse'
  | 'responsible_user_unavailable';
