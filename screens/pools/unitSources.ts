import { compact, sortBy } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { getToolLocationName } from '@/domain/custody/destinations';
import type { User } from '@/domain/people/types';
import { listPoolUnits } from '@/domain/pools/poolRecords';
import { groupUnits, type UnitGroup } from '@/domain/pools/unitGroups';
import type { RecordReader } from '@/domain/records/types';
import { hasRole } from '@/domain/roles';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { isIssued } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

export interface RankedUnitGroup extends UnitGroup {
  /** Lower is likelier to be what the user has in hand. */
  rank: number;
}

function rankSource(reader: RecordReader, user: User, tool: Tool, isIncoming: boolean): number {
  const isStock = !isIssued(reader, tool);
  const isOwn = getResponsibleUserId(reader, tool) === user.id;
  const isInTransit = tool.status === 'in_transit';
  const isUsable = !isInTransit && !tool.isDamaged && tool.status !== 'missing';
  const conditions = isIncoming
    ? [isInTransit && !isStock, !isStock]
    : [
        isUsable && (hasRole(user, 'warehouse') ? isStock : isOwn),
        isUsable && isStock,
        isUsable,
        isInTransit,
      ];
  return [...conditions, true].indexOf(true);
}

/** Lists where the pool's units are. With `isIncoming`, the user is taking them back rather than handing them out. */
export function listUnitSources(
  reader: RecordReader,
  user: User,
  poolId: string,
  isIncoming = false,
): RankedUnitGroup[] {
  const groups = groupUnits(listPoolUnits(reader, poolId)).map((group) => ({
    ...group,
    rank: rankSource(reader, user, group.tool, isIncoming),
  }));
  return sortBy(groups, ['rank', ({ tool }) => getToolLocationName(reader, tool)]);
}

/** Returns the likeliest of the sorted `sources`, or undefined if two are equally likely. */
export function findDefaultSource([first, second]: readonly RankedUnitGroup[]): RankedUnitGroup | undefined {
  return first?.rank === second?.rank ? undefined : first;
}

/** Returns a text such as "Alex Crew · Damaged". */
export function formatUnitSource(
  t: TFunction,
  reader: RecordReader,
  tool: Tool,
  { showsCondition = true } = {},
): string {
  const lastHolder = tool.status === 'missing' && reader.getRecord('users', tool.lastHolderUserId);
  return (
    compact([
      lastHolder && lastHolder.displayName,
      getToolLocationName(reader, { ...tool, pendingLineId: null }),
      tool.pendingLineId && t('toolSummary.inTransitTo', { name: getToolLocationName(reader, tool) }),
      showsCondition && tool.status === 'missing' && t('toolStatuses.missing'),
      showsCondition && tool.isDamaged && t('toolStatuses.damaged'),
    ]).join(' · ') || t('toolCard.noPlace')
  );
}
