import { z } from 'zod';

import { assertTagAssignable } from '@/domain/ble/operations';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit } from '@/domain/operations/applyEdit';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { idSchema } from '@/domain/schemas';

/** A UID has 4 to 10 bytes, which both systems report as uppercase hex. */
const toolTagSchema = z.object({ toolId: idSchema, nfcUid: z.string().regex(/^(?:[0-9A-F]{2}){4,10}$/) });

/** Records the NFC tag that holds a tool's link, in place of the one that the user saw. */
const bindNfcTag = defineOperation({
  schema: toolTagSchema.extend(EDIT_FIELDS),
  roles: ['warehouse'],
  listReads: ({ toolId }) => toRecordKeys('tools', [toolId]),
  applyPayload(context, { toolId, ...edit }) {
    assertTagAssignable(context, toolId, 'nfcUid', edit.nfcUid);
    applyEdit(context, 'tools', toolId, edit);
  },
});

/** Frees a tag for another tool. It names the tag, so that it leaves a newer one alone when it syncs late. */
const unbindNfcTag = defineOperation({
  schema: toolTagSchema,
  roles: ['warehouse'],
  listReads: ({ toolId }) => toRecordKeys('tools', [toolId]),
  applyPayload(context, { toolId, nfcUid }) {
    if (context.requireRecord('tools', toolId).nfcUid === nfcUid)
      applyEdit(context, 'tools', toolId, { nfcUid: null });
  },
});

export const nfcOperations = { bindNfcTag, unbindNfcTag };
