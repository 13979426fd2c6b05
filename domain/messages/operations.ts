import { z } from 'zod';

import { notifyUsers } from '@/domain/notifications/notifyUsers';
import { defineOperation } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { createPendingPhotos } from '@/domain/photos/photos';
import { getIdentityId } from '@/domain/records/identities';
import { ROLES } from '@/domain/roles';
import { idSchema, noteSchema } from '@/domain/schemas';
import { HOUR_MS } from '@/domain/time';

import { getConversationId, getParticipantState } from './conversations';

const PREVIEW_LENGTH = 60;
/** A running conversation notifies, and so emails, each participant at most once in this interval. */
const NOTIFICATION_INTERVAL_MS = HOUR_MS;

function createPreview(body: string): string {
  // By code point, so that no surrogate pair is split.
  const characters = Array.from(body.replace(/\s+/g, ' '));
  return characters.slice(0, PREVIEW_LENGTH).join('') + (characters.length > PREVIEW_LENGTH ? '…' : '');
}

const sendMessage = defineOperation({
  schema: z
    .object({ toUserId: idSchema, body: noteSchema, photoId: idSchema.nullish() })
    .refine(({ body, photoId }) => body !== null || !!photoId, { path: ['body'] }),
  roles: ROLES,
  listReads: ({ toUserId }) => [{ collection: 'users', id: toUserId }],
  applyPayload(context, { toUserId, body, photoId }) {
    const senderId = context.user.id;
    const recipient = context.requireRecord('users', toUserId);
    if (toUserId === senderId || recipient.status !== 'active')
      throw new OperationError('recipient_unavailable');

    const identityIds = [getIdentityId(context.user), getIdentityId(recipient)] as const;
    const conversationId = getConversationId(...identityIds);
    const conversation = context.getRecord('conversations', conversationId);
    const participantIds = [...identityIds].sort();
    // All operations of one commit share `now`.
    const at = Math.max(context.now, (conversation?.lastMessageAt ?? 0) + 1);
    context.createRecord('messages', {
      conversationId,
      participantIds,
      senderId,
      body,
      photoUrl: null,
      pendingPhotos: createPendingPhotos(context, [photoId]),
      occurredAt: context.occurredAt,
      at,
    });

    const { receivedCount, readCount, notifiedAt } = getParticipantState(conversation, toUserId);
    const isNotificationDue = notifiedAt === null || at - notifiedAt >= NOTIFICATION_INTERVAL_MS;
    context.setRecord('conversations', {
      id: conversationId,
      participantIds,
      statesByUserId: {
        ...conversation?.statesByUserId,
        [toUserId]: {
          receivedCount: receivedCount + 1,
          readCount,
          notifiedAt: isNotificationDue ? at : notifiedAt,
        },
      },
      lastMessageAt: at,
      lastMessageOccurredAt: context.occurredAt,
      lastSenderId: senderId,
      lastMessagePreview: body && createPreview(body),
    });
    if (!isNotificationDue) return;
    // The text stays out of the notification, so that it never leaves in an email.
    notifyUsers(context, [toUserId], {
      kind: 'message_received',
      targetType: 'conversations',
      targetId: conversationId,
      params: {},
    });
  },
});

/** `readCount` is the number of messages that the user had received, so one that arrives later stays unread. */
const markConversationRead = defineOperation({
  schema: z.object({ conversationId: idSchema, readCount: z.int().min(0) }),
  roles: ROLES,
  isAllowedInDemo: true,
  isSilent: true,
  listReads: ({ conversationId }) => [{ collection: 'conversations', id: conversationId }],
  applyPayload(context, payload) {
    const userId = context.user.id;
    const conversation = context.getRecord('conversations', payload.conversationId);
    // A third person gets the same answer whether or not the conversation exists.
    if (!conversation?.participantIds.includes(getIdentityId(context.user)))
      throw new OperationError('not_found', { collection: 'conversations' });
    const state = getParticipantState(conversation, userId);
    const readCount = Math.min(payload.readCount, state.receivedCount);
    if (readCount <= state.readCount) return;
    context.updateRecord('conversations', conversation.id, {
      statesByUserId: { ...conversation.statesByUserId, [userId]: { ...state, readCount } },
    });
  },
});

export const messageOperations = { sendMessage, markConversationRead };
