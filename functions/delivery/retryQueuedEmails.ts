import * as logger from 'firebase-functions/logger';

import { MINUTE_MS } from '@/domain/time';
import type { ServerContext } from '@/functions/serverContext';

import { sendQueuedEmails } from './sendQueuedEmails';

/** A younger entry is left to its trigger. */
const MIN_ENTRY_AGE_MS = 15 * MINUTE_MS;

/** Sends what remains in every company's queue. It covers an outage that outlasts the trigger's own retries. */
export async function retryQueuedEmails(context: ServerContext): Promise<void> {
  const { firestore, getTime } = context.services;
  const snapshot = await firestore.collectionGroup('queuedEmails').select('at').get();
  for (const document of snapshot.docs) {
    const companyId = document.ref.parent.parent?.id;
    if (!companyId || getTime() - document.get('at') < MIN_ENTRY_AGE_MS) continue;
    await sendQueuedEmails(context, companyId, document.id).catch((error: unknown) =>
      logger.error(`Queue entry ${document.ref.path} was not sent`, error),
    );
  }
}
