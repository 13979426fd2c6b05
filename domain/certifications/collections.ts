import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { SINGLE_PHOTO_FIELDS } from '@/domain/photos/photoFields';
import { defineCollection } from '@/domain/records/defineCollection';
import { OWNER } from '@/domain/records/visibility';
import {
  idSchema,
  nullableIdSchema,
  nullableTextSchema,
  textSchema,
  timestampSchema,
} from '@/domain/schemas';

import { CARD_REJECT_REASON_CODES, CARD_REVOKE_REASON_CODES } from './types';

export const certifications = defineCollection({
  schema: z.object({
    userId: idSchema,
    type: textSchema,
    /** Empty for a card without a number. */
    number: textSchema,
    issuedOn: calendarDateSchema.nullable(),
    /** The last day on which the card is valid; null if it never expires. */
    expiresOn: calendarDateSchema.nullable(),
    state: z.enum(['pending', 'verified', 'rejected']),
    /** Marks a rejected card that had been verified. Release 1.0.0 shows it as rejected. */
    isRevoked: z.boolean().default(false),
    rejectReasonCode: z.enum([...CARD_REJECT_REASON_CODES, ...CARD_REVOKE_REASON_CODES]).nullable(),
    /** The free text that accompanies `rejectReasonCode`. */
    rejectReason: nullableTextSchema,
    submittedAt: timestampSchema,
    reviewedByUserId: nullableIdSchema,
    /** The manager who added or imported it. Null for a card that its owner submitted. */
    addedByUserId: nullableIdSchema.default(null),
    /** As `cellHashes` of `importOrigins`, which the warehouse can read. */
    importedCellHashes: textSchema.default(''),
    ...SINGLE_PHOTO_FIELDS,
  }),
  visibility: { ...OWNER, roles: ['foreman', 'manager'] },
  isLinkTarget: true,
  getName: (certification) => certification.type,
});
