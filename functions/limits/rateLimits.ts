import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { OperationError, type ErrorCode } from '@/domain/operations/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { computeHmac } from '@/functions/computeHmac';
import type { ServerContext } from '@/functions/serverContext';

export interface WindowLimit {
  maxCount: number;
  windowMs: number;
}

export interface RateLimit extends WindowLimit {
  name: string;
  /** Defaults to `rate_limited`, whose message gives the remaining time. */
  errorCode?: ErrorCode;
}

/** A whole crew can sign in from one network, so the limits per client are far above one person's use. */
export const CLIENT_LIMITS = {
  codeSends: { name: 'codeSends', maxCount: 300, windowMs: HOUR_MS },
  joinCodeGuesses: { name: 'joinCodeGuesses', maxCount: 30, windowMs: HOUR_MS },
  companyCreations: { name: 'companyCreations', maxCount: 50, windowMs: DAY_MS },
  demoSessions: { name: 'demoSessions', maxCount: 120, windowMs: HOUR_MS },
  demoChanges: { name: 'demoChanges', maxCount: 1000, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

export function createRateLimitError(remainingMs: number): OperationError {
  return new OperationError('rate_limited', { count: Math.ceil(remainingMs / MINUTE_MS) });
}

/**
 * Counts `useCount` uses of `limit` by `key` in the current fixed window, or throws. Resolves to a function that takes
 * the uses back. The increment precedes the read, so parallel requests cannot exceed the limit and hold no lock.
 */
export async function consumeRateLimit(
  context: ServerContext,
  { name, maxCount, windowMs, errorCode }: RateLimit,
  key: string,
  useCount = 1,
): Promise<() => Promise<unknown>> {
  const now = context.services.getTime();
  const windowEnd = (Math.floor(now / windowMs) + 1) * windowMs;
  const reference = context.services.firestore
    .collection('rateLimits')
    .doc(computeHmac(context, `${name}\n${key}\n${windowEnd}`));
  await reference.set(
    { count: FieldValue.increment(useCount), deleteAt: Timestamp.fromMillis(windowEnd) },
    { merge: true },
  );
  if ((await reference.get()).get('count') > maxCount)
    throw errorCode ? new OperationError(errorCode) : createRateLimitError(windowEnd - now);
  return () => reference.update({ count: FieldValue.increment(-useCount) });
}
