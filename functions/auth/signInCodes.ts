import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPT_COUNT, SIGN_IN_CODE_LENGTH } from '@/domain/auth/signIn';
import { OperationError } from '@/domain/operations/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { ServerContext } from '@/functions/serverContext';

const MAX_SENDS_PER_HOUR = 6;
const MAX_FAILURES_PER_HOUR = 10;

interface SignInCodeDocument {
  /** Null once the code is used. */
  codeHash: string | null;
  codeExpiresAt: number;
  attemptCount: number;
  /** Times of recent sends and wrong guesses. They survive a resend, so the limits hold per address. */
  sentTimes: number[];
  failureTimes: number[];
  deleteAt: Timestamp;
}

function computeHmac({ services }: ServerContext, text: string): string {
  return createHmac('sha256', services.getSettings().signInCodeSecret).update(text).digest('hex');
}

function getCodeReference(context: ServerContext, address: string) {
  return context.services.firestore.collection('signInCodes').doc(computeHmac(context, address));
}

/** Returns the entries of `times` within the last hour, and throws if there are `maxCount` of them. */
function checkHourlyLimit(times: number[] | undefined, maxCount: number, now: number): number[] {
  const recentTimes = (times ?? []).filter((time) => time > now - HOUR_MS);
  if (recentTimes.length < maxCount) return recentTimes;
  throw new OperationError('rate_limited', {
    count: Math.ceil((Math.min(...recentTimes) + HOUR_MS - now) / MINUTE_MS),
  });
}

/** Replaces the one-time code of `address` and returns the new code. Only its HMAC is stored. */
export async function issueSignInCode(context: ServerContext, address: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const reference = getCodeReference(context, address);
  await context.services.firestore.runTransaction(async (transaction) => {
    const previous = (await transaction.get(reference)).data() as SignInCodeDocument | undefined;
    const now = context.services.getTime();
    const document: SignInCodeDocument = {
      codeHash: computeHmac(context, `${address}\n${code}`),
      codeExpiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS,
      attemptCount: 0,
      sentTimes: [...checkHourlyLimit(previous?.sentTimes, MAX_SENDS_PER_HOUR, now), now],
      failureTimes: checkHourlyLimit(previous?.failureTimes, MAX_FAILURES_PER_HOUR, now),
      deleteAt: Timestamp.fromMillis(now + DAY_MS),
    };
    transaction.set(reference, document);
  });
  return code;
}

/** Uses up the code of `address`, or counts a failed attempt and throws. */
export async function consumeSignInCode(
  context: ServerContext,
  address: string,
  code: string,
): Promise<void> {
  const reference = getCodeReference(context, address);
  // A wrong guess is returned instead of thrown, because throwing would roll back its attempt count.
  const wrongGuessError = await context.services.firestore.runTransaction(async (transaction) => {
    const document = (await transaction.get(reference)).data() as SignInCodeDocument | undefined;
    const now = context.services.getTime();
    if (!document?.codeHash || document.codeExpiresAt <= now) throw new OperationError('code_expired');
    if (document.attemptCount >= MAX_CODE_ATTEMPT_COUNT) throw new OperationError('code_locked');
    const failureTimes = checkHourlyLimit(document.failureTimes, MAX_FAILURES_PER_HOUR, now);
    if (
      timingSafeEqual(
        Buffer.from(document.codeHash),
        Buffer.from(computeHmac(context, `${address}\n${code}`)),
      )
    ) {
      transaction.update(reference, { codeHash: null });
      return null;
    }
    const attemptCount = document.attemptCount + 1;
    transaction.update(reference, { attemptCount, failureTimes: [...failureTimes, now] });
    const remainingCount = MAX_CODE_ATTEMPT_COUNT - attemptCount;
    return remainingCount > 0
      ? new OperationError('code_wrong', { count: remainingCount })
      : new OperationError('code_locked');
  });
  if (wrongGuessError) throw wrongGuessError;
}
