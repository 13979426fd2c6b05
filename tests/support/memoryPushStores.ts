import { MemberLimiter } from '@/functions/limits/MemberLimiter';
import { createRateLimitError } from '@/functions/limits/rateLimits';

export function createMemoryPrefixStore() {
  const prefixesByKey = new Map();
  return {
    prefixesByKey,
    readPrefix: async (key) => prefixesByKey.get(key) ?? '',
    writePrefix: async (key, prefix) => void prefixesByKey.set(key, prefix),
  };
}

/** Returns the limiter of one function instance. `sharedCounts` stands for the counters in Firestore. */
export function createMemoryLimiter({ getTime }, sharedCounts = new Map()) {
  async function consumeLimit({ name, maxCount, windowMs }, key, useCount) {
    const counterKey = `${name}/${key}/${Math.floor(getTime() / windowMs)}`;
    sharedCounts.set(counterKey, (sharedCounts.get(counterKey) ?? 0) + useCount);
    if (sharedCounts.get(counterKey) > maxCount)
      throw createRateLimitError(windowMs - (getTime() % windowMs));
  }
  return new MemberLimiter({ getTime, consumeLimit });
}
