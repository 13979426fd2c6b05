import { onSchedule } from 'firebase-functions/scheduler';

import type { ServerContext } from '@/functions/serverContext';

import { processOverdueTransfers } from './processOverdueTransfers';

export function createCustodyFunctions(context: ServerContext) {
  return {
    checkOverdueTransfers: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 1800 }, async () => {
      const errors: unknown[] = [];
      for (const { id } of await context.services.firestore.collection('companies').listDocuments()) {
        // A failure in one company must not delay the others. The next run repeats its work.
        await processOverdueTransfers(context, id).catch((error: unknown) => errors.push(error));
      }
      if (errors.length > 0) throw new AggregateError(errors, `The job failed in ${errors.length} companies`);
    }),
  };
}
