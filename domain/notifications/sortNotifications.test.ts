import { expect, test } from 'vitest';

import { createSyncScenario, reconnectPhone, transferTools } from '@/tests/support/syncScenario';

import { sortNotifications } from './sortNotifications';

test('the notifications of one push keep the order of their operations', async () => {
  const { server, clock, phone } = await createSyncScenario();
  phone.link.setMode('offline');
  const [line] = (await transferTools(phone, 'crew')).listWrittenRecords('transferLines');
  await phone.client.submitOperation('cancelTransferLines', { lineIds: [line.id] });
  await clock.advanceBy(1000);
  await reconnectPhone(phone);

  const [latest, earliest] = sortNotifications(server.records.listRecords('notifications'));
  expect(latest).toMatchObject({ kind: 'transfer_cancelled', at: earliest.at });
});
