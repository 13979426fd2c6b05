import { randomBytes, randomUUID } from 'node:crypto';

import type { z } from 'zod';

import type { createCompanySchema, joinCompanySchema, SignInResponse } from '@/domain/auth/signIn';
import { encodeLabelCode, LABEL_CODE_LENGTH } from '@/domain/codes/labelCodes';
import { initializeCompany } from '@/domain/company/initializeCompany';
import { JOIN_CODE_LENGTH } from '@/domain/company/joinCodes';
import { OperationError } from '@/domain/operations/errors';
import { joinByCompanyCode } from '@/domain/people/signIns';
import { COMPANY_FORMAT_VERSION } from '@/domain/registry/formatVersions';
import { CLIENT_LIMITS, consumeRateLimit } from '@/functions/limits/rateLimits';
import type { ServerContext } from '@/functions/serverContext';
import { getTranslator } from '@/locales/translator';

import { requireJoinCodeCompany } from './lookups';
import { createSignInResponse, withdrawFromOtherCompany } from './signIn';
import { consumeSignInCode } from './signInCodes';

function createRandomCode(length: number): string {
  return encodeLabelCode(randomBytes(length));
}

/** Signs in as a new pending user of the company of `joinCode`, or as the user that `address` already has there. */
export async function joinCompany(
  context: ServerContext,
  { joinCode, code, ...person }: z.output<typeof joinCompanySchema>,
  clientKey: string,
): Promise<SignInResponse> {
  const company = await requireJoinCodeCompany(context, joinCode, clientKey);
  await consumeSignInCode(context, person.address, code, clientKey);
  await withdrawFromOtherCompany(context, person.address, company.id);
  const applicant = { ...person, badgeCode: createRandomCode(LABEL_CODE_LENGTH) };
  const user = await context.committer.commitTransaction(company.id, (transaction) =>
    joinByCompanyCode(transaction, joinCode, applicant),
  );
  return createSignInResponse(context, user);
}

export async function createCompany(
  context: ServerContext,
  { companyName, code, ...person }: z.output<typeof createCompanySchema>,
  clientKey: string,
): Promise<SignInResponse> {
  await consumeSignInCode(context, person.address, code, clientKey);
  const { companyCreatorEmails } = context.services.getSettings();
  if (!companyCreatorEmails.some((email) => email === '*' || email === person.address))
    throw new OperationError('company_creation_denied');
  await consumeRateLimit(context, CLIENT_LIMITS.companyCreations, clientKey);
  const companyId = randomUUID();
  await withdrawFromOtherCompany(context, person.address, companyId);
  const owner = { ...person, badgeCode: createRandomCode(LABEL_CODE_LENGTH) };
  const company = {
    name: companyName,
    warehouseName: getTranslator(person.locale)('company.firstWarehouseName'),
    joinCode: createRandomCode(JOIN_CODE_LENGTH),
  };
  const user = await context.committer.commitTransaction(companyId, (transaction) =>
    initializeCompany(transaction, { ...company, formatVersion: COMPANY_FORMAT_VERSION }, owner),
  );
  return createSignInResponse(context, user);
}
