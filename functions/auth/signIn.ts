import type { z } from 'zod';

import type { SignInResponse, verifyCodeSchema } from '@/domain/auth/signIn';
import { OperationError } from '@/domain/operations/errors';
import { getAddressId } from '@/domain/people/addresses';
import { acceptInvite } from '@/domain/people/invites';
import type { Locale, User } from '@/domain/people/types';
import { getTokenClaims } from '@/functions/callables/access';
import type { ServerContext } from '@/functions/serverContext';

import { findSignInAddress } from './lookups';
import { consumeSignInCode } from './signInCodes';

export async function createSignInResponse({ services }: ServerContext, user: User): Promise<SignInResponse> {
  const token = await services.auth.createCustomToken(user.id, getTokenClaims(user));
  return { token, session: { companyId: user.companyId, userId: user.id } };
}

/** Signs in the user of a verified `address`. Only a first sign-in, which accepts the invite, commits anything. */
export async function signInMember(
  context: ServerContext,
  companyId: string,
  address: string,
  locale: Locale,
): Promise<SignInResponse> {
  const user = await context.committer.commitTransaction(companyId, (transaction) => {
    const entry = transaction.getRecord('signInAddresses', getAddressId(address));
    if (
      entry?.companyId !== companyId ||
      transaction.requireRecord('users', entry.userId).status === 'disabled'
    )
      throw new OperationError('unknown_account');
    return acceptInvite(transaction, entry.userId, locale);
  });
  return createSignInResponse(context, user);
}

export async function verifySignInCode(
  context: ServerContext,
  { address, code, locale }: z.output<typeof verifyCodeSchema>,
): Promise<SignInResponse> {
  await consumeSignInCode(context, address, code);
  const entry = await findSignInAddress(context, address);
  if (!entry) throw new OperationError('unknown_account');
  return signInMember(context, entry.companyId, address, locale);
}
