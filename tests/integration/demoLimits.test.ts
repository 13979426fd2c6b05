import { expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/time';
import { limitDemoPush } from '@/functions/demo/limitDemoPush';
import { DEMO_COMPANY_ID } from '@/functions/demo/resetDemo';
import { createSignInServer, getOutcome } from '@/tests/support/signInServer';

test("a demo visitor's pushes are limited by size and hour, and nobody else's are affected", async () => {
  const { context, clock } = createSignInServer();
  const operations = [{ payload: 'x'.repeat(150_000) }];
  const tryPush = (companyId, clientKey) =>
    getOutcome(limitDemoPush(context, { companyId }, operations, clientKey));

  expect(await tryPush(DEMO_COMPANY_ID, 'visitor')).toBe('ok');
  expect(await tryPush(DEMO_COMPANY_ID, 'visitor')).toBe('rate_limited');
  expect(await tryPush(DEMO_COMPANY_ID, 'other-visitor')).toBe('ok');
  expect(await tryPush('company-a', 'visitor')).toBe('ok');
  clock.now += HOUR_MS;
  expect(await tryPush(DEMO_COMPANY_ID, 'visitor')).toBe('ok');
});
