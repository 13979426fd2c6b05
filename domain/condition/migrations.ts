import { takeWhile } from 'es-toolkit';

import { notifyOfDamage, writeDamageFields } from '@/domain/custody/damage';
import { ToolNotifier } from '@/domain/custody/ToolNotifier';
import { defineMigration } from '@/domain/records/defineMigration';
import type { RecordReader } from '@/domain/records/types';
import { sortToolEvents } from '@/domain/tools/toolHistory';
import type { Tool, ToolEvent } from '@/domain/tools/types';

/** Lists the reports since the last repair, newest first. Reads the history only of a tool that can have any. */
function listOpenDamageReports(reader: RecordReader, tool: Tool): ToolEvent[] {
  const rejections = reader.queryRecords('toolEvents', 'reasonCode', 'arrived_damaged');
  if (!tool.isDamaged && !rejections.some((event) => event.toolId === tool.id)) return [];
  const events = sortToolEvents(reader.queryRecords('toolEvents', 'toolId', tool.id));
  return takeWhile(events, (event) => event.type !== 'repaired').filter(
    (event) => event.type === 'damaged' || event.reasonCode === 'arrived_damaged',
  );
}

/**
 * Format 1 has damaged tools that are `available` or `in_use`, tools that were rejected as "Arrived damaged" and lack
 * `isDamaged`, and no `damageReporterIds`. `custodyOperationId` stays, so that queued operations still apply.
 */
export const markStoredDamage = defineMigration({
  collection: 'tools',
  migrateRecord(transaction, tool) {
    if (tool.damageReporterIds.length > 0) return;
    const reports = listOpenDamageReports(transaction, tool);
    const isUsable = tool.status === 'available' || tool.status === 'in_use';
    const reporterIds = reports.map((report) => report.userId);
    if (reports[0] || (tool.isDamaged && isUsable)) writeDamageFields(transaction, tool.id, reporterIds);
    if (tool.isDamaged || !reports[0] || tool.status === 'retired') return;
    const notifier = new ToolNotifier(transaction);
    notifyOfDamage(transaction, reports[0], notifier);
    notifier.sendNotifications();
  },
});
