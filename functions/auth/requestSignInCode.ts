import { delay, noop } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

import type { CodeResponse, requestCodeSchema } from '@/domain/auth/signIn';
import { OperationError } from '@/domain/operations/errors';
import { isEmailAddress } from '@/domain/people/addresses';
import type { Locale } from '@/domain/people/types';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { assertSmsSupported, sendSms, type SmsBudget } from '@/functions/delivery/sms';
import { UndeliverableError } from '@/functions/delivery/UndeliverableError';
import { CLIENT_LIMITS, consumeRateLimit } from '@/functions/limits/rateLimits';
import type { ServerContext } from '@/functions/serverContext';
import { getTranslator } from '@/locales/translator';

import { findAddressUser, requireJoinCodeCompany } from './lookups';
import { issueSignInCode } from './signInCodes';

/** Longer than a usual gateway request. */
const CONCEALED_RESPONSE_MS = 3 * SECOND_MS;

interface CodeRequest {
  address: string;
  locale: Locale;
  /** Pays for an SMS. Without one, no SMS is sent. */
  smsBudget: SmsBudget | undefined;
  /** Makes the answer and its time independent of whether the code was sent. */
  concealsDelivery?: boolean;
}

/** Logs `error` and returns the error for the person who asked for the code. */
function reportSendError(error: unknown): OperationError {
  logger.error('A sign-in code was not sent', error);
  if (error instanceof OperationError) return error;
  return new OperationError(error instanceof UndeliverableError ? 'code_undeliverable' : 'code_not_sent');
}

/** Sends a one-time code. Resolves to the minutes until the address's limit allows that, which is zero if it did. */
export async function sendCode(
  context: ServerContext,
  { address, locale, smsBudget, concealsDelivery }: CodeRequest,
  clientKey: string,
): Promise<number> {
  try {
    if (!isEmailAddress(address)) assertSmsSupported(context, address);
  } catch (error) {
    throw reportSendError(error);
  }
  const refundClientUse = await consumeRateLimit(context, CLIENT_LIMITS.codeSends, clientKey);
  const { code, lifetimeMs, sendDelayMs, refundSend } = await issueSignInCode(context, address, clientKey);

  function deliverCode(): Promise<void> {
    const t = getTranslator(locale);
    const params = { code, minutes: Math.floor(lifetimeMs / MINUTE_MS) };
    if (isEmailAddress(address))
      return context.services.emailSender.sendEmail({
        to: address,
        subject: t('auth.codeEmail.subject', params),
        text: t('auth.codeEmail.body', params),
      });
    return smsBudget
      ? sendSms(context, smsBudget, { to: address, text: t('auth.codeSms', params) })
      : refundSend();
  }

  async function handleDeliveryError(error: unknown): Promise<never> {
    const operationError = reportSendError(error);
    await Promise.all([refundSend(), error instanceof UndeliverableError || refundClientUse()]);
    throw operationError;
  }

  const delivery = sendDelayMs > 0 ? Promise.resolve() : deliverCode().catch(handleDeliveryError);
  if (concealsDelivery) {
    delivery.catch(noop);
    await delay(CONCEALED_RESPONSE_MS);
    return 0;
  }
  await delivery;
  return Math.ceil(sendDelayMs / MINUTE_MS);
}

/** Texts only a member or someone with a company code. The answer does not tell whether `address` has an account. */
export async function requestSignInCode(
  context: ServerContext,
  { address, locale, joinCode }: z.output<typeof requestCodeSchema>,
  clientKey: string,
): Promise<CodeResponse> {
  const company = joinCode ? await requireJoinCodeCompany(context, joinCode, clientKey) : null;
  const user = await findAddressUser(context, address);
  const request: CodeRequest = {
    address,
    locale: user?.locale ?? locale,
    smsBudget: company
      ? { companyId: company.id, purpose: 'join' }
      : user && { companyId: user.companyId, purpose: 'signIn' },
    concealsDelivery: !company && !isEmailAddress(address),
  };
  return {
    companyName: company?.name ?? null,
    sendDelayMinutes: await sendCode(context, request, clientKey),
  };
}
