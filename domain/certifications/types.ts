import type { SinglePhotoFields } from '@/domain/photos/types';
import type { BaseRecord, CalendarDate } from '@/domain/records/types';

export interface Certification extends BaseRecord, SinglePhotoFields {
  userId: string;
  type: string;
  number: string;
  issuedOn: CalendarDate | null;
  expiresOn: CalendarDate | null;
  state: 'pending' | 'verified' | 'rejected';
  rejectReason: string | null;
}

export type CertificationErrorCode = never;
export type CertificationNotificationKind = never;
