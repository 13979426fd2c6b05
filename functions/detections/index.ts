import { onSchedule } from 'firebase-functions/scheduler';

import { runForEachCompany } from '@/functions/runForEachCompany';
import type { ServerContext } from '@/functions/serverContext';

import { purgeCoordinates } from './purgeCoordinates';

export function createDetectionFunctions(context: ServerContext) {
  return {
    purgeCoordinates: onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 840 }, async () => {
      const { docs } = await context.services.firestore.collection('coordinatePurges').get();
      await runForEachCompany(docs, (companyId) => purgeCoordinates(context, companyId));
    }),
  };
}
