import type { RecordSource } from '@/domain/records/RecordStore';
import { isUnretired } from '@/domain/tools/toolRecords';
import { listToolsAtPlace } from '@/domain/tools/toolScope';
import type { Tool } from '@/domain/tools/types';

/** The tools without an expected place: those that a person holds, and the rest. */
export const UNPLACED_GROUPS = ['held', 'unplaced'] as const;

/** Lists the tools, except retired ones, in a place and its areas or in one of `UNPLACED_GROUPS`. */
export function listToolsAt(source: RecordSource, placeIdOrGroup: string): Tool[] {
  const tools = UNPLACED_GROUPS.some((group) => group === placeIdOrGroup)
    ? source
        .listRecords('tools')
        .filter((tool) => !tool.expectedPlaceId && !!tool.holderUserId === (placeIdOrGroup === 'held'))
    : listToolsAtPlace(source, placeIdOrGroup);
  return tools.filter(isUnretired);
}
