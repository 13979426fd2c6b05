import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import {
  applyLines,
  assertFreeTextAllowed,
  defineOperation,
  toRecordKeys,
} from '@/domain/operations/defineOperation';
import type { ErrorCode } from '@/domain/operations/errors';
import type { OperationOutcome } from '@/domain/operations/types';
import type { User } from '@/domain/people/types';
import { createReasonSchema } from '@/domain/reasons';
import { FIELD_ROLES } from '@/domain/roles';
import { createIdListSchema } from '@/domain/schemas';
import type { Tool } from '@/domain/tools/types';

import { canCancelLine, canDecideLine, canUndoLine } from './custodyChecks';
import { assertToolCheck, createConflictError, MAX_TRANSFER_LINE_COUNT } from './custodyState';
import { acceptLine, cancelLine, rejectLine, undoLine } from './lineTransitions';
import { ToolNotifier } from './ToolNotifier';
import { REJECT_REASON_CODES, type TransferLine } from './types';

const lineIdsSchema = z.object({ lineIds: createIdListSchema(MAX_TRANSFER_LINE_COUNT) });

export const rejectReasonSchema = createReasonSchema(REJECT_REASON_CODES);

const lineOperationDefaults = {
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  listReads: ({ lineIds }: { lineIds: string[] }) => toRecordKeys('transferLines', lineIds),
};

interface LineDecision {
  getPermissionError(user: User, line: TransferLine): ErrorCode | null;
  /** Returns whether the line is still in the state that the decision requires. Defaults to pending. */
  isApplicable?(user: User, line: TransferLine, tool: Tool): boolean;
  applyDecision(context: OperationContext, line: TransferLine, tool: Tool, notifier: ToolNotifier): void;
}

function decideLines(context: OperationContext, lineIds: string[], decision: LineDecision): OperationOutcome {
  const notifier = new ToolNotifier(context);
  const outcome = applyLines(
    context,
    lineIds,
    (lineId) => lineId,
    (lineId) => {
      const line = context.requireRecord('transferLines', lineId);
      const tool = context.requireRecord('tools', line.toolId);
      assertToolCheck(tool, decision.getPermissionError(context.user, line));
      const isApplicable = decision.isApplicable?.(context.user, line, tool) ?? line.state === 'pending';
      if (!isApplicable) throw createConflictError(context, tool);
      decision.applyDecision(context, line, tool, notifier);
    },
  );
  notifier.sendNotifications();
  return outcome;
}

function getDecisionError(user: User, line: TransferLine): ErrorCode | null {
  return canDecideLine(user, line) ? null : 'not_receiver';
}

export const acceptTransferLines = defineOperation({
  ...lineOperationDefaults,
  schema: lineIdsSchema,
  applyPayload: (context, { lineIds }) =>
    decideLines(context, lineIds, { getPermissionError: getDecisionError, applyDecision: acceptLine }),
});

export const rejectTransferLines = defineOperation({
  ...lineOperationDefaults,
  schema: rejectReasonSchema.safeExtend(lineIdsSchema.shape),
  applyPayload(context, { lineIds, ...reason }) {
    assertFreeTextAllowed(context, reason.note);
    return decideLines(context, lineIds, {
      getPermissionError: getDecisionError,
      applyDecision: (...parameters) => rejectLine(...parameters, reason),
    });
  },
});

export const cancelTransferLines = defineOperation({
  ...lineOperationDefaults,
  schema: lineIdsSchema,
  applyPayload: (context, { lineIds }) =>
    decideLines(context, lineIds, {
      getPermissionError: (user, line) => (canCancelLine(user, line) ? null : 'permission_denied'),
      applyDecision: cancelLine,
    }),
});

export const undoTransferLines = defineOperation({
  ...lineOperationDefaults,
  schema: lineIdsSchema,
  applyPayload: (context, { lineIds }) =>
    decideLines(context, lineIds, {
      getPermissionError: (user, line) => (line.fromUserId === user.id ? null : 'permission_denied'),
      isApplicable: canUndoLine,
      applyDecision: undoLine,
    }),
});
