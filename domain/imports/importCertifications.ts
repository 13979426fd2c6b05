import { z } from 'zod';

import { officeCardSchema } from '@/domain/certifications/cardDetails';
import { addOfficeCard, editOfficeCard, officeCardEditSchema } from '@/domain/certifications/officeCards';
import { updateCard } from '@/domain/certifications/writeCard';
import { MAX_CERTIFICATION_TYPE_COUNT } from '@/domain/company/operations';
import type { OperationContext } from '@/domain/operations/context';
import { toRecordKeys } from '@/domain/operations/defineOperation';

import { defineImport } from './defineImport';
import { createOrigin, markImportedEdits, rowMemorySchema } from './origins';

export const MAX_CARD_LINE_COUNT = 100;

const MEMORY_FIELDS = { importedCellHashes: rowMemorySchema.shape.cellHashes };
const lineSchema = z.union([
  z.object({ ...MEMORY_FIELDS, edit: officeCardEditSchema }),
  z.object({ ...MEMORY_FIELDS, details: officeCardSchema }),
]);
export type CardImportLine = z.input<typeof lineSchema>;

function addMissingType(context: OperationContext, type: string): void {
  const types = context.company.certificationTypes;
  if (!types.includes(type) && types.length < MAX_CERTIFICATION_TYPE_COUNT)
    context.updateRecord('companies', context.companyId, { certificationTypes: [...types, type] });
}

/** Adds and corrects office cards, without notifying their owners. */
export const importCertifications = defineImport({
  lineSchema,
  maxLineCount: MAX_CARD_LINE_COUNT,
  roles: ['manager'],
  listLineReads: (line) =>
    'edit' in line
      ? toRecordKeys('certifications', [line.edit.certificationId])
      : toRecordKeys('users', [line.details.userId]),
  applyLine(context, line, { index, importId }) {
    const { importedCellHashes } = line;
    if ('edit' in line) {
      editOfficeCard(context, line.edit);
      updateCard(context, line.edit.certificationId, { importedCellHashes });
      markImportedEdits(context, 'certifications', line.edit.certificationId);
      return;
    }
    const { userId, type, expiresOn } = line.details;
    const storedCards = context.queryRecords('certifications', 'userId', userId);
    if (storedCards.some((card) => card.type === type && card.expiresOn === expiresOn)) return;
    addMissingType(context, type);
    const { id } = addOfficeCard(context, line.details, { index, importedCellHashes });
    createOrigin(context, 'certifications', id, { importId }, { isNewId: true });
  },
});
