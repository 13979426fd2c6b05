import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import {
  applyLines,
  assertFreeTextAllowed,
  defineOperation,
  toRecordKeys,
} from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import type { OperationOutcome } from '@/domain/operations/types';
import type { User } from '@/domain/people/types';
import { listPoolReads, mergePoolQuantities, poolQuantitySchema } from '@/domain/pools/poolRecords';
import { addShortfalls, listShortfalls } from '@/domain/pools/shortfalls';
import type { RecordReader } from '@/domain/records/types';
import { FIELD_ROLES } from '@/domain/roles';
import { createIdListSchema } from '@/domain/schemas';

import { isReceiver, listWaitingDecisions } from './custodyChecks';
import { assertToolCheck, createConflictError } from './custodyState';
import { rejectReasonSchema } from './decisions';
import { applyDecision, hasTransferArrived, isClaimConfirmed, listArrivalKeys } from './deferredDecisions';
import { getReceiverUserId } from './destinations';
import { getClaimedTransferId, MAX_HANDOVER_TOOL_COUNT, transferClaimSchema } from './handoverCode';
import { pickPoolLines } from './lineSelection';
import { ToolNotifier } from './ToolNotifier';
import type { TransferClaim, TransferLine } from './types';

/** Per user. It allows a separate decision on every tool of the largest transfer. */
const MAX_WAITING_DECISION_COUNT = 200;

const schema = z
  .object({
    claim: transferClaimSchema,
    toolIds: createIdListSchema(MAX_HANDOVER_TOOL_COUNT, 0).default([]),
    pools: z
      .array(poolQuantitySchema)
      .max(MAX_HANDOVER_TOOL_COUNT)
      .default([])
      .transform(mergePoolQuantities),
    /** Null accepts the tools. */
    rejectReason: rejectReasonSchema.nullable(),
  })
  .refine(({ toolIds, pools }) => toolIds.length + pools.length > 0, { path: ['toolIds'] });

type HandoverDecision = z.output<typeof schema>;

/** Returns why `user` cannot answer a code, going by what the code itself says. */
export function getHandoverError(
  reader: RecordReader,
  user: User,
  claim: TransferClaim,
): 'not_receiver' | null {
  const address = { toType: claim.toType, receiverUserId: getReceiverUserId(reader, claim) };
  return claim.fromUserId !== user.id && isReceiver(user, address) ? null : 'not_receiver';
}

/**
 * Returns whether a receiver of the code made the last custody change of one of its tools. Only the decided lines,
 * which load last, then tell a code that was answered from a new one.
 */
export function isHandoverPossiblyDecided(
  reader: RecordReader,
  claim: TransferClaim,
  toolIds: readonly string[],
): boolean {
  return toolIds.some((toolId) => {
    const user = reader.getRecord('users', reader.getRecord('tools', toolId)?.custodyChangedByUserId);
    return !!user && !getHandoverError(reader, user, claim);
  });
}

function decideArrivedLines(
  context: OperationContext,
  { claim, toolIds: namedToolIds, pools, rejectReason }: HandoverDecision,
  lines: readonly TransferLine[],
): OperationOutcome {
  const notifier = new ToolNotifier(context);
  const openLines = lines.filter((line) => line.state === 'pending' && !namedToolIds.includes(line.toolId));
  const unitLines = pickPoolLines(pools, () => openLines);
  const toolIds = [...namedToolIds, ...unitLines.map((line) => line.toolId)];
  const outcome = applyLines(context, toolIds, String, (toolId) => {
    const tool = context.requireRecord('tools', toolId);
    const line = lines.find((candidate) => candidate.toolId === toolId);
    if (!line) throw new OperationError('handover_failed', { toolName: tool.name });
    assertToolCheck(tool, isClaimConfirmed(context.user, claim, line) ? null : 'not_receiver');
    if (line.state !== 'pending') throw createConflictError(context, tool);
    applyDecision(context, line, tool, notifier, rejectReason);
  });
  notifier.sendNotifications();
  return addShortfalls(outcome, toolIds.length, listShortfalls(context, pools, unitLines));
}

function deferDecision(
  context: OperationContext,
  { claim, toolIds, pools, rejectReason }: HandoverDecision,
  transferId: string,
): OperationOutcome {
  const ownDecisions = listWaitingDecisions(context, { userId: context.user.id });
  const handoverError = getHandoverError(context, context.user, claim);
  if (handoverError) throw new OperationError(handoverError);
  if (ownDecisions.length >= MAX_WAITING_DECISION_COUNT) throw new OperationError('too_many_handovers');

  const decidedToolIds = ownDecisions
    .filter((decision) => decision.transferId === transferId)
    .flatMap((decision) => decision.toolIds);
  const deferredToolIds: string[] = [];
  const outcome = applyLines(context, toolIds, String, (toolId) => {
    const tool = context.requireRecord('tools', toolId);
    assertToolCheck(tool, decidedToolIds.includes(toolId) ? 'handover_already_answered' : null);
    deferredToolIds.push(toolId);
  });
  if (outcome.error && pools.length === 0) return outcome;
  for (const { poolId } of pools) context.requireRecord('pools', poolId);
  context.createRecord('deferredDecisions', {
    userId: context.user.id,
    transferId,
    claim,
    toolIds: deferredToolIds,
    pools,
    rejectReason,
    state: 'waiting',
    clientId: context.clientId,
    occurredAt: context.occurredAt,
    createdAt: context.now,
  });
  return { ...outcome, status: 'deferred', error: null };
}

/**
 * Accepts or rejects tools of a transfer that the user knows only from its QR code. The code grants nothing:
 * custody changes only once the sender's own operation has created a matching line.
 */
export const decideHandover = defineOperation({
  schema,
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  listReads: ({ claim, toolIds, pools }) => [
    ...listArrivalKeys(claim),
    ...toRecordKeys('tools', toolIds),
    ...listPoolReads(pools),
  ],
  applyPayload(context, decision) {
    assertFreeTextAllowed(context, decision.rejectReason?.note ?? null);
    const transferId = getClaimedTransferId(decision.claim);
    const lines = context.queryRecords('transferLines', 'transferId', transferId);
    return lines.length > 0 || hasTransferArrived(context, decision.claim)
      ? decideArrivedLines(context, decision, lines)
      : deferDecision(context, decision, transferId);
  },
});
