import type { RecordTypes } from '@/domain/records/types';

export const CARD_REJECT_REASON_CODES = [
  'photo_unreadable',
  'details_mismatch',
  'wrong_card',
  'other',
] as const;

export const CARD_REVOKE_REASON_CODES = [
  'details_mismatch',
  'wrong_card',
  'no_longer_valid',
  'other',
] as const;

export type Certification = RecordTypes['certifications'];

export type CertificationErrorCode =
  | 'certification_type_unknown'
  | 'certification_already_reviewed'
  | 'certification_photo_pending'
  | 'certification_not_office_card';
export type CertificationNotificationKind =
  | 'certification_submitted'
  | 'certification_verified'
  | 'certification_rejected'
  | 'certification_revoked'
  | 'certification_reopened'
  | 'certification_added';
