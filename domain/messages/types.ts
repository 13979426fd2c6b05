import type { RecordTypes } from '@/domain/records/types';

export type ParticipantState = Conversation['statesByUserId'][string];
export type Conversation = RecordTypes['conversations'];
export type Message = RecordTypes['messages'];

export type MessageErrorCode = 'recipient_unavailable';
export type MessageNotificationKind = 'message_received';
