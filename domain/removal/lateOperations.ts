import type { OperationContext } from '@/domain/operations/context';
import { toRecordKeys } from '@/domain/operations/defineOperation';
import type { Operation } from '@/domain/operations/types';
import { photoOperations } from '@/domain/photos/operations';
import type { RecordKey, RecordReader, Timestamp } from '@/domain/records/types';

import { restoreRemovedRecords } from './restoreRecord';

/** Returns whether a record can have been removed since the user saw what `operation` names. */
export function isLateOperation(context: OperationContext, { op, minOccurredAt = 0 }: Operation): boolean {
  // A photo's operation is made when its upload ends, which can be long after the user's action.
  return (op in photoOperations ? 0 : minOccurredAt) < (context.company.lastRemovalAt ?? 0);
}

/** Lists the records that an operation changes by naming the current record `key`. */
function listImpliedKeys(
  reader: RecordReader,
  { collection, id }: RecordKey,
  seenAt: Timestamp,
): RecordKey[] {
  switch (collection) {
    case 'pools': {
      // A pool stands for the units that the phone still had.
      const unitIds = reader.getRecord('pools', id)?.toolIds ?? [];
      const getRemovedAt = (unitId: string) => reader.getRecord('removedRecords', unitId)?.removedAt ?? 0;
      return toRecordKeys(
        'tools',
        unitIds.filter((unitId) => getRemovedAt(unitId) > seenAt),
      );
    }
    case 'transferLines':
      return toRecordKeys('tools', [reader.getRecord('transferLines', id)?.toolId]);
    case 'stockMoves': {
      const move = reader.getRecord('stockMoves', id);
      return toRecordKeys('bins', [move?.fromBinId, move?.toBinId]);
    }
    case 'tasks':
      return toRecordKeys('planSheets', [reader.getRecord('tasks', id)?.sheetId]);
    default:
      return [];
  }
}

/** Brings back the removed records that a late operation names in `reads`. */
export function restoreForLateOperation(
  context: OperationContext,
  { minOccurredAt = 0 }: Operation,
  reads: readonly RecordKey[],
): void {
  const impliedKeys = reads.flatMap((key) => listImpliedKeys(context, key, minOccurredAt));
  restoreRemovedRecords(context, [...reads, ...impliedKeys]);
}

/** An undo names no place, and can send a tool back to one that has been removed since. */
export function restoreArrivalPlaces(context: OperationContext): void {
  if (!context.company.lastRemovalAt) return;
  const placeIds = context.listWrites().flatMap(({ collection, record }) => {
    const tool = collection === 'tools' ? context.getRecord('tools', record.id) : undefined;
    return tool?.custodyOperationId === context.clientId && tool.status !== 'missing'
      ? tool.expectedPlaceId
      : [];
  });
  restoreRemovedRecords(context, toRecordKeys('places', placeIds));
}
