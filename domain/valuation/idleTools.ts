import type { RecordSource } from '@/domain/records/RecordStore';
import type { Timestamp } from '@/domain/records/types';
import { DAY_MS } from '@/domain/time';
import { getMovedAt } from '@/domain/tools/custodyMarks';
import type { Tool } from '@/domain/tools/types';

export const IDLE_DAY_COUNTS = [30, 60, 90] as const;

/** Lists the usable tools whose holder and place have not changed for `dayCount` days. */
export function listIdleTools(source: RecordSource, dayCount: number, now: Timestamp): Tool[] {
  const shopIds = new Set(source.queryRecords('places', 'type', 'repair_shop').map((shop) => shop.id));
  return source
    .listRecords('tools')
    .filter(
      (tool) =>
        (tool.status === 'available' || tool.status === 'in_use') &&
        getMovedAt(tool) <= now - dayCount * DAY_MS &&
        !shopIds.has(tool.expectedPlaceId ?? ''),
    );
}
