import type { SinglePhotoFields } from '@/domain/photos/types';
import type { BaseRecord, Timestamp } from '@/domain/records/types';

/** One participant's side of a conversation. */
export interface ParticipantState {
  receivedCount: number;
  readCount: number;
  /** When a message last caused a notification, and so an email, for this participant. */
  notifiedAt: Timestamp | null;
}

/** Its ID derives from `participantIds`, so two people who both start it offline get the same one. */
export interface Conversation extends BaseRecord {
  participantIds: string[];
  statesByUserId: Record<string, ParticipantState>;
  lastMessageAt: Timestamp;
  lastSenderId: string;
  /** The start of the last message, or null when it is only a photo. */
  lastMessagePreview: string | null;
}

export interface Message extends BaseRecord, SinglePhotoFields {
  conversationId: string;
  participantIds: string[];
  senderId: string;
  body: string | null;
  /** Strictly increasing within a conversation. */
  at: Timestamp;
}

export type MessageErrorCode = 'recipient_unavailable';
export type MessageNotificationKind = 'message_received';
