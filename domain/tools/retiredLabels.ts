import { isEqual, pick } from 'es-toolkit';

import type { RecordTransaction } from '@/domain/operations/context';
import { defineMigration } from '@/domain/records/defineMigration';

import { retiredLabels } from './collections';
import { updateInspectionRetention } from './inspectionRetention';

/** Derives the tool's `retiredAt` and its record in `retiredLabels`, after a change of its status or its labels. */
export function updateRetiredLabel(transaction: RecordTransaction, toolId: string): void {
  const tool = transaction.requireRecord('tools', toolId);
  const label = transaction.getRecord('retiredLabels', toolId);
  const retiredAt = tool.status === 'retired' ? tool.custodyChangedAt : null;
  if (retiredAt !== tool.retiredAt) transaction.updateRecord('tools', toolId, { retiredAt });
  updateInspectionRetention(transaction, tool, retiredAt);
  if (retiredAt === null) {
    if (label) transaction.deleteRecord('retiredLabels', toolId);
    return;
  }
  const fieldNames = retiredLabels.schema.keyof().options;
  const fields = pick(tool, fieldNames);
  if (!label || !isEqual(pick(label, fieldNames), fields))
    transaction.setRecord('retiredLabels', { ...fields, id: toolId });
}

export const expireRetiredTools = defineMigration({
  collection: 'tools',
  changesRetention: true,
  migrateRecord(transaction, tool) {
    if (tool.status === 'retired') updateRetiredLabel(transaction, tool.id);
  },
});
