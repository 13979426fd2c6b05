import type { RecordTransaction } from '@/domain/operations/context';
import type { RecordReader, Timestamp } from '@/domain/records/types';
import { DAY_MS } from '@/domain/time';
import type { Tool } from '@/domain/tools/types';

import { getDestinationName, listInboxUserIds } from './destinations';
import { listPendingLines } from './inbox';
import { getTransferTarget } from './lineTransitions';
import { ToolNotifier } from './ToolNotifier';
import { getTransferGroupKey } from './transferParts';
import type { TransferLine } from './types';

const OVERDUE_LINE_AGE_MS = DAY_MS;

function isLineOverdue(line: TransferLine, now: Timestamp): boolean {
  return line.state === 'pending' && now - line.createdAt >= OVERDUE_LINE_AGE_MS;
}

export function isReminderDue(line: TransferLine, now: Timestamp): boolean {
  return isLineOverdue(line, now) && line.remindedAt === null;
}

function listOverdueLines(reader: RecordReader, now: Timestamp): TransferLine[] {
  return listPendingLines(reader).filter((line) => isLineOverdue(line, now));
}

export function listOverdueTools(reader: RecordReader, now: Timestamp): Tool[] {
  return listOverdueLines(reader, now).flatMap((line) => reader.getRecord('tools', line.toolId) ?? []);
}

/** Counts the pending transfers that `tools` are in. */
export function countTransfers(reader: RecordReader, tools: readonly Tool[]): number {
  const lines = tools.flatMap((tool) => reader.getRecord('transferLines', tool.pendingLineId) ?? []);
  return new Set(lines.map(getTransferGroupKey)).size;
}

export function countOverdueTransfers(reader: RecordReader, now: Timestamp): number {
  return countTransfers(reader, listOverdueTools(reader, now));
}

/** Reminds the receiver and the sender of those of `lineIds` that are due, once per transfer. */
export function sendLineReminders(transaction: RecordTransaction, lineIds: readonly string[]): void {
  const notifier = new ToolNotifier(transaction);
  for (const lineId of lineIds) {
    const line = transaction.getRecord('transferLines', lineId);
    const tool = transaction.getRecord('tools', line?.toolId);
    if (!line || !tool || !isReminderDue(line, transaction.now)) continue;
    transaction.updateRecord('transferLines', lineId, { remindedAt: transaction.now });
    const options = {
      target: getTransferTarget(line),
      params: {
        senderName: transaction.getRecord('users', line.fromUserId)?.displayName ?? '',
        destinationName: getDestinationName(transaction, line),
      },
    };
    notifier.addTool(listInboxUserIds(transaction, line), 'transfer_reminder', tool, options);
    notifier.addTool([line.fromUserId], 'transfer_unanswered', tool, options);
  }
  notifier.sendNotifications();
}
