import type { z } from 'zod';

import type { CodeResponse, confirmOwnAddressSchema, ownAddressSchema } from '@/domain/auth/signIn';
import { OperationError } from '@/domain/operations/errors';
import type { Session } from '@/domain/operations/protocol';
import { toAddressFields, type Addresses } from '@/domain/people/addresses';
import { listConfirmedAddresses } from '@/domain/people/contacts';
import { setOwnAddress } from '@/domain/people/signIns';
import type { User } from '@/domain/people/types';
import { assertSameSession, requireActiveUser, type Caller } from '@/functions/callables/access';
import { readRecord } from '@/functions/commit/readRecord';
import type { ServerContext } from '@/functions/serverContext';

import { sendCode } from './requestSignInCode';
import { withdrawFromOtherCompany } from './signIn';
import { consumeSignInCode } from './signInCodes';

/** Refuses demo visitors, who share their users. */
async function requireAccountUser(
  { database }: ServerContext,
  caller: Caller,
  session: Session,
): Promise<User> {
  assertSameSession(caller, session);
  const [company, user] = await Promise.all([
    readRecord(database, caller.companyId, 'companies', caller.companyId),
    readRecord(database, caller.companyId, 'users', caller.userId),
  ]);
  if (company?.isDemo) throw new OperationError('demo_restricted');
  return requireActiveUser(caller, user);
}

export async function getOwnAddresses(
  context: ServerContext,
  caller: Caller,
  session: Session,
): Promise<Addresses> {
  const user = await requireAccountUser(context, caller, session);
  const contact = await readRecord(context.database, user.companyId, 'userContacts', user.id);
  const confirmedFields = (contact ? listConfirmedAddresses(contact) : []).map((address) =>
    toAddressFields(address),
  );
  return Object.assign({ email: null, phone: null }, ...confirmedFields);
}

export async function requestOwnAddressCode(
  context: ServerContext,
  caller: Caller,
  { address, ...session }: z.output<typeof ownAddressSchema>,
  clientKey: string,
): Promise<CodeResponse> {
  const { companyId, locale } = await requireAccountUser(context, caller, session);
  const smsBudget = { companyId, purpose: 'ownAddress' } as const;
  return {
    companyName: null,
    sendDelayMinutes: await sendCode(context, { address, locale, smsBudget }, clientKey),
  };
}

export async function confirmOwnAddress(
  context: ServerContext,
  caller: Caller,
  { address, code, ...session }: z.output<typeof confirmOwnAddressSchema>,
  clientKey: string,
): Promise<Addresses> {
  await requireAccountUser(context, caller, session);
  await consumeSignInCode(context, address, code, clientKey);
  await withdrawFromOtherCompany(context, address, caller.companyId);
  await context.committer.commitTransaction(caller.companyId, (transaction) =>
    setOwnAddress(
      transaction,
      requireActiveUser(caller, transaction.getRecord('users', caller.userId)),
      address,
    ),
  );
  return getOwnAddresses(context, caller, session);
}
