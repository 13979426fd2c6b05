import { z } from 'zod';

import { labelCodeSchema } from '@/domain/codes/labelCodes';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { createPendingPhotos } from '@/domain/photos/photos';
import { requireStoragePlace } from '@/domain/places/repairShops';
import { CATALOG_ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

import { ensureCategory } from './categories';
import { editRentalTerms, rentalEditSchema } from './rentalTerms';
import { assertAliasUnused, assertLabelCodeUnused, scannedCodeSchema } from './toolCodes';
import { assertIdentifiersUnused, toolDetailsSchema } from './toolDetails';
import { purchaseEditSchema, writeToolPurchase } from './toolPurchases';
import { createToolFields, getCustodyStamp, recordToolEvent } from './toolRecords';

export const MAX_REGISTERED_UNIT_COUNT = 100;

const unitSchema = toolDetailsSchema.extend({
  qrCode: labelCodeSchema,
  /** The text of a label that is already on the tool. */
  aliasCode: scannedCodeSchema.nullish(),
  placeId: idSchema.nullish(),
  photoId: idSchema.nullish(),
  purchase: purchaseEditSchema.optional(),
  rental: rentalEditSchema.optional(),
});

function registerUnit(
  context: OperationContext,
  { placeId, photoId, aliasCode, purchase, rental, ...details }: z.output<typeof unitSchema>,
): void {
  assertIdentifiersUnused(context, details, null);
  assertLabelCodeUnused(context, details.qrCode);
  if (aliasCode) assertAliasUnused(context, aliasCode, null);
  const expectedPlaceId = placeId ? requireStoragePlace(context, placeId).id : null;
  const tool = context.createRecord(
    'tools',
    createToolFields({
      ...details,
      ...getCustodyStamp(context),
      companyId: context.companyId,
      aliasCodes: aliasCode ? [aliasCode] : [],
      expectedPlaceId,
      registeredAt: context.occurredAt,
      pendingPhotos: createPendingPhotos(context, [photoId]),
    }),
  );
  ensureCategory(context, tool.category);
  if (purchase) writeToolPurchase(context, tool.id, purchase);
  recordToolEvent(context, tool.id, 'register', { placeId: expectedPlaceId });
  if (rental) editRentalTerms(context, tool, rental);
}

export const registerTool = defineOperation({
  schema: unitSchema.extend({
    /** Further units of the model. The serial number, the scanned label and the photos are the first unit's. */
    otherUnits: z
      .array(unitSchema.pick({ assetNo: true, qrCode: true }))
      .max(MAX_REGISTERED_UNIT_COUNT - 1)
      .default([]),
  }),
  roles: CATALOG_ROLES,
  listReads: ({ placeId }) => toRecordKeys('places', [placeId]),
  applyPayload(context, { otherUnits, ...firstUnit }) {
    registerUnit(context, firstUnit);
    const purchase = firstUnit.purchase && { ...firstUnit.purchase, photoId: undefined };
    for (const unit of otherUnits)
      registerUnit(context, {
        ...firstUnit,
        ...unit,
        purchase,
        serialNumber: null,
        aliasCode: null,
        photoId: null,
      });
  },
});
