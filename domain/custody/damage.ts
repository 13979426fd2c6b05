import { union } from 'es-toolkit';

import { listRoleRecipientIds } from '@/domain/notifications/notifyUsers';
import type { RecordTransaction } from '@/domain/operations/context';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { deriveToolStatus } from '@/domain/tools/toolStatus';
import type { ToolEvent } from '@/domain/tools/types';

import type { ToolNotifier } from './ToolNotifier';
import { settleToolRequests } from './toolRequests';

/** Marks a tool damaged wherever it is, without changing its custody. */
export function markDamaged(transaction: RecordTransaction, toolId: string, reporterIds: string[]): void {
  const tool = transaction.requireRecord('tools', toolId);
  transaction.updateRecord('tools', toolId, {
    isDamaged: true,
    status: deriveToolStatus(transaction, { ...tool, isDamaged: true }, tool.status),
    damageReporterIds: union(tool.damageReporterIds, reporterIds),
  });
  settleToolRequests(transaction, tool);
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
