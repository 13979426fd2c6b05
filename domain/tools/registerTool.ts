import { labelCodeSchema } from '@/domain/codes/labelCodes';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { createPendingPhotos } from '@/domain/photos/photos';
import { CATALOG_ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

import { ensureCategory } from './categories';
import { assertAliasUnused, assertLabelCodeUnused, scannedCodeSchema } from './toolCodes';
import { assertIdentifiersUnused, toolDetailsSchema } from './toolDetails';
import { purchaseEditSchema, writeToolPurchase } from './toolPurchases';
import { createToolFields, getCustodyStamp, recordToolEvent } from './toolRecords';

export const registerTool = defineOperation({
  schema: toolDetailsSchema.extend({
    qrCode: labelCodeSchema,
    /** The text of a label that is already on the tool. */
    aliasCode: scannedCodeSchema.nullish(),
    placeId: idSchema.nullish(),
    photoId: idSchema.nullish(),
    purchase: purchaseEditSchema.optional(),
  }),
  roles: CATALOG_ROLES,
  listReads: ({ placeId }) => toRecordKeys('places', [placeId]),
  applyPayload(context, { placeId, photoId, aliasCode, purchase, ...details }) {
    assertIdentifiersUnused(context, details, null);
    assertLabelCodeUnused(context, details.qrCode);
    if (aliasCode) assertAliasUnused(context, aliasCode, null);
    const expectedPlaceId = placeId ? context.requireRecord('places', placeId).id : null;
    const tool = context.createRecord(
      'tools',
      createToolFields({
        ...details,
        ...getCustodyStamp(context),
        companyId: context.companyId,
        aliasCodes: aliasCode ? [aliasCode] : [],
        expectedPlaceId,
        pendingPhotos: createPendingPhotos(context, [photoId]),
      }),
    );
    ensureCategory(context, tool.category);
    if (purchase) writeToolPurchase(context, tool.id, purchase);
    recordToolEvent(context, tool.id, 'register', { placeId: expectedPlaceId });
  },
});
