import type { RecordTypes } from '@/domain/records/types';

export const ANSWER_STATES = ['approved', 'partly', 'declined'] as const;
export type RequestState = EquipmentRequest['state'];

export type RequestLine = EquipmentRequest['lines'][number];
export type EquipmentRequest = RecordTypes['equipmentRequests'];

export type RequestErrorCode =
  | 'request_already_answered'
  | 'request_answered_first'
  | 'request_changed'
  | 'request_was_cancelled'
  | 'request_not_approved';
export type RequestNotificationKind = `request_${RequestState | 'edited'}`;
