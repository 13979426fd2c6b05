import { z } from 'zod';

import { getHistoricalRecord } from '@/domain/records/archivedRecords';
import type { RecordReader } from '@/domain/records/types';
import { canHoldTools } from '@/domain/roles';
import { nullableIdSchema, nullableTextSchema, timestampSchema } from '@/domain/schemas';

import { getMovedAt } from './custodyMarks';
import type { Tool } from './types';

/** Where a tool was before a move that has no transfer line, so that the move can be undone. */
export const custodySnapshotSchema = z.object({
  holderUserId: nullableIdSchema,
  expectedPlaceId: nullableIdSchema,
  dueDate: nullableTextSchema,
  movedAt: timestampSchema,
});
type CustodySnapshot = z.output<typeof custodySnapshotSchema>;

export function toCustodySnapshot(tool: Tool): CustodySnapshot {
  const { holderUserId, expectedPlaceId, dueDate } = tool;
  return { holderUserId, expectedPlaceId, dueDate, movedAt: getMovedAt(tool) };
}

/** Drops a holder who can no longer hold tools, and an unknown place. An archived place returns with the tool. */
export function getRestorableCustody(
  reader: RecordReader,
  snapshot: CustodySnapshot,
): Omit<CustodySnapshot, 'movedAt'> {
  return {
    holderUserId: canHoldTools(reader.getRecord('users', snapshot.holderUserId))
      ? snapshot.holderUserId
      : null,
    expectedPlaceId: getHistoricalRecord(reader, 'places', snapshot.expectedPlaceId)?.id ?? null,
    dueDate: snapshot.dueDate,
  };
}
