import { z } from 'zod';

import { DEV_COMPANY_ID, DEV_LINK_HOST } from '@/dev/config';
import { formatLabelUrl, type LabelType } from '@/domain/codes/labelCodes';
import { OperationError } from '@/domain/operations/errors';
import { getRecordName } from '@/domain/records/recordNames';
import { idSchema } from '@/domain/schemas';
import { createSignInResponse } from '@/functions/auth/signIn';
import { defineCallable } from '@/functions/callables';
import { readRecord } from '@/functions/commit/readRecord';
import { buildSampleCompany } from '@/functions/demo/sample';
import type { ServerContext } from '@/functions/serverContext';

export interface SampleLabel {
  name: string;
  code: string;
  url: string;
}

function createSampleLabel(type: LabelType, code: string, name = ''): SampleLabel {
  return { name, code, url: formatLabelUrl(DEV_LINK_HOST, type, code) };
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
      return [
        ...company
          .queryRecords('tools', 'status', 'available')
          .slice(0, 4)
          .map((tool) => createSampleLabel('tool', tool.qrCode, tool.assetNo)),
        ...company
          .listRecords('users')
          .slice(0, 2)
          .map((user) => createSampleLabel('user', user.badgeCode, user.displayName)),
        ...company
          .listRecords('kits')
          .slice(0, 1)
          .map((kit) => createSampleLabel('kit', kit.qrCode, kit.name)),
        ...company
          .listRecords('bins')
          .slice(0, 1)
          .map((bin) => createSampleLabel('bin', bin.qrCode, getRecordName(company, 'bins', bin))),
      ];
    }),
  };
}
