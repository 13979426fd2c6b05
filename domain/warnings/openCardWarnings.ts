import { groupBy, orderBy, uniqBy } from 'es-toolkit';

import { getUnitPoolId } from '@/domain/pools/poolRecords';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

import { listMissingToolCards } from './handoverWarnings';
import type { CardWarning } from './types';

export interface OpenCardWarning extends CardWarning {
  tool: Tool;
  /** For a pool, the number of the person's units that the row stands for. */
  quantity: number;
}

/** Lists, newest first, the warnings whose receiver still has the tool and still lacks a card for it. */
export function listOpenCardWarnings(source: RecordSource, today: CalendarDate): OpenCardWarning[] {
  const warnings = orderBy(source.listRecords('cardWarnings'), ['at'], ['desc']).flatMap((warning) => {
    const tool = source.getRecord('tools', warning.toolId);
    if (!tool || warning.isReversed) return [];
    if (tool.holderUserId !== warning.userId && tool.pendingLineId !== warning.id) return [];
    const missingQualifications = listMissingToolCards(source, tool, warning.userId, today);
    return missingQualifications.length > 0 ? { ...warning, missingQualifications, tool } : [];
  });
  const groups = groupBy(
    uniqBy(warnings, ({ userId, toolId }) => `${userId}/${toolId}`),
    ({ userId, tool }) => `${userId}/${getUnitPoolId(tool) ?? tool.id}`,
  );
  return Object.values(groups).flatMap((group) => (group[0] ? { ...group[0], quantity: group.length } : []));
}
