import type { TFunction } from 'i18next';

import type { RecordReader } from '@/domain/records/types';

const MAX_NAMED_TOOL_COUNT = 3;

/** Returns a text such as "Drill, Saw, Level and 2 more". */
export function formatToolNames(t: TFunction, reader: RecordReader, toolIds: readonly string[]): string {
  const toolNames = toolIds
    .slice(0, MAX_NAMED_TOOL_COUNT)
    .flatMap((id) => reader.getRecord('tools', id)?.name ?? []);
  const names = toolNames.join(', ');
  const unnamedCount = toolIds.length - toolNames.length;
  return unnamedCount > 0 ? t('transfers.moreTools', { names, total: unnamedCount }) : names;
}
