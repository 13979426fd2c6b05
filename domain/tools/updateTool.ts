import { z } from 'zod';

import { normalizeCode } from '@/domain/codes/normalizeCode';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit } from '@/domain/operations/applyEdit';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { replacePhoto } from '@/domain/photos/photoEdits';
import { CATALOG_ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

import { ensureCategory } from './categories';
import { keepFormerCategory } from './dayRates';
import { editRentalTerms, rentalEditSchema } from './rentalTerms';
import { assertIdentifiersUnused, toolDetailsSchema } from './toolDetails';
import { purchaseEditSchema, writeToolPurchase } from './toolPurchases';
import { requireUnretiredTool } from './toolRecords';

export const updateTool = defineOperation({
  schema: z.object({
    toolId: idSchema,
    changes: toolDetailsSchema.partial().extend(EDIT_FIELDS),
    /** Absent keeps the photo, and null removes it. */
    photoId: idSchema.nullish(),
    seenPhotoId: idSchema.nullish(),
    purchase: purchaseEditSchema.optional(),
    rental: rentalEditSchema.optional(),
  }),
  roles: CATALOG_ROLES,
  listReads: ({ toolId, purchase }) => [
    ...toRecordKeys('tools', [toolId]),
    ...toRecordKeys('toolPurchases', [purchase && toolId]),
  ],
  applyPayload(context, { toolId, changes: edit, photoId, seenPhotoId, purchase, rental }) {
    const tool = requireUnretiredTool(context, toolId);
    const changes = applyEdit(context, 'tools', toolId, edit);
    assertIdentifiersUnused(context, changes, toolId);
    context.updateRecord('tools', toolId, { assetNoKey: normalizeCode(changes.assetNo ?? tool.assetNo) });
    keepFormerCategory(context, tool, changes.category ?? tool.category);
    if (changes.category) ensureCategory(context, changes.category);
    if (photoId !== undefined) replacePhoto(context, 'tools', toolId, photoId, seenPhotoId);
    if (purchase) writeToolPurchase(context, toolId, purchase);
    if (rental) editRentalTerms(context, tool, rental);
  },
});
