import type { InviteKey, InviteSummary } from '@/domain/auth/inviteLinks';
import { OperationError } from '@/domain/operations/errors';
import { isInviteOpen } from '@/domain/people/invites';
import { readRecord } from '@/functions/commit/readRecord';
import type { ServerContext } from '@/functions/serverContext';

/** Returns an invite that can be accepted, with its user and company, or why it cannot be. */
export async function readOpenInvite(
  { database, services }: ServerContext,
  { companyId, inviteId }: InviteKey,
) {
  const invite = await readRecord(database, companyId, 'invites', inviteId);
  if (!invite) return 'invite_expired';
  const [contact, user, company] = await Promise.all([
    readRecord(database, companyId, 'userContacts', invite.userId),
    readRecord(database, companyId, 'users', invite.userId),
    readRecord(database, companyId, 'companies', companyId),
  ]);
  if (contact?.joinedAt) return 'invite_used';
  return user && company && isInviteOpen(invite, contact, services.getTime())
    ? { invite, user, company }
    : 'invite_expired';
}

export async function getInvite(context: ServerContext, key: InviteKey): Promise<InviteSummary> {
  const result = await readOpenInvite(context, key);
  if (typeof result === 'string') throw new OperationError(result);
  return { companyName: result.company.name, role: result.user.role, address: result.invite.address };
}
