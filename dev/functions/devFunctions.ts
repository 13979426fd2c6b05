import { z } from 'zod';

import { DEV_COMPANY_ID, DEV_LINK_HOST } from '@/dev/config';
import { formatLabelUrl } from '@/domain/codes/labelCodes';
import { listSampleLabels } from '@/domain/demo/sampleLabels';
import { OperationError } from '@/domain/operations/errors';
import { idSchema } from '@/domain/schemas';
import { createSignInResponse } from '@/functions/auth/signIn';
import { defineCallable } from '@/functions/callables/defineCallable';
import { readRecord } from '@/functions/commit/readRecord';
import { buildSampleCompany } from '@/functions/demo/sample';
import type { ServerContext } from '@/functions/serverContext';

export interface SampleLabel {
  name: string;
  code: string;
  url: string;
}

export function createDevFunctions(context: ServerContext) {
  return {
    signInAsTestUser: defineCallable(
      z.object({ companyId: idSchema, userId: idSchema }),
      async ({ companyId, userId }) => {
        const user = await readRecord(context.database, companyId, 'users', userId);
        if (!user) throw new OperationError('not_found');
        return createSignInResponse(context, user);
      },
    ),
    listSampleLabels: defineCallable(z.null(), async () => {
      const company = buildSampleCompany(DEV_COMPANY_ID, Date.now(), false);
      return listSampleLabels(company, company.requireRecord('users', 'warehouse')).map(
        ({ type, code, name }): SampleLabel => ({
          name,
          code,
          url: formatLabelUrl(DEV_LINK_HOST, type, code),
        }),
      );
    }),
  };
}
