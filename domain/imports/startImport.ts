import { z } from 'zod';

import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { CATALOG_ROLES } from '@/domain/roles';
import { MAX_NAME_LENGTH, typedTextSchema } from '@/domain/schemas';

import { IMPORT_RECORD_TYPES } from './types';

/** Lists an import, whose other operations name it. Starting it again after a stop changes nothing. */
export const startImport = defineOperation({
  schema: z.object({
    importId: z.guid(),
    recordType: z.enum(IMPORT_RECORD_TYPES),
    fileName: typedTextSchema.max(MAX_NAME_LENGTH),
    rowCount: z.int().min(0),
  }),
  roles: CATALOG_ROLES,
  listReads: ({ importId }) => toRecordKeys('imports', [importId]),
  applyPayload(context, { importId, ...fields }) {
    if (context.getRecord('imports', importId)) return;
    context.setRecord('imports', {
      ...fields,
      id: importId,
      userId: context.user.id,
      at: context.occurredAt,
      undoneByUserId: null,
      undoneAt: null,
    });
  },
});
