import { OperationError } from '@/domain/operations/errors';
import type { Timestamp } from '@/domain/records/types';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import type { Caller } from '@/functions/callables/access';

import { createRateLimitError, type RateLimit, type WindowLimit } from './rateLimits';

export const MEMBER_LIMITS = {
  operations: { maxCount: 20_000, windowMs: HOUR_MS },
  payloadBytes: { maxCount: 50_000_000, windowMs: DAY_MS },
  /** Apart from `payloadBytes`, so that only the roles that may import can store this much. */
  importBytes: { maxCount: 300_000_000, windowMs: DAY_MS },
  photoBytes: { maxCount: 1_000_000_000, windowMs: DAY_MS },
} satisfies Record<string, WindowLimit>;

export type MemberLimitName = keyof typeof MEMBER_LIMITS;

/** The part of a limit that an instance counts in memory before it writes the shared counter. */
const UNREPORTED_FRACTION = 0.05;

interface MemberUsage {
  unreportedCount: number;
  isExceeded: boolean;
}

interface UsageWindow {
  windowEnd: Timestamp;
  usageByKey: Map<string, MemberUsage>;
}

interface MemberLimiterOptions {
  getTime(): Timestamp;
  /** Adds to the counter that all instances share. Throws `OperationError` past the limit. */
  consumeLimit(limit: RateLimit, key: string, useCount: number): Promise<unknown>;
}

/** Limits what each member sends. Ordinary use stays below `UNREPORTED_FRACTION` and so costs no database access. */
export class MemberLimiter {
  private readonly windowsByName = new Map<MemberLimitName, UsageWindow>();

  constructor(private readonly options: MemberLimiterOptions) {}

  /** Counts `useCount` against a limit. Past it, throws `rate_limited`, which clients treat as retryable. */
  async chargeUsage(caller: Caller, name: MemberLimitName, useCount: number): Promise<void> {
    if (useCount === 0) return;
    const now = this.options.getTime();
    const { windowEnd, usageByKey } = this.getWindow(name, now);
    // With the session version in the key, a phone that was signed out cannot use up its owner's limits.
    const key = `${caller.companyId}/${caller.userId}/${caller.sessionVersion}`;
    const usage = usageByKey.get(key) ?? { unreportedCount: 0, isExceeded: false };
    usageByKey.set(key, usage);
    if (usage.isExceeded) throw createRateLimitError(windowEnd - now);

    const limit = { ...MEMBER_LIMITS[name], name: `member.${name}` };
    const reportedCount = (usage.unreportedCount += useCount);
    if (reportedCount < limit.maxCount * UNREPORTED_FRACTION) return;
    usage.unreportedCount = 0;
    try {
      await this.options.consumeLimit(limit, key, reportedCount);
    } catch (error) {
      usage.isExceeded ||= error instanceof OperationError;
      throw error;
    }
  }

  private getWindow(name: MemberLimitName, now: Timestamp): UsageWindow {
    const { windowMs } = MEMBER_LIMITS[name];
    const windowEnd = (Math.floor(now / windowMs) + 1) * windowMs;
    let window = this.windowsByName.get(name);
    if (window?.windowEnd !== windowEnd)
      this.windowsByName.set(name, (window = { windowEnd, usageByKey: new Map() }));
    return window;
  }
}
