import { union } from 'es-toolkit';

import { listRoleRecipientIds } from '@/domain/notifications/notifyUsers';
import type { OperationContext, RecordTransaction } from '@/domain/operations/context';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { deriveToolStatus } from '@/domain/tools/toolStatus';
import { trackCustody } from '@/domain/tools/trackCustody';
import type { Tool, ToolEvent } from '@/domain/tools/types';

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

/** Returns who is told: the damage's reporters and whoever has the tool. */
function clearDamageFields(transaction: RecordTransaction, tool: Tool): (string | null)[] {
  transaction.updateRecord('tools', tool.id, {
    isDamaged: false,
    status: deriveToolStatus(transaction, { ...tool, isDamaged: false }, tool.status),
    damageReporterIds: [],
    damageReport: null,
  });
  return [...tool.damageReporterIds, getResponsibleUserId(transaction, tool)];
}

/** Ends a tool's damage with a repair, without changing its custody. */
export function clearDamage(
  context: OperationContext,
  toolId: string,
  notifier: ToolNotifier,
  note: string | null,
): void {
  const tool = context.requireRecord('tools', toolId);
  const userIds = clearDamageFields(context, tool);
  trackCustody(context, tool);
  notifier.addTool(userIds, 'tool_repaired', tool, { params: { note: note ?? '' } });
}

/** Clears damage that was reported by mistake. It stores no period, so job cost has no free days for it. */
export function withdrawDamage(transaction: RecordTransaction, toolId: string, notifier: ToolNotifier): void {
  const tool = transaction.requireRecord('tools', toolId);
  notifier.addTool(clearDamageFields(transaction, tool), 'damage_withdrawn', tool);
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
