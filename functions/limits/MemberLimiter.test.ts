import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { MemoryClock } from '@/tests/support/memoryClock';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { createMemoryLimiter } from '@/tests/support/memoryPushStores';
import { createSyncScenario, getBin, takeStock } from '@/tests/support/syncScenario';

import { MEMBER_LIMITS } from './MemberLimiter';

const CALLER = { companyId: 'company', userId: 'crew', sessionVersion: 1 };

test('ordinary use writes no shared counter', async () => {
  const sharedCounts = new Map();
  const limiter = createMemoryLimiter(new MemoryClock(0), sharedCounts);
  await Promise.all(range(500).map(() => limiter.chargeUsage(CALLER, 'operations', 1)));
  expect(sharedCounts.size).toBe(0);
});

test('instances share a limit, and each exceeds it by at most a twentieth', async () => {
  const sharedCounts = new Map();
  const limiters = range(3).map(() => createMemoryLimiter(new MemoryClock(0), sharedCounts));
  const { maxCount } = MEMBER_LIMITS.operations;
  let acceptedCount = 0;
  for (const index of range((2 * maxCount) / 100)) {
    const [{ status }] = await Promise.allSettled([
      limiters[index % 3].chargeUsage(CALLER, 'operations', 100),
    ]);
    if (status === 'fulfilled') acceptedCount += 100;
  }
  expect(acceptedCount).toBeGreaterThanOrEqual(maxCount);
  expect(acceptedCount).toBeLessThanOrEqual(maxCount * 1.15);
});

test("a signed-out phone cannot use up its owner's limit", async () => {
  const limiter = createMemoryLimiter(new MemoryClock(0));
  await expect(limiter.chargeUsage(CALLER, 'operations', Infinity)).rejects.toMatchObject({
    failure: { code: 'rate_limited', params: { count: 60 } },
  });
  await expect(
    limiter.chargeUsage({ ...CALLER, sessionVersion: 2 }, 'operations', 1),
  ).resolves.toBeUndefined();
});

test.each([
  ['operations', HOUR_MS],
  ['payloadBytes', DAY_MS],
])('past the limit of %s, changes wait on the phone until its window ends', async (name, windowMs) => {
  const { server, clock, phone } = await createSyncScenario();
  const windowEnd = Math.ceil(clock.now / windowMs) * windowMs;
  await Promise.allSettled([server.memberLimiter.chargeUsage(phone.caller, name, Infinity)]);
  const otherPhone = await openMemoryPhone(server, 'crew');
  await takeStock(phone, 3);
  await takeStock(otherPhone, 1);
  await clock.advanceBy(5 * MINUTE_MS);
  expect(getBin(server.records).balance).toBe(9);
  expect(phone.status).toMatchObject({
    limitEndsAt: windowEnd,
    isOffline: false,
    unsyncedCount: 1,
    failedCount: 0,
  });

  clock.skipTime(windowEnd - clock.now);
  await clock.advanceBy(MINUTE_MS);
  expect(getBin(server.records).balance).toBe(6);
  expect(phone.status).toMatchObject({ limitEndsAt: null, unsyncedCount: 0 });
});
