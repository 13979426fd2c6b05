import type { TransferLine } from '@/domain/custody/types';
import type { Bin } from '@/domain/materials/types';
import { listPlaceIdsWithin } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

// Each list covers the place `placeId` and its areas.

export function listPlaceTools(reader: RecordReader, placeId: string): Tool[] {
  return listPlaceIdsWithin(reader, placeId).flatMap((id) =>
    reader.queryRecords('tools', 'expectedPlaceId', id),
  );
}

export function listPlaceBins(reader: RecordReader, placeId: string): Bin[] {
  return listPlaceIdsWithin(reader, placeId).flatMap((id) => reader.queryRecords('bins', 'placeId', id));
}

/** Lists the pending lines to the place, and those to a person for it as a job. */
export function listIncomingLines(reader: RecordReader, placeId: string): TransferLine[] {
  const pendingLines = reader.queryRecords('transferLines', 'state', 'pending');
  const placeIds = new Set<string | null>(listPlaceIdsWithin(reader, placeId));
  return pendingLines.filter((line) =>
    placeIds.has(line.toType === 'person' ? line.jobsitePlaceId : line.toId),
  );
}
