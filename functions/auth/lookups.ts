import { getJoinCodeId } from '@/domain/company/joinCodes';
import type { Company } from '@/domain/company/types';
import { OperationError } from '@/domain/operations/errors';
import { getAddressId } from '@/domain/people/addresses';
import type { SignInAddress, User } from '@/domain/people/types';
import { readRecord } from '@/functions/commit/readRecord';
import { CLIENT_LIMITS, consumeRateLimit } from '@/functions/limits/rateLimits';
import type { ServerContext } from '@/functions/serverContext';

export function findSignInAddress(
  { database }: ServerContext,
  address: string,
): Promise<SignInAddress | undefined> {
  return readRecord(database, '', 'signInAddresses', getAddressId(address));
}

/** Makes the same reads for an unknown address, so that the response time does not tell it from a member's. */
export async function findAddressUser(context: ServerContext, address: string): Promise<User | undefined> {
  const { companyId = 'none', userId = 'none' } = (await findSignInAddress(context, address)) ?? {};
  return readRecord(context.database, companyId, 'users', userId);
}

/** Returns the company of `joinCode`. Only a wrong code counts against the client's limit. */
export async function requireJoinCodeCompany(
  context: ServerContext,
  joinCode: string,
  clientKey: string,
): Promise<Company> {
  const refundGuess = await consumeRateLimit(context, CLIENT_LIMITS.joinCodeGuesses, clientKey);
  const entry = await readRecord(context.database, '', 'joinCodes', getJoinCodeId(joinCode));
  const company =
    entry && (await readRecord(context.database, entry.companyId, 'companies', entry.companyId));
  if (!company || company.isDemo) throw new OperationError('join_code_wrong');
  await refundGuess();
  return company;
}
