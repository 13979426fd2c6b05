import { delay } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

import { CODE_LIFETIME_MINUTES, type CodeResponse, type requestCodeSchema } from '@/domain/auth/signIn';
import { OperationError } from '@/domain/operations/errors';
import { isEmailAddress } from '@/domain/people/addresses';
import type { SmsMessage } from '@/functions/delivery/CodeSender';
import { assertSmsSupported, sendSms } from '@/functions/delivery/sms';
import { CLIENT_LIMITS, consumeRateLimit } from '@/functions/limits/rateLimits';
import type { ServerContext } from '@/functions/serverContext';
import { getTranslator } from '@/locales/translator';

import { findSignInAddress, requireJoinCodeCompany } from './lookups';
import { issueSignInCode } from './signInCodes';

/** Longer than a usual gateway request, so that the response time does not tell whether one was made. */
const MIN_SMS_RESPONSE_MS = 1200;

/** Texts only a member or someone with a company code. Any other number costs nothing and gets the same answer. */
async function sendCodeSms(
  context: ServerContext,
  message: SmsMessage,
  joinCompanyId: string | undefined,
): Promise<void> {
  if (joinCompanyId) return sendSms(context, { companyId: joinCompanyId, purpose: 'join' }, message);
  const minimumDelay = delay(MIN_SMS_RESPONSE_MS);
  const entry = await findSignInAddress(context, message.to);
  if (entry) await sendSms(context, { companyId: entry.companyId, purpose: 'signIn' }, message);
  await minimumDelay;
}

/** Sends a one-time code. The answer is the same whether or not `address` has an account. */
export async function requestSignInCode(
  context: ServerContext,
  { address, locale, joinCode }: z.output<typeof requestCodeSchema>,
  clientKey: string,
): Promise<CodeResponse> {
  if (!isEmailAddress(address)) assertSmsSupported(context, address);
  const company = joinCode ? await requireJoinCodeCompany(context, joinCode, clientKey) : null;
  await consumeRateLimit(context, CLIENT_LIMITS.codeSends, clientKey);
  const params = { code: await issueSignInCode(context, address), minutes: CODE_LIFETIME_MINUTES };
  const t = getTranslator(locale);
  try {
    await (isEmailAddress(address)
      ? context.services.emailSender.sendEmail({
          to: address,
          subject: t('auth.codeEmail.subject', params),
          text: t('auth.codeEmail.body', params),
        })
      : sendCodeSms(context, { to: address, text: t('auth.codeSms', params) }, company?.id));
  } catch (error) {
    if (error instanceof OperationError) throw error;
    logger.error('A sign-in code was not sent', error);
    throw new OperationError('code_not_sent');
  }
  return { companyName: company?.name ?? null };
}
