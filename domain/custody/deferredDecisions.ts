import { partition, sortBy } from 'es-toolkit';

import { notifyUsers } from '@/domain/notifications/notifyUsers';
import { OperationContext, type RecordTransaction } from '@/domain/operations/context';
import { getResultId } from '@/domain/operations/types';
import type { User } from '@/domain/people/types';
import type { RecordKey, RecordReader } from '@/domain/records/types';
import { DAY_MS } from '@/domain/time';
import type { Tool } from '@/domain/tools/types';

import { isReceiver } from './custodyChecks';
import { getClaimedTransferId } from './handoverCode';
import { pickPoolLines } from './lineSelection';
import { acceptLine, rejectLine } from './lineTransitions';
import { ToolNotifier } from './ToolNotifier';
import type { DeferredDecision, RejectReason, TransferClaim, TransferLine } from './types';

const DEFERRED_DECISION_TIMEOUT_MS = 14 * DAY_MS;

/** Lists the records that prove a transfer's arrival. A rejected transfer leaves only its result. */
export function listArrivalKeys(claim: TransferClaim): RecordKey[] {
  return [
    { collection: 'transfers', id: getClaimedTransferId(claim) },
    { collection: 'operationResults', id: getResultId(claim.fromUserId, claim.clientId) },
  ];
}

export function hasTransferArrived(reader: RecordReader, claim: TransferClaim): boolean {
  return listArrivalKeys(claim).some(({ collection, id }) => reader.getRecord(collection, id));
}

/** Returns whether the real `line` names `user` and goes where the code said that it does. */
export function isClaimConfirmed(user: User, claim: TransferClaim, line: TransferLine): boolean {
  return line.toId === claim.toId && isReceiver(user, line);
}

export function isLineAnswered(
  transaction: RecordTransaction,
  { userId, claim, toolIds }: DeferredDecision,
  line: TransferLine,
): boolean {
  return (
    toolIds.includes(line.toolId) && isClaimConfirmed(transaction.requireRecord('users', userId), claim, line)
  );
}

/** Accepts `line`, or rejects it when `rejectReason` is set. */
export function applyDecision(
  context: OperationContext,
  line: TransferLine,
  tool: Tool,
  notifier: ToolNotifier,
  rejectReason: RejectReason | null,
): void {
  if (rejectReason) rejectLine(context, line, tool, notifier, rejectReason);
  else acceptLine(context, line, tool, notifier);
}

function endDecision(
  transaction: RecordTransaction,
  decision: DeferredDecision,
  appliedLines: readonly TransferLine[],
  kind: 'handover_failed' | 'handover_expired',
): void {
  const unappliedToolIds = decision.toolIds.filter((id) => !appliedLines.some((line) => line.toolId === id));
  const notifier = new ToolNotifier(transaction);
  const senderName = transaction.getRecord('users', decision.claim.fromUserId)?.displayName ?? '';
  for (const toolId of unappliedToolIds) {
    const tool = transaction.getRecord('tools', toolId);
    if (tool) notifier.addTool([decision.userId], kind, tool, { params: { senderName } });
  }
  notifier.sendNotifications();
  for (const { poolId, quantity } of decision.pools) {
    const count = quantity - appliedLines.filter((line) => line.poolId === poolId).length;
    const params = { senderName, toolName: transaction.getRecord('pools', poolId)?.name ?? '', count };
    if (count > 0)
      notifyUsers(transaction, [decision.userId], { kind, targetType: 'pools', targetId: poolId, params });
  }
  // A tombstone keeps its fields, so the state changes first to take it out of queries.
  transaction.updateRecord('deferredDecisions', decision.id, { state: 'ended' });
  transaction.deleteRecord('deferredDecisions', decision.id);
}

/** Applies `decision` to `lines` with its author as the actor, as if their operation had arrived now. */
function applyAsAuthor(
  senderContext: OperationContext,
  decision: DeferredDecision,
  author: User,
  lines: readonly TransferLine[],
): void {
  const { companyId, now } = senderContext;
  const context = new OperationContext({
    reader: senderContext,
    companyId,
    now,
    idSeed: decision.id,
    user: author,
    clientId: decision.clientId,
    // Two corrected clocks can still disagree by their latency, but a decision never precedes its transfer.
    occurredAt: Math.min(Math.max(decision.occurredAt, senderContext.occurredAt + 1), now),
  });
  const notifier = new ToolNotifier(context);
  for (const line of lines) {
    applyDecision(
      context,
      line,
      context.requireRecord('tools', line.toolId),
      notifier,
      decision.rejectReason,
    );
  }
  notifier.sendNotifications();
  for (const { collection, record } of context.listWrites()) senderContext.writeRecord(collection, record);
}

/**
 * Applies or ends each of `decisions`, which waited for the transfer that has just created `lineIds`. The
 * earliest decision on a single tool wins. A pool's shortfall is taken from the rejected units first.
 */
export function resolveDeferredDecisions(
  context: OperationContext,
  decisions: readonly DeferredDecision[],
  lineIds: readonly string[],
): void {
  const rejectsOnlyUnits = ({ rejectReason, toolIds }: DeferredDecision) =>
    !!rejectReason && toolIds.length === 0;
  for (const decision of sortBy(decisions, [
    (candidate) => Number(rejectsOnlyUnits(candidate)),
    'createdAt',
  ])) {
    const author = context.requireRecord('users', decision.userId);
    const openLines = lineIds
      .map((lineId) => context.requireRecord('transferLines', lineId))
      .filter((line) => line.state === 'pending' && isClaimConfirmed(author, decision.claim, line));
    const [namedLines, otherLines] = partition(openLines, (line) => decision.toolIds.includes(line.toolId));
    const lines = [...namedLines, ...pickPoolLines(decision.pools, () => otherLines)];
    applyAsAuthor(context, decision, author, lines);
    endDecision(context, decision, lines, 'handover_failed');
  }
}

/** Ends each of `decisionIds` whose transfer was refused as a whole or has not arrived in time. */
export function expireDeferredDecisions(
  transaction: RecordTransaction,
  decisionIds: readonly string[],
): void {
  for (const decisionId of decisionIds) {
    const decision = transaction.getRecord('deferredDecisions', decisionId);
    if (!decision) continue;
    if (hasTransferArrived(transaction, decision.claim)) {
      endDecision(transaction, decision, [], 'handover_failed');
    } else if (transaction.now - decision.createdAt >= DEFERRED_DECISION_TIMEOUT_MS) {
      endDecision(transaction, decision, [], 'handover_expired');
    }
  }
}
