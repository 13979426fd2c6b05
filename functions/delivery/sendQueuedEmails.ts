import { limitAsync } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import { OperationError, type ErrorCode } from '@/domain/operations/errors';
import { isEmailAddress } from '@/domain/people/addresses';
import type { DeliveryFailureCode } from '@/domain/people/invites';
import { getRecordPath } from '@/domain/registry/paths';
import { DAY_MS } from '@/domain/time';
import { readRecord } from '@/functions/commit/readRecord';
import { consumeRateLimit } from '@/functions/limits/rateLimits';
import type { ServerContext } from '@/functions/serverContext';

import { deliverOnce } from './deliverOnce';
import type { EmailMessage } from './EmailSender';
import { listDeliveries, type Delivery } from './listDeliveries';
import { sendSms } from './sms';
import { UndeliverableError } from './UndeliverableError';

const MAX_PARALLEL_SEND_COUNT = 5;
const COMPANY_EMAIL_LIMIT = { name: 'emails', maxCount: 10_000, windowMs: DAY_MS };
const UNSUPPORTED_SMS_ERROR_CODES: ErrorCode[] = ['sms_unavailable', 'sms_country_unsupported'];

/** Only `send_failed` is retried. */
function getFailureCode(error: unknown): DeliveryFailureCode {
  if (error instanceof UndeliverableError) return 'address_refused';
  return error instanceof OperationError && UNSUPPORTED_SMS_ERROR_CODES.includes(error.failure.code)
    ? 'sms_unsupported'
    : 'send_failed';
}

async function sendEmail(context: ServerContext, companyId: string, message: EmailMessage): Promise<void> {
  const refundUse = await consumeRateLimit(context, COMPANY_EMAIL_LIMIT, companyId);
  try {
    await context.services.emailSender.sendEmail(message);
  } catch (error) {
    if (!(error instanceof UndeliverableError)) await refundUse();
    throw error;
  }
}

/** Runs under the delivery's lease, so that a failed attempt cannot overwrite the result of a later one. */
async function attemptDelivery(
  context: ServerContext,
  companyId: string,
  { smsPurpose = 'invite', recordResult }: Delivery,
  message: EmailMessage,
): Promise<void> {
  let failureCode: DeliveryFailureCode | null = null;
  try {
    await (isEmailAddress(message.to)
      ? sendEmail(context, companyId, message)
      : sendSms(context, { companyId, purpose: smsPurpose }, message));
  } catch (error) {
    failureCode = getFailureCode(error);
    if (failureCode === 'send_failed') throw error;
    logger.warn(`Message ${message.messageId} is undeliverable`, error);
  } finally {
    await recordResult?.(failureCode);
  }
}

/**
 * Sends the messages of one queue entry, one per recipient, and deletes the entry. When some fail, it sends the
 * others, keeps the entry and throws; the next call sends only those that failed.
 */
export async function sendQueuedEmails(
  context: ServerContext,
  companyId: string,
  entryId: string,
): Promise<void> {
  const [company, entry] = await Promise.all([
    readRecord(context.database, companyId, 'companies', companyId),
    readRecord(context.database, companyId, 'queuedEmails', entryId),
  ]);
  if (!entry) return;
  const deliveries = company && !company.isDemo ? await listDeliveries(context, company, entry) : [];
  const runDelivery = limitAsync(async (delivery: Delivery) => {
    const message = await delivery.loadMessage();
    const deliveryId = `${companyId}.${entryId}.${delivery.key}`;
    const messageId = `<${deliveryId}@${context.services.getSettings().linkHost}>`;
    if (message)
      await deliverOnce(context, deliveryId, () =>
        attemptDelivery(context, companyId, delivery, { ...message, messageId }),
      );
  }, MAX_PARALLEL_SEND_COUNT);
  const results = await Promise.allSettled(deliveries.map((delivery) => runDelivery(delivery)));
  const errors = results.flatMap((result): unknown[] =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  if (errors.length > 0)
    throw new Error(`${errors.length} of ${deliveries.length} deliveries failed: ${String(errors[0])}`);
  await context.services.firestore.doc(getRecordPath(companyId, 'queuedEmails', entryId)).delete();
}
