import { z } from 'zod';

import { sessionSchema } from '@/domain/operations/protocol';
import { idSchema, nameSchema } from '@/domain/schemas';

// These are callables and not operations, because nothing irreversible may wait in an outbox.

export const erasePersonSchema = sessionSchema.extend({ personId: idSchema, erasesName: z.boolean() });

export const companyDeletionFormSchema = z.object({ companyName: nameSchema });

export const deleteCompanySchema = sessionSchema.extend(companyDeletionFormSchema.shape);
