import type { z } from 'zod';

import {
  CODE_LIFETIME_MINUTES,
  type requestCodeSchema,
  type SignInResponse,
  type verifyCodeSchema,
} from '@/domain/auth/signIn';
import { OperationError } from '@/domain/operations/errors';
import { getAddressId } from '@/domain/people/addresses';
import type { User } from '@/domain/people/types';
import { readRecord } from '@/functions/commit/readRecord';
import type { ServerContext } from '@/functions/serverContext';
import { getTranslator } from '@/locales/translator';

import { getTokenClaims } from './access';
import { consumeSignInCode, issueSignInCode } from './signInCodes';

async function findUserByAddress({ database }: ServerContext, address: string): Promise<User | undefined> {
  const entry = await readRecord(database, '', 'signInAddresses', getAddressId(address));
  return entry && readRecord(database, entry.companyId, 'users', entry.userId);
}

export async function createSignInResponse({ services }: ServerContext, user: User): Promise<SignInResponse> {
  const token = await services.auth.createCustomToken(user.id, getTokenClaims(user));
  return { token, session: { companyId: user.companyId, userId: user.id } };
}

/** Sends a code to any address, so that neither the answer nor its timing reveals who has an account. */
export async function requestSignInCode(
  context: ServerContext,
  { address, locale }: z.output<typeof requestCodeSchema>,
): Promise<null> {
  const code = await issueSignInCode(context, address);
  const t = getTranslator(locale);
  await context.services.emailSender.sendEmail({
    to: address,
    subject: t('auth.codeEmail.subject', { code }),
    text: t('auth.codeEmail.body', { code, minutes: CODE_LIFETIME_MINUTES }),
  });
  return null;
}

export async function verifySignInCode(
  context: ServerContext,
  { address, code }: z.output<typeof verifyCodeSchema>,
): Promise<SignInResponse> {
  await consumeSignInCode(context, address, code);
  const user = await findUserByAddress(context, address);
  if (!user || user.status === 'disabled') throw new OperationError('unknown_account');
  return createSignInResponse(context, user);
}
