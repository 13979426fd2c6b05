import type { SinglePhotoFields } from '@/domain/photos/types';
import type { BaseRecord, CalendarDate, Timestamp } from '@/domain/records/types';

export const CARD_REJECT_REASON_CODES = [
  'photo_unreadable',
  'details_mismatch',
  'wrong_card',
  'other',
] as const;

export interface Certification extends BaseRecord, SinglePhotoFields {
  userId: string;
  type: string;
  /** Empty for a card without a number. */
  number: string;
  issuedOn: CalendarDate | null;
  /** The last day on which the card is valid; null if it never expires. */
  expiresOn: CalendarDate | null;
  state: 'pending' | 'verified' | 'rejected';
  rejectReasonCode: (typeof CARD_REJECT_REASON_CODES)[number] | null;
  /** The free text that accompanies `rejectReasonCode`. */
  rejectReason: string | null;
  submittedAt: Timestamp;
  reviewedByUserId: string | null;
}

export type CertificationErrorCode =
  'certification_type_unknown' | 'certification_already_reviewed' | 'certification_photo_pending';
export type CertificationNotificationKind =
  'certification_submitted' | 'certification_verified' | 'certification_rejected';
