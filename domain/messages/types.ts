import type { SinglePhotoFields } from '@/domain/photos/types';
import type { BaseRecord, Timestamp } from '@/domain/records/types';

export interface Conversation extends BaseRecord {
  participantIds: string[];
  lastMessageAt: Timestamp;
}

export interface Message extends BaseRecord, SinglePhotoFields {
  conversationId: string;
  participantIds: string[];
  senderId: string;
  body: string | null;
  at: Timestamp;
}

export type MessageErrorCode = never;
export type MessageNotificationKind = never;
