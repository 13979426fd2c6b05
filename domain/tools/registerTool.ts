import { z } from 'zod';

import { labelCodeSchema } from '@/domain/codes/labelCodes';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { getCustodyStamp } from '@/domain/custody/custodyState';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { CATALOG_ROLES } from '@/domain/people/roles';
import { createPendingPhotos } from '@/domain/photos/photos';
import { createOptionalTextSchema, idSchema, MAX_NAME_LENGTH, nameSchema } from '@/domain/schemas';

import { createToolFields, recordToolEvent } from './toolRecords';

export const MAX_IDENTIFIER_LENGTH = 64;

/** The fields that a person types, shared by the forms, the import and the server. */
export const toolDetailsSchema = z.object({
  name: nameSchema,
  assetNo: z.string().trim().min(1).max(MAX_IDENTIFIER_LENGTH),
  category: createOptionalTextSchema(MAX_NAME_LENGTH).transform((category) => category ?? ''),
  serialNumber: createOptionalTextSchema(MAX_IDENTIFIER_LENGTH),
  barcode: createOptionalTextSchema(MAX_IDENTIFIER_LENGTH),
});

export const registerTool = defineOperation({
  schema: toolDetailsSchema.extend({
    qrCode: labelCodeSchema,
    placeId: idSchema.nullish(),
    photoId: idSchema.nullish(),
  }),
  roles: CATALOG_ROLES,
  listReads: ({ placeId }) => toRecordKeys('places', [placeId]),
  applyPayload(context, { placeId, photoId, ...details }) {
    const [assetNoOwner] = context.queryRecords('tools', 'assetNoKey', normalizeCode(details.assetNo));
    const [codeOwner] = context.queryRecords('tools', 'qrCode', details.qrCode);
    if (assetNoOwner) {
      throw new OperationError('asset_number_taken', {
        assetNo: details.assetNo,
        toolName: assetNoOwner.name,
      });
    }
    if (codeOwner) throw new OperationError('code_taken', { name: codeOwner.name });
    const expectedPlaceId = placeId ? context.requireRecord('places', placeId).id : null;
    const tool = context.createRecord(
      'tools',
      createToolFields({
        ...details,
        ...getCustodyStamp(context),
        companyId: context.companyId,
        expectedPlaceId,
        pendingPhotos: createPendingPhotos(context, [photoId]),
      }),
    );
    recordToolEvent(context, tool.id, 'register', { placeId: expectedPlaceId });
  },
});
