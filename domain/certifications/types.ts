import type { RecordTypes } from '@/domain/records/types';

export const CARD_REJECT_REASON_CODES = [
  'photo_unreadable',
  'details_mismatch',
  'wrong_card',
  'other',
] as const;

export type Certification = RecordTypes['certifications'];

export type CertificationErrorCode =
  'certification_type_unknown' | 'certification_already_reviewed' | 'certification_photo_pending';
export type CertificationNotificationKind =
  'certification_submitted' | 'certification_verified' | 'certification_rejected';
