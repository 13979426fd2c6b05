import { onSchedule } from 'firebase-functions/scheduler';

import { runForEachCompany } from '@/functions/runForEachCompany';
import type { ServerContext } from '@/functions/serverContext';

import { sendCompanyDigests } from './sendCompanyDigests';

export function createDigestFunctions(context: ServerContext) {
  return {
    sendMorningDigests: onSchedule({ schedule: '0 * * * *', timeoutSeconds: 1800 }, async () => {
      const companies = await context.services.firestore.collection('companies').listDocuments();
      await runForEachCompany(companies, (companyId) => sendCompanyDigests(context, companyId));
    }),
  };
}
