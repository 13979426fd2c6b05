import { labelCodeSchema } from '@/domain/codes/labelCodes';
import { kitDetailsSchema } from '@/domain/kits/operations';
import { reclaimLabelCode } from '@/domain/removal/removalRules';
import { restoreUsedRecord, takeRemovedRecord } from '@/domain/removal/restoreRecord';
import { idSchema } from '@/domain/schemas';

import { defineImport } from './defineImport';
import { createOrigin } from './origins';

export const MAX_KIT_LINE_COUNT = 500;

/** Creates the empty kits that an import then fills. */
export const importKits = defineImport({
  lineSchema: kitDetailsSchema.extend({ qrCode: labelCodeSchema, removedId: idSchema.optional() }),
  maxLineCount: MAX_KIT_LINE_COUNT,
  listLineReads: () => [],
  applyLine(context, { name, qrCode, removedId }, { index, importId }) {
    if (context.getRecord('kits', removedId) || restoreUsedRecord(context, 'kits', removedId)) return;
    const removedKit = takeRemovedRecord(context, 'kits', removedId);
    const id = removedKit?.id ?? context.createId('kits', index);
    context.setRecord('kits', {
      id,
      name,
      aliasCodes: [],
      qrCode: reclaimLabelCode(context, removedKit?.qrCode ?? qrCode),
    });
    createOrigin(context, 'kits', id, { importId });
  },
});
