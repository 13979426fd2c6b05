import { z } from 'zod';

import { toRecordKeys } from '@/domain/operations/defineOperation';
import { idSchema } from '@/domain/schemas';

export const certificationIdSchema = z.object({ certificationId: idSchema });

/** The definition that a manager's operations on one stored card start from. */
export const CARD_OPERATION_DEFAULTS = {
  schema: certificationIdSchema,
  roles: ['manager'] as const,
  listReads: ({ certificationId }: { certificationId: string }) =>
    toRecordKeys('certifications', [certificationId]),
};
