import { randomInt, timingSafeEqual } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPT_COUNT, SIGN_IN_CODE_LENGTH } from '@/domain/auth/signIn';
import { OperationError } from '@/domain/operations/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { computeHmac } from '@/functions/computeHmac';
import { createRateLimitError, type WindowLimit } from '@/functions/limits/rateLimits';
import type { ServerContext } from '@/functions/serverContext';

const SEND_LIMITS: WindowLimit[] = [
  { maxCount: 15, windowMs: DAY_MS },
  { maxCount: 6, windowMs: HOUR_MS },
];
const FAILURE_LIMITS: WindowLimit[] = [
  { maxCount: 30, windowMs: DAY_MS },
  { maxCount: 10, windowMs: HOUR_MS },
];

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

function getCodeReference(context: ServerContext, address: string) {
  return context.services.firestore.collection('signInCodes').doc(computeHmac(context, address));
}

/** Returns the entries of `times` within the last day, and throws if they fill the window of any of `limits`. */
function checkLimits(times: number[] = [], limits: WindowLimit[], now: number): number[] {
  for (const { maxCount, windowMs } of limits) {
    const windowTimes = times.filter((time) => time > now - windowMs);
    if (windowTimes.length >= maxCount) throw createRateLimitError(Math.min(...windowTimes) + windowMs - now);
  }
  return times.filter((time) => time > now - DAY_MS);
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
      sentTimes: [...checkLimits(previous?.sentTimes, SEND_LIMITS, now), now],
      failureTimes: checkLimits(previous?.failureTimes, FAILURE_LIMITS, now),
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
    const failureTimes = checkLimits(document.failureTimes, FAILURE_LIMITS, now);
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
