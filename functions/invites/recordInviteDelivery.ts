import type { InviteKey } from '@/domain/auth/inviteLinks';
import type { DeliveryFailureCode } from '@/domain/people/invites';
import { readRecord } from '@/functions/commit/readRecord';
import type { ServerContext } from '@/functions/serverContext';

/** Stores the result of an attempt to send an invite, which is null for success. It commits only a change. */
export async function recordInviteDelivery(
  { database, committer }: ServerContext,
  { companyId, inviteId }: InviteKey,
  deliveryFailureCode: DeliveryFailureCode | null,
): Promise<void> {
  const invite = await readRecord(database, companyId, 'invites', inviteId);
  if (!invite || invite.deliveryFailureCode === deliveryFailureCode) return;
  await committer.commitTransaction(companyId, (transaction) =>
    transaction.updateRecord('invites', inviteId, { deliveryFailureCode }),
  );
}
