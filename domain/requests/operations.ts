import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { positiveQuantitySchema } from '@/domain/materials/quantity';
import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { assertFreeTextAllowed, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { idSchema, nameSchema, noteSchema } from '@/domain/schemas';

import { ANSWER_ROLES, canAnswerRequest, canFulfillRequest } from './requestRules';
import { ANSWER_STATES, type EquipmentRequest } from './types';

export const MAX_REQUEST_LINE_COUNT = 30;

/** `qtySchema` parses a number in a payload, and text in the form. */
export function createRequestSchema<QtyInput>(qtySchema: z.ZodType<number, QtyInput>) {
  const lineSchema = z
    .object({ itemId: idSchema.nullable(), category: nameSchema.nullable(), qty: qtySchema })
    .refine(({ itemId, category }) => (itemId === null) !== (category === null), { path: ['itemId'] })
    .refine(({ category, qty }) => category === null || Number.isInteger(qty), {
      path: ['qty'],
      params: { messageKey: 'quantityNotWhole' },
    });
  return z.object({
    projectId: idSchema,
    lines: z.array(lineSchema).min(1).max(MAX_REQUEST_LINE_COUNT),
    neededBy: calendarDateSchema,
    note: noteSchema,
  });
}

/** Anything less than a full approval needs an explanation. */
export const requestAnswerSchema = z
  .object({ state: z.enum(ANSWER_STATES), answer: noteSchema })
  .refine(({ state, answer }) => state === 'approved' || answer !== null, {
    path: ['answer'],
    params: { messageKey: 'required' },
  });

const requestIdSchema = z.object({ requestId: idSchema });

function notifyOfState(context: OperationContext, userIds: string[], request: EquipmentRequest): void {
  const note = request.state === 'submitted' ? request.note : request.answer;
  notifyUsers(context, userIds, {
    kind: `request_${request.state}`,
    targetType: 'equipmentRequests',
    targetId: request.id,
    params: { projectName: context.requireRecord('projects', request.projectId).name, note: note ?? '' },
  });
}

const submitRequest = defineOperation({
  schema: createRequestSchema(positiveQuantitySchema),
  roles: ['foreman'],
  isAllowedInDemo: true,
  listReads: ({ projectId, lines }) => [
    ...toRecordKeys('projects', [projectId]),
    ...toRecordKeys(
      'items',
      lines.map((line) => line.itemId),
    ),
  ],
  applyPayload(context, details) {
    assertFreeTextAllowed(context, details.note);
    const recipientIds = listRoleRecipientIds(context, ...ANSWER_ROLES);
    for (const { itemId, category } of details.lines) {
      if (itemId) context.requireRecord('items', itemId);
      // A category that no tool has is free text.
      if (
        category &&
        context.company.isDemo &&
        context.queryRecords('tools', 'category', category).length === 0
      ) {
        throw new OperationError('demo_restricted');
      }
    }
    const request = context.createRecord('equipmentRequests', {
      ...details,
      requesterId: context.user.id,
      state: 'submitted',
      answer: null,
      answeredByUserId: null,
      createdAt: context.now,
      closedAt: null,
    });
    notifyOfState(context, recipientIds, request);
  },
});

const answerRequest = defineOperation({
  schema: requestAnswerSchema.safeExtend(requestIdSchema.shape),
  roles: ANSWER_ROLES,
  isAllowedInDemo: true,
  listReads: ({ requestId }) => toRecordKeys('equipmentRequests', [requestId]),
  applyPayload(context, { requestId, state, answer }) {
    assertFreeTextAllowed(context, answer);
    if (!canAnswerRequest(context.user, context.requireRecord('equipmentRequests', requestId))) {
      throw new OperationError('request_already_answered');
    }
    const request = context.updateRecord('equipmentRequests', requestId, {
      state,
      answer,
      answeredByUserId: context.user.id,
      closedAt: state === 'declined' ? context.now : null,
    });
    notifyOfState(context, [request.requesterId], request);
    // The warehouse fulfils what the office approves.
    if (state !== 'declined' && context.user.role !== 'warehouse') {
      notifyOfState(context, listRoleRecipientIds(context, 'warehouse'), request);
    }
  },
});

const fulfillRequest = defineOperation({
  schema: requestIdSchema,
  roles: ['warehouse'],
  isAllowedInDemo: true,
  listReads: ({ requestId }) => toRecordKeys('equipmentRequests', [requestId]),
  applyPayload(context, { requestId }) {
    const request = context.requireRecord('equipmentRequests', requestId);
    if (request.state === 'fulfilled') return;
    if (!canFulfillRequest(context.user, request)) throw new OperationError('request_not_approved');
    const changes = { state: 'fulfilled', closedAt: context.now } as const;
    notifyOfState(
      context,
      [request.requesterId],
      context.updateRecord('equipmentRequests', requestId, changes),
    );
  },
});

export const requestOperations = { submitRequest, answerRequest, fulfillRequest };
