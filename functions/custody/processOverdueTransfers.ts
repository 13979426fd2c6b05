import { chunk } from 'es-toolkit';

import { expireDeferredDecisions } from '@/domain/custody/deferredDecisions';
import { groupLinesByTransfer } from '@/domain/custody/inbox';
import { isReminderDue, sendLineReminders } from '@/domain/custody/reminders';
import { toRecord } from '@/domain/registry/documents';
import { getCollectionPath } from '@/domain/registry/paths';
import type { ServerContext } from '@/functions/serverContext';

/** With 200 lines in each transfer, a commit stays under 2 MiB. */
const TRANSFERS_PER_COMMIT = 5;
const DECISIONS_PER_COMMIT = 50;

/**
 * Sends one company's due reminders and ends its overdue deferred decisions. The queries only select
 * candidates; each commit reads them again, so concurrent runs and decisions are safe.
 */
export async function processOverdueTransfers(
  { services, committer }: ServerContext,
  companyId: string,
): Promise<void> {
  const [lineSnapshot, decisionSnapshot] = await Promise.all([
    services.firestore
      .collection(getCollectionPath(companyId, 'transferLines'))
      .where('state', '==', 'pending')
      .where('remindedAt', '==', null)
      .get(),
    services.firestore
      .collection(getCollectionPath(companyId, 'deferredDecisions'))
      .where('state', '==', 'waiting')
      .get(),
  ]);
  const dueLines = lineSnapshot.docs
    .map((document) => toRecord('transferLines', document.data()))
    .filter((line) => isReminderDue(line, services.getTime()));

  for (const transfers of chunk(groupLinesByTransfer(dueLines), TRANSFERS_PER_COMMIT)) {
    const lineIds = transfers.flatMap(({ lines }) => lines.map((line) => line.id));
    await committer.commitTransaction(companyId, (transaction) => sendLineReminders(transaction, lineIds));
  }
  for (const documents of chunk(decisionSnapshot.docs, DECISIONS_PER_COMMIT)) {
    const decisionIds = documents.map((document) => document.id);
    await committer.commitTransaction(companyId, (transaction) =>
      expireDeferredDecisions(transaction, decisionIds),
    );
  }
}
