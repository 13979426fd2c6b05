import { z } from 'zod';

import { assertTagAssignable } from '@/domain/ble/operations';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { idSchema } from '@/domain/schemas';

/** A UID has 4 to 10 bytes, which both systems report as uppercase hex. */
const toolTagSchema = z.object({ toolId: idSchema, nfcUid: z.string().regex(/^(?:[0-9A-F]{2}){4,10}$/) });

/** Records the NFC tag that holds a tool's link, in place of any earlier one. */
const bindNfcTag = defineOperation({
  schema: toolTagSchema,
  roles: ['warehouse'],
  listReads: ({ toolId }) => toRecordKeys('tools', [toolId]),
  applyPayload(context, { toolId, nfcUid }) {
    assertTagAssignable(context, toolId, 'nfcUid', nfcUid);
    context.updateRecord('tools', toolId, { nfcUid });
  },
});

/** Frees a tag for another tool. It names the tag, so that it leaves a newer one alone when it syncs late. */
const unbindNfcTag = defineOperation({
  schema: toolTagSchema,
  roles: ['warehouse'],
  listReads: ({ toolId }) => toRecordKeys('tools', [toolId]),
  applyPayload(context, { toolId, nfcUid }) {
    if (context.requireRecord('tools', toolId).nfcUid === nfcUid)
      context.updateRecord('tools', toolId, { nfcUid: null });
  },
});

export const nfcOperations = { bindNfcTag, unbindNfcTag };
