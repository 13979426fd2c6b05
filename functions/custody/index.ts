import { onSchedule } from 'firebase-functions/scheduler';

import { runForEachCompany } from '@/functions/runForEachCompany';
import type { ServerContext } from '@/functions/serverContext';

import { processOverdueTransfers } from './processOverdueTransfers';

export function createCustodyFunctions(context: ServerContext) {
  return {
    checkOverdueTransfers: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 1800 }, async () => {
      const companies = await context.services.firestore.collection('companies').listDocuments();
      await runForEachCompany(companies, (companyId) => processOverdueTransfers(context, companyId));
    }),
  };
}
