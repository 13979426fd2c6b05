import { sortBy } from 'es-toolkit';
import { onSchedule } from 'firebase-functions/scheduler';

import { deleteCompanySchema, erasePersonSchema } from '@/domain/erasure/requests';
import { sessionSchema } from '@/domain/operations/protocol';
import { MINUTE_MS } from '@/domain/time';
import { defineMemberCallable } from '@/functions/callables/defineCallable';
import { runForEachCompany } from '@/functions/runForEachCompany';
import type { ServerContext } from '@/functions/serverContext';

import { deleteUnlistedPhotos } from './deleteUnlistedPhotos';
import {
  requestAccountDeletion,
  requestCompanyDeletion,
  requestCompanyRestoration,
  requestPersonErasure,
} from './erasureRequests';
import { purgeCompany } from './purgeCompany';
import { runErasure } from './runErasure';

/** Unfinished erasures share it equally, so that a long one delays no other. */
const ERASURE_RUN_MS = 13 * MINUTE_MS;

export function createErasureFunctions(context: ServerContext) {
  const { firestore, getTime } = context.services;
  return {
    deleteAccount: defineMemberCallable(sessionSchema, requestAccountDeletion.bind(null, context)),
    erasePerson: defineMemberCallable(erasePersonSchema, requestPersonErasure.bind(null, context)),
    deleteCompany: defineMemberCallable(deleteCompanySchema, requestCompanyDeletion.bind(null, context)),
    restoreCompany: defineMemberCallable(sessionSchema, requestCompanyRestoration.bind(null, context)),
    continueErasures: onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 840 }, async () => {
      const { docs } = await firestore.collection('erasures').select().get();
      await runForEachCompany(docs, (id) =>
        runErasure(context, id, getTime() + ERASURE_RUN_MS / docs.length),
      );
    }),
    purgeDeletedData: onSchedule({ schedule: '30 8 * * *', timeoutSeconds: 1800 }, async () => {
      const { docs } = await firestore.collection('companies').select('deletionDueAt').get();
      const companies = sortBy(docs, [(company) => company.get('deletionDueAt') ?? Infinity]);
      await runForEachCompany(companies, async (companyId) => {
        if (!(await purgeCompany(context, companyId))) await deleteUnlistedPhotos(context, companyId);
      });
    }),
  };
}
