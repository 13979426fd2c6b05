import { uniqBy } from 'es-toolkit';

import { deriveInspectionState } from '@/domain/inspections/inspectionResults';
import type { RecordTransaction } from '@/domain/operations/context';
import type { RecordReader } from '@/domain/records/types';
import { updateRetiredLabel } from '@/domain/tools/retiredLabels';

const HISTORY_COLLECTIONS = [
  'toolEvents',
  'transferLines',
  'repairs',
  'inspections',
  'inspectionSchedules',
] as const;

interface HistoryKey {
  collection: (typeof HISTORY_COLLECTIONS)[number];
  id: string;
}

/** Lists the records that belong to a tool by their `toolId`. Its ended periods keep the ID and so its past rates. */
export function listHistoryKeys(reader: RecordReader, toolId: string): HistoryKey[] {
  return HISTORY_COLLECTIONS.flatMap((collection) =>
    reader.queryRecords(collection, 'toolId', toolId).map(({ id }) => ({ collection, id })),
  );
}

/** Gives the records `keys` to the tool `toolId`. `deriveFromHistory` follows for each tool that gains or loses them. */
export function moveHistory(
  transaction: RecordTransaction,
  keys: readonly HistoryKey[],
  toolId: string,
): void {
  for (const { collection, id } of keys) {
    transaction.updateRecord(collection, id, { toolId });
    if (collection === 'transferLines' && transaction.getRecord('cardWarnings', id))
      transaction.updateRecord('cardWarnings', id, { toolId });
    if (collection === 'inspections' && transaction.requireRecord('inspections', id).latestOfToolId)
      transaction.updateRecord('inspections', id, { latestOfToolId: null, closedAt: transaction.now });
  }
}

/** Derives the fields of a tool that follow its repairs, schedules and inspections, after `movedKeys` have moved. */
export function deriveFromHistory(
  transaction: RecordTransaction,
  toolId: string,
  movedKeys: readonly HistoryKey[],
): void {
  const openRepair = transaction.queryRecords('repairs', 'toolId', toolId).find(({ endedAt }) => !endedAt);
  transaction.updateRecord('tools', toolId, {
    repairId: openRepair?.id ?? null,
    hasOwnSchedules: transaction.queryRecords('inspectionSchedules', 'toolId', toolId).length > 0,
  });
  const inspections = transaction.queryRecords('inspections', 'toolId', toolId);
  const movedInspections = movedKeys.flatMap(({ collection, id }) =>
    collection === 'inspections' ? transaction.requireRecord('inspections', id) : [],
  );
  for (const inspection of uniqBy(movedInspections, ({ scheduleId }) => scheduleId))
    deriveInspectionState(transaction, { ...inspection, toolId }, inspections);
  updateRetiredLabel(transaction, toolId);
}
