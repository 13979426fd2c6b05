import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { pickEditedFields } from '@/domain/editedFields';
import { positiveQuantitySchema } from '@/domain/materials/quantity';
import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { assertFreeTextAllowed, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { idSchema, nameSchema, noteSchema } from '@/domain/schemas';

import { ANSWER_ROLES, canFulfillRequest, isRequestApproved } from './requestRules';
import {
  ANSWER_STATES,
  type EquipmentRequest,
  type RequestErrorCode,
  type RequestNotificationKind,
} from './types';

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
const requestDetailsSchema = createRequestSchema(positiveQuantitySchema);
const editCountSchema = z.int().min(0);
/** The user had seen an approval, and means to replace it. */
const approvalFields = { replacesApproval: z.boolean().default(false) };

export type RequestDetails = z.output<typeof requestDetailsSchema>;

function notifyOfState(
  context: OperationContext,
  userIds: string[],
  request: EquipmentRequest,
  kind: RequestNotificationKind = `request_${request.state}`,
): void {
  const note = request.state === 'submitted' ? request.note : request.answer;
  notifyUsers(context, userIds, {
    kind,
    targetType: 'equipmentRequests',
    targetId: request.id,
    params: { projectName: context.requireRecord('projects', request.projectId).name, note: note ?? '' },
  });
}

function listDetailReads({ projectId, lines }: RequestDetails) {
  const itemIds = lines.map((line) => line.itemId);
  return [...toRecordKeys('projects', [projectId]), ...toRecordKeys('items', itemIds)];
}

function assertValidDetails(context: OperationContext, { note, lines }: RequestDetails): void {
  assertFreeTextAllowed(context, note);
  for (const { itemId, category } of lines) {
    if (itemId) context.requireRecord('items', itemId);
    // A category that no tool has is free text.
    if (
      category &&
      context.company.isDemo &&
      context.queryRecords('tools', 'category', category).length === 0
    )
      throw new OperationError('demo_restricted');
  }
}

function requireOwnRequest(context: OperationContext, requestId: string): EquipmentRequest {
  const request = context.requireRecord('equipmentRequests', requestId);
  if (request.requesterId !== context.user.id) throw new OperationError('permission_denied');
  return request;
}

/** Of an answer and a change that cross, the first to reach the server applies. */
function assertUnanswered({ state }: EquipmentRequest, answeredErrorCode: RequestErrorCode): void {
  if (state === 'cancelled') throw new OperationError('request_was_cancelled');
  if (state !== 'submitted') throw new OperationError(answeredErrorCode);
}

function assertUnchanged({ editCount }: EquipmentRequest, seenEditCount = editCount): void {
  if (seenEditCount !== editCount) throw new OperationError('request_changed');
}

const submitRequest = defineOperation({
  schema: requestDetailsSchema,
  roles: ['foreman'],
  isAllowedInDemo: true,
  listReads: listDetailReads,
  applyPayload(context, details) {
    const recipientIds = listRoleRecipientIds(context, ...ANSWER_ROLES);
    assertValidDetails(context, details);
    const request = context.createRecord('equipmentRequests', {
      ...details,
      requesterId: context.user.id,
      state: 'submitted',
      editCount: 0,
      sentToolIds: [],
      answer: null,
      answeredByUserId: null,
      createdAt: context.now,
      closedAt: null,
    });
    notifyOfState(context, recipientIds, request);
  },
});

const updateRequest = defineOperation({
  schema: requestDetailsSchema.extend({ ...requestIdSchema.shape, seenEditCount: editCountSchema }),
  roles: ['foreman'],
  isAllowedInDemo: true,
  listReads: (payload) => [
    ...toRecordKeys('equipmentRequests', [payload.requestId]),
    ...listDetailReads(payload),
  ],
  applyPayload(context, { requestId, seenEditCount, ...details }) {
    const previous = requireOwnRequest(context, requestId);
    assertUnanswered(previous, 'request_answered_first');
    const changes = pickEditedFields(details, previous);
    if (Object.keys(changes).length === 0) return;
    assertUnchanged(previous, seenEditCount);
    assertValidDetails(context, { ...details, note: changes.note ?? null });
    const request = context.updateRecord('equipmentRequests', requestId, {
      ...changes,
      editCount: previous.editCount + 1,
    });
    notifyOfState(context, listRoleRecipientIds(context, ...ANSWER_ROLES), request, 'request_edited');
  },
});

const cancelRequest = defineOperation({
  schema: requestIdSchema.extend(approvalFields),
  roles: ['foreman'],
  isAllowedInDemo: true,
  listReads: ({ requestId }) => toRecordKeys('equipmentRequests', [requestId]),
  applyPayload(context, { requestId, replacesApproval }) {
    const previous = requireOwnRequest(context, requestId);
    if (previous.state === 'cancelled') return;
    if (!replacesApproval || !isRequestApproved(previous))
      assertUnanswered(previous, 'request_answered_first');
    const request = context.updateRecord('equipmentRequests', requestId, {
      state: 'cancelled',
      closedAt: context.now,
    });
    notifyOfState(context, listRoleRecipientIds(context, ...ANSWER_ROLES), request);
  },
});

const answerRequest = defineOperation({
  schema: requestAnswerSchema.safeExtend({
    ...requestIdSchema.shape,
    ...approvalFields,
    seenEditCount: editCountSchema.optional(),
  }),
  roles: ANSWER_ROLES,
  isAllowedInDemo: true,
  listReads: ({ requestId }) => toRecordKeys('equipmentRequests', [requestId]),
  applyPayload(context, { requestId, state, answer, seenEditCount, replacesApproval }) {
    assertFreeTextAllowed(context, answer);
    const previous = context.requireRecord('equipmentRequests', requestId);
    if (!replacesApproval || !isRequestApproved(previous))
      assertUnanswered(previous, 'request_already_answered');
    assertUnchanged(previous, seenEditCount);
    const request = context.updateRecord('equipmentRequests', requestId, {
      state,
      answer,
      answeredByUserId: context.user.id,
      closedAt: state === 'declined' ? context.now : null,
    });
    notifyOfState(context, [request.requesterId], request);
    // The warehouse fulfils what the office approves, so it also learns when that is taken back.
    if ((state !== 'declined' || replacesApproval) && context.user.role !== 'warehouse') {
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

export const requestOperations = {
  submitRequest,
  updateRequest,
  cancelRequest,
  answerRequest,
  fulfillRequest,
};
