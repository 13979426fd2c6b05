import { randomUUID, timingSafeEqual } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPT_COUNT, SIGN_IN_CODE_LENGTH } from '@/domain/auth/signIn';
import { OperationError } from '@/domain/operations/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { computeHmac } from '@/functions/computeHmac';
import { createRateLimitError, type WindowLimit } from '@/functions/limits/rateLimits';
import type { ServerContext } from '@/functions/serverContext';

const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
const SEND_LIMITS: WindowLimit[] = [
  { maxCount: 15, windowMs: DAY_MS },
  { maxCount: 6, windowMs: HOUR_MS },
];
const ADDRESS_FAILURE_LIMITS: WindowLimit[] = [{ maxCount: 30, windowMs: DAY_MS }];
/** Below the address's limit, so that one stranger's guesses cannot lock out its holder. */
const CLIENT_FAILURE_LIMITS: WindowLimit[] = [
  { maxCount: 15, windowMs: DAY_MS },
  { maxCount: 10, windowMs: HOUR_MS },
];

interface CodeState {
  /** The code is an HMAC of this value. Null once it is used. */
  nonce: string | null;
  codeExpiresAt: number;
  requestedAt: number;
  sentTimes: number[];
  /** Wrong guesses by the hash of their client key: the number since the last request, and the times of all. */
  attemptCounts: Record<string, number>;
  failures: { clientHash: string; at: number }[];
}

const INITIAL_CODE_STATE: CodeState = {
  nonce: null,
  codeExpiresAt: 0,
  requestedAt: 0,
  sentTimes: [],
  attemptCounts: {},
  failures: [],
};

export interface IssuedCode {
  code: string;
  lifetimeMs: number;
  /** Above zero when the address's limit forbids sending `code`, which it has then received before. */
  sendDelayMs: number;
  refundSend(): Promise<void>;
}

/** Runs `updateState` in a transaction and stores its changes to the state, unless it throws. */
function updateCodeState<Value>(
  context: ServerContext,
  address: string,
  updateState: (state: CodeState, now: number) => Value,
): Promise<Value> {
  const { firestore } = context.services;
  const reference = firestore.collection('signInCodes').doc(computeHmac(context, address));
  return firestore.runTransaction(async (transaction) => {
    const state: CodeState = { ...INITIAL_CODE_STATE, ...(await transaction.get(reference)).data() };
    const now = context.services.getTime();
    state.sentTimes = state.sentTimes.filter((time) => time > now - DAY_MS);
    state.failures = state.failures.filter(({ at }) => at > now - DAY_MS);
    const value = updateState(state, now);
    transaction.set(reference, { ...state, deleteAt: Timestamp.fromMillis(now + DAY_MS) });
    return value;
  });
}

/** Returns how long `times` fill the window of any of `limits`. */
function getLimitDelayMs(times: number[], limits: WindowLimit[], now: number): number {
  return Math.max(0, ...limits.map(({ maxCount, windowMs }) => (times.at(-maxCount) ?? 0) + windowMs - now));
}

function assertGuessAllowed({ failures }: CodeState, clientHash: string, now: number): void {
  const clientFailures = failures.filter((failure) => failure.clientHash === clientHash);
  const delayMs = Math.max(
    getLimitDelayMs(
      failures.map(({ at }) => at),
      ADDRESS_FAILURE_LIMITS,
      now,
    ),
    getLimitDelayMs(
      clientFailures.map(({ at }) => at),
      CLIENT_FAILURE_LIMITS,
      now,
    ),
  );
  if (delayMs > 0) throw createRateLimitError(delayMs);
}

function deriveCode(context: ServerContext, nonce: string): string {
  return String(BigInt(`0x${computeHmac(context, `code\n${nonce}`)}`)).slice(-SIGN_IN_CODE_LENGTH);
}

/**
 * Returns the code of `address` and counts one send. A code that is still valid is issued again, and it stays valid
 * until the next send is allowed. So a stranger's requests never leave the address's holder without a usable code.
 */
export function issueSignInCode(
  context: ServerContext,
  address: string,
  clientKey: string,
): Promise<IssuedCode> {
  return updateCodeState(context, address, (state, now) => {
    assertGuessAllowed(state, computeHmac(context, clientKey), now);
    const validNonce = state.codeExpiresAt > now ? state.nonce : null;
    const sendDelayMs = getLimitDelayMs(state.sentTimes, SEND_LIMITS, now);
    if (sendDelayMs === 0) state.sentTimes.push(now);
    else if (!validNonce) throw createRateLimitError(sendDelayMs);
    const lifetimeMs = Math.max(CODE_LIFETIME_MS, getLimitDelayMs(state.sentTimes, SEND_LIMITS, now));
    const nonce = validNonce ?? randomUUID();
    Object.assign(state, { nonce, codeExpiresAt: now + lifetimeMs, requestedAt: now, attemptCounts: {} });
    const refundSend = () =>
      updateCodeState(context, address, ({ sentTimes }) => void sentTimes.splice(sentTimes.indexOf(now), 1));
    return { code: deriveCode(context, nonce), lifetimeMs, sendDelayMs, refundSend };
  });
}

/** Uses up the code of `address`, or counts a failed attempt and throws. */
export async function consumeSignInCode(
  context: ServerContext,
  address: string,
  code: string,
  clientKey: string,
): Promise<void> {
  const clientHash = computeHmac(context, clientKey);
  // A wrong guess is returned instead of thrown, because throwing would roll back its attempt count.
  const wrongGuessError = await updateCodeState(context, address, (state, now) => {
    const attemptCount = (state.attemptCounts[clientHash] ?? 0) + 1;
    if (!state.nonce) throw new OperationError('code_expired');
    if (attemptCount > MAX_CODE_ATTEMPT_COUNT) throw new OperationError('code_locked');
    assertGuessAllowed(state, clientHash, now);
    if (
      state.codeExpiresAt > now &&
      timingSafeEqual(Buffer.from(code), Buffer.from(deriveCode(context, state.nonce)))
    ) {
      state.nonce = null;
      return null;
    }
    state.attemptCounts = { ...state.attemptCounts, [clientHash]: attemptCount };
    state.failures.push({ clientHash, at: now });
    // Not by `codeExpiresAt`, which depends on the sends, and so tells whether a number is a member's.
    if (state.requestedAt + CODE_LIFETIME_MS <= now) return new OperationError('code_expired');
    const count = MAX_CODE_ATTEMPT_COUNT - attemptCount;
    return count > 0 ? new OperationError('code_wrong', { count }) : new OperationError('code_locked');
  });
  if (wrongGuessError) throw wrongGuessError;
}
