import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { OperationError } from '@/domain/operations/errors';
import { DAY_MS } from '@/domain/time';
import { consumeRateLimit, type RateLimit } from '@/functions/limits/rateLimits';
import type { ServerContext } from '@/functions/serverContext';

import type { SmsMessage } from './CodeSender';

/** Separate budgets, so that a leaked company code cannot use up the codes of the company's members. */
export const DAILY_SMS_LIMITS_PER_COMPANY = {
  signIn: 300,
  join: 100,
  invite: 200,
  ownAddress: 50,
  announcement: 100,
  notification: 200,
};

/** Notifications use at most this share of the deployment's limit, which leaves the rest for signing in. */
const NOTIFICATION_SMS_SHARE = 0.5;

export interface SmsBudget {
  companyId: string;
  purpose: keyof typeof DAILY_SMS_LIMITS_PER_COMPANY;
}

function createDailyLimit(name: string, maxCount: number): RateLimit {
  return { name: `sms.${name}`, maxCount, windowMs: DAY_MS, errorCode: 'sms_limit_reached' };
}

export function assertSmsSupported({ services }: ServerContext, phone: string): void {
  if (!services.codeSender.isConfigured()) throw new OperationError('sms_unavailable');
  const country = parsePhoneNumberFromString(phone)?.country?.toLowerCase() ?? '';
  if (!services.getSettings().smsCountries.includes(country))
    throw new OperationError('sms_country_unsupported');
}

/** The only caller of `CodeSender`. Every message counts against its company's budget and the deployment's. */
export async function sendSms(
  context: ServerContext,
  { companyId, purpose }: SmsBudget,
  message: SmsMessage,
): Promise<void> {
  assertSmsSupported(context, message.to);
  const { smsDailyLimit } = context.services.getSettings();
  const consumeBudget = (name: string, maxCount: number, key = '') =>
    consumeRateLimit(context, createDailyLimit(name, maxCount), key);
  const refunds = [await consumeBudget(purpose, DAILY_SMS_LIMITS_PER_COMPANY[purpose], companyId)];
  if (purpose === 'notification')
    refunds.push(await consumeBudget('notificationTotal', smsDailyLimit * NOTIFICATION_SMS_SHARE));
  refunds.push(await consumeBudget('total', smsDailyLimit));
  try {
    await context.services.codeSender.sendMessage(message);
  } catch (error) {
    // Retries during a gateway outage must not use up the day's budget. After a timeout, the SMS may be billed.
    if (!(error instanceof Error && error.name === 'TimeoutError'))
      await Promise.all(refunds.map((refundUse) => refundUse()));
    throw error;
  }
}
