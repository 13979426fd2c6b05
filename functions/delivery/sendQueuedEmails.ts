import { limitAsync } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import { OperationError, type ErrorCode } from '@/domain/operations/errors';
import { isEmailAddress } from '@/domain/people/addresses';
import { getRecordPath } from '@/domain/registry/paths';
import { DAY_MS } from '@/domain/time';
import { readRecord } from '@/functions/commit/readRecord';
import { consumeRateLimit } from '@/functions/limits/rateLimits';
import type { ServerContext } from '@/functions/serverContext';

import { deliverOnce } from './deliverOnce';
import { UndeliverableError, type EmailMessage } from './EmailSender';
import { listDeliveries, type Delivery } from './listDeliveries';
import { sendSms, type SmsBudget } from './sms';

const MAX_PARALLEL_SEND_COUNT = 5;
const COMPANY_EMAIL_LIMIT = { name: 'emails', maxCount: 10_000, windowMs: DAY_MS };
const DAILY_LIMIT_ERROR_CODES: ErrorCode[] = ['rate_limited', 'sms_limit_reached'];

function isPermanentFailure(error: unknown): boolean {
  if (error instanceof OperationError) return !DAILY_LIMIT_ERROR_CODES.includes(error.failure.code);
  return error instanceof UndeliverableError;
}

async function sendEmail(context: ServerContext, companyId: string, message: EmailMessage): Promise<void> {
  const refundUse = await consumeRateLimit(context, COMPANY_EMAIL_LIMIT, companyId);
  try {
    await context.services.emailSender.sendEmail(message);
  } catch (error) {
    if (!isPermanentFailure(error)) await refundUse();
    throw error;
  }
}

async function sendMessage(context: ServerContext, budget: SmsBudget, message: EmailMessage): Promise<void> {
  try {
    await (isEmailAddress(message.to)
      ? sendEmail(context, budget.companyId, message)
      : sendSms(context, budget, message));
  } catch (error) {
    if (!isPermanentFailure(error)) throw error;
    logger.warn(`Message ${message.messageId} is undeliverable`, error);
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
  const runDelivery = limitAsync(async ({ key, smsPurpose = 'invite', loadMessage }: Delivery) => {
    const message = await loadMessage();
    const deliveryId = `${companyId}.${entryId}.${key}`;
    const messageId = `<${deliveryId}@${context.services.getSettings().linkHost}>`;
    if (message)
      await deliverOnce(context, deliveryId, () =>
        sendMessage(context, { companyId, purpose: smsPurpose }, { ...message, messageId }),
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
