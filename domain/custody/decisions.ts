import type { OperationContext } from '@/domain/operations/context';
import { applyLines, assertFreeTextAllowed, defineOperation } from '@/domain/operations/defineOperation';
import type { ErrorCode } from '@/domain/operations/errors';
import type { OperationOutcome } from '@/domain/operations/types';
import type { User } from '@/domain/people/types';
import { addShortfalls } from '@/domain/pools/shortfalls';
import { createReasonSchema } from '@/domain/reasons';
import { FIELD_ROLES } from '@/domain/roles';
import type { Tool } from '@/domain/tools/types';

import { canCancelLine, canDecideLine, canUndoLine } from './custodyChecks';
import { assertToolCheck, createConflictError } from './custodyState';
import { lineSelectionSchema, listSelectionReads, selectLines, type LineSelection } from './lineSelection';
import { acceptLine, cancelLine, rejectLine, undoLine } from './lineTransitions';
import { ToolNotifier } from './ToolNotifier';
import { REJECT_REASON_CODES, type TransferLine } from './types';

export const rejectReasonSchema = createReasonSchema(REJECT_REASON_CODES);

const lineOperationDefaults = {
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  listReads: listSelectionReads,
};

interface LineDecision {
  getPermissionError(user: User, line: TransferLine): ErrorCode | null;
  /** Returns whether the line is still in the state that the decision requires. Defaults to pending. */
  isApplicable?(user: User, line: TransferLine, tool: Tool): boolean;
  applyDecision(context: OperationContext, line: TransferLine, tool: Tool, notifier: ToolNotifier): void;
}

function decideLines(
  context: OperationContext,
  selection: LineSelection,
  decision: LineDecision,
): OperationOutcome {
  function isApplicable(line: TransferLine): boolean {
    const tool = context.getRecord('tools', line.toolId);
    return !!tool && (decision.isApplicable?.(context.user, line, tool) ?? line.state === 'pending');
  }
  const notifier = new ToolNotifier(context);
  const { lineIds, shortfalls } = selectLines(context, selection, isApplicable);
  const outcome = applyLines(context, lineIds, String, (lineId) => {
    const line = context.requireRecord('transferLines', lineId);
    const tool = context.requireRecord('tools', line.toolId);
    assertToolCheck(tool, decision.getPermissionError(context.user, line));
    if (!isApplicable(line)) throw createConflictError(context, tool);
    decision.applyDecision(context, line, tool, notifier);
  });
  notifier.sendNotifications();
  return addShortfalls(outcome, lineIds.length, shortfalls);
}

function getDecisionError(user: User, line: TransferLine): ErrorCode | null {
  return canDecideLine(user, line) ? null : 'not_receiver';
}

export const acceptTransferLines = defineOperation({
  ...lineOperationDefaults,
  schema: lineSelectionSchema,
  applyPayload: (context, selection) =>
    decideLines(context, selection, { getPermissionError: getDecisionError, applyDecision: acceptLine }),
});

export const rejectTransferLines = defineOperation({
  ...lineOperationDefaults,
  schema: rejectReasonSchema.and(lineSelectionSchema),
  applyPayload(context, { reasonCode, note, ...selection }) {
    assertFreeTextAllowed(context, note);
    return decideLines(context, selection, {
      getPermissionError: getDecisionError,
      applyDecision: (...parameters) => rejectLine(...parameters, { reasonCode, note }),
    });
  },
});

export const cancelTransferLines = defineOperation({
  ...lineOperationDefaults,
  schema: lineSelectionSchema,
  applyPayload: (context, selection) =>
    decideLines(context, selection, {
      getPermissionError: (user, line) => (canCancelLine(user, line) ? null : 'permission_denied'),
      applyDecision: cancelLine,
    }),
});

export const undoTransferLines = defineOperation({
  ...lineOperationDefaults,
  schema: lineSelectionSchema,
  applyPayload: (context, selection) =>
    decideLines(context, selection, {
      getPermissionError: (user, line) => (line.fromUserId === user.id ? null : 'permission_denied'),
      isApplicable: canUndoLine,
      applyDecision: undoLine,
    }),
});
