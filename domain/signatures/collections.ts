import { z } from 'zod';

import { defineCollection } from '@/domain/records/defineCollection';
import { OWNER } from '@/domain/records/visibility';
import { idSchema, timestampSchema } from '@/domain/schemas';

export const signatures = defineCollection({
  schema: z.object({
    /** The signer. */
    userId: idSchema,
    /** On whose phone they signed. */
    witnessUserId: idSchema,
    /** The result of `encodeStrokes`. Empty for a demo visitor's signature. */
    points: z.array(z.number()),
    occurredAt: timestampSchema,
    at: timestampSchema,
  }),
  visibility: { ...OWNER, roles: ['foreman', 'warehouse', 'manager'] },
  getClosedAt: (signature) => signature.at,
  deferredRecords: 'all',
});
