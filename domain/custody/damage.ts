import { union } from 'es-toolkit';

import { listRoleRecipientIds } from '@/domain/notifications/notifyUsers';
import type { OperationContext, RecordTransaction } from '@/domain/operations/context';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { deriveToolStatus } from '@/domain/tools/toolStatus';
import { trackCustody } from '@/domain/tools/trackCustody';
import type { ToolEvent } from '@/domain/tools/types';

import type { ToolNotifier } from './ToolNotifier';
import { settleToolRequests } from './toolRequests';

export function writeDamageFields(
  transaction: RecordTransaction,
  toolId: string,
  reporterIds: string[],
): void {
  const tool = transaction.requireRecord('tools', toolId);
  transaction.updateRecord('tools', toolId, {
    isDamaged: true,
    status: deriveToolStatus(transaction, { ...tool, isDamaged: true }, tool.status),
    damageReporterIds: union(tool.damageReporterIds, reporterIds),
  });
  settleToolRequests(transaction, tool);
}

/** Marks a tool damaged from now on, wherever it is, without changing its custody. */
export function markDamaged(context: OperationContext, toolId: string, reporterIds: string[]): void {
  const previousTool = context.requireRecord('tools', toolId);
  writeDamageFields(context, toolId, reporterIds);
  trackCustody(context, previousTool);
}

/** Clears a tool's damage without changing its custody, and tells its reporters and whoever has it. */
export function clearDamage(
  context: OperationContext,
  toolId: string,
  notifier: ToolNotifier,
  note: string | null,
): void {
  const tool = context.requireRecord('tools', toolId);
  context.updateRecord('tools', toolId, {
    isDamaged: false,
    status: deriveToolStatus(context, { ...tool, isDamaged: false }, tool.status),
    damageReporterIds: [],
  });
  trackCustody(context, tool);
  const userIds = [...tool.damageReporterIds, getResponsibleUserId(context, tool)];
  notifier.addTool(userIds, 'tool_repaired', tool, { params: { note: note ?? '' } });
}

/** Tells the warehouse, and whoever now has the tool, of `report`. */
export function notifyOfDamage(
  transaction: RecordTransaction,
  report: ToolEvent,
  notifier: ToolNotifier,
): void {
  const tool = transaction.requireRecord('tools', report.toolId);
  const userIds = [
    ...listRoleRecipientIds(transaction, 'warehouse'),
    getResponsibleUserId(transaction, tool),
  ];
  const params = {
    actorName: transaction.getRecord('users', report.userId)?.displayName ?? '',
    reasonCode: report.reasonCode ?? '',
    note: report.note ?? '',
  };
  notifier.addTool(userIds, 'tool_damaged', tool, { params });
}
