import { times } from 'es-toolkit/compat';
import { expect, test } from 'vitest';

import { DAY_MS } from '@/domain/time';
import { createCustodyFunctions } from '@/functions/custody';
import { getTestServer, listStoredRecords, seedTestCompany } from '@/tests/support/emulator';
import { addTool, sendTools } from '@/tests/support/testCompany';

test('the scheduled job reminds and expires exactly once, even when two runs overlap', async () => {
  const company = await seedTestCompany((builder) => {
    const currentTime = builder.now;
    for (const [ageMs, toId, toolCount] of [
      [15 * DAY_MS, 'crew', 200],
      [DAY_MS / 2, 'crew-2', 1],
    ]) {
      builder.now = currentTime - ageMs;
      sendTools(
        builder,
        'foreman',
        toId,
        times(toolCount, () => addTool(builder)),
      );
      builder.runOperation(toId, 'decideHandover', {
        claim: { fromUserId: 'foreman', clientId: builder.createUuid(), toType: 'person', toId },
        toolIds: [addTool(builder).id],
        rejectReason: null,
      });
    }
  });
  const server = getTestServer();
  // The emulator also holds the companies of other tests, which the job must leave unchanged.
  const committer = {
    commitTransaction: async (companyId, applyChanges) =>
      companyId === company.companyId && server.committer.commitTransaction(companyId, applyChanges),
  };
  const { checkOverdueTransfers } = createCustodyFunctions({ ...server, committer });

  await Promise.all([checkOverdueTransfers.run({}), checkOverdueTransfers.run({})]);

  const notifications = (await listStoredRecords(company, 'notifications')).filter(
    ({ kind }) => kind !== 'transfer_received',
  );
  expect(notifications.map(({ userId, kind, params }) => [userId, kind, params.count]).sort()).toEqual([
    ['crew', 'handover_expired', 1],
    ['crew', 'transfer_reminder', 200],
    ['foreman', 'transfer_unanswered', 200],
  ]);
  expect(await listStoredRecords(company, 'deferredDecisions')).toMatchObject([{ userId: 'crew-2' }]);
});
