import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import type { ServerContext } from '@/functions/serverContext';

import { retryQueuedEmails } from './retryQueuedEmails';
import { sendQueuedEmails } from './sendQueuedEmails';

const TIMEOUT_SECONDS = 540;

export function createDeliveryFunctions(context: ServerContext) {
  return {
    sendQueuedEmails: onDocumentCreated(
      {
        document: 'companies/{companyId}/queuedEmails/{entryId}',
        retry: true,
        timeoutSeconds: TIMEOUT_SECONDS,
      },
      ({ params }) => sendQueuedEmails(context, params.companyId, params.entryId),
    ),
    retryQueuedEmails: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: TIMEOUT_SECONDS }, () =>
      retryQueuedEmails(context),
    ),
  };
}
