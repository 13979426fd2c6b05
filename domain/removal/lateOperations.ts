import { partition } from 'es-toolkit';

import type { OperationContext } from '@/domain/operations/context';
import { toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import type { Operation } from '@/domain/operations/types';
import { photoOperations } from '@/domain/photos/operations';
import type { RecordKey, RecordReader, Timestamp } from '@/domain/records/types';

import { listDependents } from './dependents';
import { removeRecord } from './removeRecord';
import { restoreRemovedRecords } from './restoreRecord';

/** More than a transfer names, and few enough to fit in a commit with the largest count. */
const MAX_RESTORED_TOOL_COUNT = 300;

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

/** Brings back the removed records that a late operation names in `reads`, up to `MAX_RESTORED_TOOL_COUNT` tools. */
export function restoreForLateOperation(
  context: OperationContext,
  { minOccurredAt = 0 }: Operation,
  reads: readonly RecordKey[],
): void {
  const impliedKeys = reads.flatMap((key) => listImpliedKeys(context, key, minOccurredAt));
  const [toolKeys, otherKeys] = partition([...reads, ...impliedKeys], (key) => key.collection === 'tools');
  const absentToolKeys = toolKeys.filter(({ id }) => !context.getRecord('tools', id));
  restoreRemovedRecords(context, [...otherKeys, ...absentToolKeys.slice(0, MAX_RESTORED_TOOL_COUNT)]);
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

/**
 * Archives again each project that the operation has brought back although its place is no longer a jobsite. A stock
 * move keeps it as history. Throws for a sheet or an open request, which nobody could reach.
 */
export function removeProjectsWithoutJobsite(context: OperationContext): void {
  if (!context.company.lastRemovalAt) return;
  const writes = context.listWrites();
  const entryIds = new Set(
    writes.flatMap((write) => (write.collection === 'removedRecords' ? write.record.id : [])),
  );
  for (const { collection, record } of writes) {
    const project =
      collection === 'projects' && entryIds.has(record.id) && context.getRecord('projects', record.id);
    if (!project || context.getRecord('places', project.jobsitePlaceId)?.type === 'jobsite') continue;
    if (listDependents(context, { collection: 'projects', id: project.id }, context.now).length > 0)
      throw new OperationError('place_not_jobsite');
    removeRecord(context, 'projects', project.id, { reason: 'archived' });
  }
}
