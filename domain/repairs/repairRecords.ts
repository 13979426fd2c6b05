import { orderBy, sortBy, sumBy } from 'es-toolkit';

import { getUnusableToolError } from '@/domain/custody/custodyChecks';
import type { OperationContext } from '@/domain/operations/context';
import type { ErrorCode } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import { hasRepairShops } from '@/domain/places/repairShops';
import { isSingleTool } from '@/domain/pools/poolRecords';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordReader } from '@/domain/records/types';
import { hasRole } from '@/domain/roles';
import { isAtRepairShop } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

import type { Repair, RepairOutcome } from './types';

export function getShopSendError(reader: RecordReader, tool: Tool): ErrorCode | null {
  if (tool.status === 'in_transit') return 'already_in_transit';
  if (isAtRepairShop(reader, tool)) return 'tool_at_shop';
  return getUnusableToolError(tool) ?? (isSingleTool(tool) ? null : 'tool_in_pool');
}

/** Newest first. */
export function listToolRepairs(reader: RecordReader, toolId: string): Repair[] {
  return orderBy(reader.queryRecords('repairs', 'toolId', toolId), ['sentAt', 'id'], ['desc']);
}

/** Lists the tools whose repair has no outcome yet, longest away first. */
export function listToolsInRepair(source: RecordSource): Tool[] {
  const openRepairs = source.listRecords('repairs').filter((repair) => repair.endedAt === null);
  return sortBy(openRepairs, ['sentAt']).flatMap(({ toolId }) => source.getRecord('tools', toolId) ?? []);
}

export function sumRepairCostCents(repairs: readonly Repair[]): number {
  return sumBy(repairs, (repair) => repair.costCents ?? 0);
}

/** Ends the open repair of `tool`, if it has one. It reads an office record, so only the warehouse's operations call it. */
export function endRepair(context: OperationContext, tool: Tool, outcome: RepairOutcome | null): void {
  if (!tool.repairId) return;
  context.updateRecord('tools', tool.id, { repairId: null });
  // After an update or a change of role, a phone can still be loading the collection.
  if (context.getRecord('repairs', tool.repairId))
    context.updateRecord('repairs', tool.repairId, { outcome, endedAt: context.occurredAt });
}

/** Returns what `user` is offered for `tool`. `openRepair` is set while they can record its outcome. */
export function getRepairOffers(
  reader: RecordReader,
  user: User,
  tool: Tool,
): { canSend: boolean; openRepair: Repair | undefined; isAtShop: boolean } {
  const isWarehouseUser = hasRole(user, 'warehouse');
  return {
    canSend: isWarehouseUser && !getShopSendError(reader, tool) && hasRepairShops(reader),
    openRepair:
      isWarehouseUser && !getUnusableToolError(tool) ? reader.getRecord('repairs', tool.repairId) : undefined,
    isAtShop: isAtRepairShop(reader, tool),
  };
}
