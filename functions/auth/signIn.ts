import type { z } from 'zod';

import type { InviteKey } from '@/domain/auth/inviteLinks';
import type { SignInResponse, verifyCodeSchema } from '@/domain/auth/signIn';
import { OperationError } from '@/domain/operations/errors';
import type { Session } from '@/domain/operations/protocol';
import { withdrawAddress } from '@/domain/people/joinRequests';
import { signInUser } from '@/domain/people/signIns';
import type { User, UserContact } from '@/domain/people/types';
import { assertSameSession, getTokenClaims, type Caller } from '@/functions/callables/access';
import { readRecord } from '@/functions/commit/readRecord';
import { readOpenInvite } from '@/functions/invites/getInvite';
import type { ServerContext } from '@/functions/serverContext';

import { findSignInAddress } from './lookups';
import { consumeSignInCode } from './signInCodes';

export async function createSignInResponse({ services }: ServerContext, user: User): Promise<SignInResponse> {
  const token = await services.auth.createCustomToken(user.id, getTokenClaims(user));
  return { token, session: { companyId: user.companyId, userId: user.id } };
}

/** Frees a verified `address` for `companyId`. Throws when its holder is a member of another company. */
export async function withdrawFromOtherCompany(
  context: ServerContext,
  address: string,
  companyId: string,
): Promise<void> {
  const entry = await findSignInAddress(context, address);
  if (entry && entry.companyId !== companyId)
    await context.committer.commitTransaction(entry.companyId, (transaction) =>
      withdrawAddress(transaction, address),
    );
}

/** The company of an open invite to `address` wins over one that merely holds the address. */
async function findSignInCompanyId(
  context: ServerContext,
  address: string,
  inviteKey: InviteKey | null | undefined,
): Promise<string | undefined> {
  const result = inviteKey && (await readOpenInvite(context, inviteKey));
  if (!result || typeof result === 'string' || result.invite.address !== address)
    return (await findSignInAddress(context, address))?.companyId;
  await withdrawFromOtherCompany(context, address, result.company.id);
  return result.company.id;
}

/** Only the first sign-in with an address commits anything. */
export async function verifySignInCode(
  context: ServerContext,
  { address, code, inviteKey }: z.output<typeof verifyCodeSchema>,
  clientKey: string,
): Promise<SignInResponse> {
  await consumeSignInCode(context, address, code, clientKey);
  const companyId = await findSignInCompanyId(context, address, inviteKey);
  if (!companyId) throw new OperationError('unknown_account');
  const user = await context.committer.commitTransaction(companyId, (transaction) =>
    signInUser(transaction, address),
  );
  return createSignInResponse(context, user);
}

/** Exchanges the token of a join request for one of the existing user as whom the office approved it. */
export async function resumeApprovedSession(
  context: ServerContext,
  caller: Caller,
  session: Session,
): Promise<SignInResponse> {
  assertSameSession(caller, session);
  const { companyId, userId } = caller;
  const { database } = context;
  const [tombstone] = await database.readRecords(companyId, [{ collection: 'userContacts', id: userId }]);
  const { matchedUserId, matchedSessionVersion } = (tombstone ?? {}) as Partial<UserContact>;
  const user = matchedUserId && (await readRecord(database, companyId, 'users', matchedUserId));
  if (!user || user.sessionVersion !== matchedSessionVersion) throw new OperationError('unknown_account');
  return createSignInResponse(context, user);
}
