import { expect, test } from 'vitest';

import { tallyCount, toCountLists } from '@/domain/counts/tally';
import { toToolLine, toToolLines } from '@/domain/custody/custodyState';
import { getPlaceDestination } from '@/domain/custody/destinations';
import { formatHandoverCodes, listHandoverPools, parseHandoverCode } from '@/domain/custody/handoverCode';
import { toLineSelection } from '@/domain/custody/lineSelection';
import { listPoolUnits } from '@/domain/pools/poolRecords';
import { MINUTE_MS } from '@/domain/time';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { MemoryServer } from '@/tests/support/memoryServer';
import { addPool, countUnitsByState } from '@/tests/support/pools';
import { listPhoneFailures, reconnectPhone } from '@/tests/support/syncScenario';
import { createTestCompany } from '@/tests/support/testCompany';

/** Returns offline phones that have all seen one pool of `unitCount` cords. */
async function createPoolScenario(unitCount, userIds, toolFields) {
  const company = createTestCompany();
  const { id: poolId } = addPool(company, unitCount, toolFields);
  const server = new MemoryServer(company);
  const phones = [];
  for (const userId of userIds) phones.push(await openMemoryPhone(server, userId));
  for (const phone of phones) phone.link.setMode('offline');

  async function submitOperation(phone, ...parameters) {
    await server.clock.advanceBy(MINUTE_MS);
    return phone.client.submitOperation(...parameters);
  }
  const listUnits = (phone, status, quantity) =>
    listPoolUnits(phone.view, poolId)
      .filter((unit) => unit.status === status)
      .slice(0, quantity);
  async function sendUnits(phone, toId, quantity, status = 'available') {
    const destination = getPlaceDestination(phone.view, toId) ?? { toType: 'person', toId };
    const lines = toToolLines(listUnits(phone, status, quantity));
    return (await submitOperation(phone, 'transferTools', { ...destination, lines })).listWrittenRecords(
      'transferLines',
    );
  }
  /** Returns the units as the last of `orderedPhones` then sees them. */
  async function syncPhones(...orderedPhones) {
    for (const phone of orderedPhones) await reconnectPhone(phone);
    await server.clock.advanceBy(MINUTE_MS);
    return countUnitsByState(orderedPhones.at(-1).view, poolId);
  }
  return { poolId, phones, submitOperation, listUnits, sendUnits, syncPhones };
}

function listNotificationKinds(phone) {
  return phone.view.listRecords('notifications').map(({ kind }) => kind);
}

test('every queued operation applies although the server picks other units than the phone', async () => {
  const { phones, submitOperation, listUnits, sendUnits, syncPhones } = await createPoolScenario(40, [
    'foreman',
    'warehouse',
  ]);
  const [otherPhone, phone] = phones;
  await sendUnits(otherPhone, 'crew-2', 6);
  const sentLines = await sendUnits(phone, 'crew', 3);
  await submitOperation(phone, 'cancelTransferLines', toLineSelection(sentLines.slice(0, 2)));
  await submitOperation(phone, 'undoTransferLines', toLineSelection(await sendUnits(phone, 'spare-van', 4)));
  await sendUnits(phone, 'warehouse', 8);
  const [damagePhoto, missingPhoto] = ['damage', 'missing'].map((photoId) => ({
    photoId,
    bytes: Uint8Array.of(1),
  }));
  const getHeldLine = () => toToolLine(listUnits(phone, 'in_use', 1)[0]);
  await submitOperation(
    phone,
    'reportDamaged',
    { ...getHeldLine(), reasonCode: 'unsafe', photoIds: ['damage'] },
    [damagePhoto],
  );
  await submitOperation(
    phone,
    'reportMissing',
    { lines: toToolLines(listUnits(phone, 'in_use', 2)), photoIds: ['missing'] },
    [missingPhoto],
  );
  await submitOperation(phone, 'reportFound', {
    lines: toToolLines(listUnits(phone, 'missing', 1)),
    placeId: 'tool-crib',
  });
  await sendUnits(phone, 'main-warehouse', 4, 'in_use');
  await submitOperation(phone, 'markRepaired', toToolLine(listUnits(phone, 'damaged', 1)[0]));

  expect(await syncPhones(otherPhone, phone)).toEqual({
    'main-warehouse available': 29,
    'main-warehouse in_transit': 7,
    'warehouse in_use': 2,
    'tool-crib available': 1,
    missing: 1,
  });
  expect(phones.flatMap(listPhoneFailures)).toEqual([]);
  const events = phone.view.listRecords('toolEvents');
  expect(
    events
      .filter((event) => event.photoUrls.length > 0)
      .map(({ type }) => type)
      .sort(),
  ).toEqual(['damaged', 'missing']);
  expect(events.flatMap((event) => event.pendingPhotos)).toEqual([]);
});

test.each(['receiver', 'sender'])(
  '5 of 6 are accepted by code when the %s syncs first',
  async (firstRole) => {
    const { poolId, phones, submitOperation, sendUnits, syncPhones } = await createPoolScenario(40, [
      'foreman',
      'warehouse',
      'crew',
    ]);
    const [otherPhone, sender, receiver] = phones;
    await sendUnits(otherPhone, 'foreman', 6);
    const lines = await sendUnits(sender, 'crew', 6);
    const handover = parseHandoverCode(formatHandoverCodes(sender.view, lines)[0]);
    expect([handover.labelCodes, listHandoverPools(receiver.view, handover)]).toEqual([
      [],
      [{ poolId, quantity: 6 }],
    ]);
    for (const [quantity, rejectReason] of [
      [5, null],
      [1, { reasonCode: 'not_received' }],
    ])
      await submitOperation(receiver, 'decideHandover', {
        claim: handover.claim,
        pools: [{ poolId, quantity }],
        rejectReason,
      });

    const orderedPhones = firstRole === 'receiver' ? [receiver, sender] : [sender, receiver];
    expect(await syncPhones(otherPhone, ...orderedPhones)).toEqual({
      'main-warehouse available': 29,
      'foreman in_use': 6,
      'crew in_use': 5,
    });
    expect(phones.flatMap(listPhoneFailures)).toEqual([]);
  },
);

test.each([4, 0])('a shortfall moves the %i that exist and tells both people', async (pickedCount) => {
  const { phones, sendUnits, syncPhones } = await createPoolScenario(6 + pickedCount, [
    'foreman',
    'warehouse',
    'crew',
  ]);
  const [otherPhone, sender, receiver] = phones;
  await sendUnits(otherPhone, 'foreman', 6);
  await sendUnits(sender, 'crew', 6);
  expect(await syncPhones(...phones)).toEqual({
    'foreman in_use': 6,
    'main-warehouse in_transit': pickedCount || undefined,
  });
  expect(listPhoneFailures(sender)).toEqual([
    { code: 'pool_shortfall', params: { toolName: 'Extension cord', pickedCount, quantity: 6 } },
  ]);
  for (const phone of [sender, receiver]) expect(listNotificationKinds(phone)).toContain('pool_shortfall');
});

test('a check-in takes the units of a return that it has not seen, and a return takes one that is damaged by now', async () => {
  const { phones, submitOperation, listUnits, sendUnits, syncPhones } = await createPoolScenario(
    6,
    ['crew', 'warehouse', 'foreman'],
    { holderUserId: 'crew' },
  );
  const [holder, warehouse, foreman] = phones;
  await sendUnits(holder, 'main-warehouse', 4, 'in_use');
  const damage = {
    ...toToolLine(listUnits(holder, 'in_use', 1)[0]),
    reasonCode: 'unsafe',
    photoIds: ['photo'],
  };
  await submitOperation(holder, 'reportDamaged', damage, [{ photoId: 'photo', bytes: Uint8Array.of(1) }]);
  await submitOperation(warehouse, 'checkInTools', {
    placeId: 'tool-crib',
    lines: toToolLines(listUnits(warehouse, 'in_use', 4)),
  });
  await sendUnits(foreman, 'main-warehouse', 2, 'in_use');
  expect(await syncPhones(...phones)).toEqual({ 'tool-crib available': 4, 'crew in_transit': 2 });
  expect(phones.flatMap(listPhoneFailures)).toEqual([]);
});

test('a damage report follows the units that have left its reporter', async () => {
  const { phones, submitOperation, listUnits, sendUnits, syncPhones } = await createPoolScenario(6, [
    'warehouse',
    'foreman',
  ]);
  const [warehouse, foreman] = phones;
  await sendUnits(foreman, 'foreman', 2);
  await syncPhones(foreman, warehouse);
  foreman.link.setMode('offline');
  await sendUnits(warehouse, 'spare-van', 2, 'in_use');
  await sendUnits(warehouse, 'warehouse', 1);
  const damage = {
    ...toToolLine(listUnits(foreman, 'in_use', 1)[0]),
    reasonCode: 'unsafe',
    photoIds: ['photo'],
  };
  await submitOperation(foreman, 'reportDamaged', damage, [{ photoId: 'photo', bytes: Uint8Array.of(1) }]);
  expect(await syncPhones(...phones)).toMatchObject({ 'spare-van damaged': 1, 'spare-van in_use': 1 });
});

test('a count of 38 of 40 reports 2 missing although 6 were issued after it and synced first', async () => {
  const { poolId, phones, submitOperation, sendUnits, syncPhones } = await createPoolScenario(40, [
    'foreman',
    'warehouse',
  ]);
  const [otherPhone, phone] = phones;
  const placeId = 'main-warehouse';
  const tally = tallyCount(phone.view, placeId, {
    toolIds: [],
    unknownTagIds: [],
    poolQuantities: { [poolId]: 38 },
  });
  expect(toCountLists(tally)).toMatchObject({
    foundToolIds: [],
    missingToolIds: [],
    pools: [{ poolId, quantity: 38 }],
  });
  const submission = await submitOperation(phone, 'submitCount', {
    placeId,
    method: 'scan',
    ...toCountLists(tally),
  });
  const [{ id: countId }] = submission.listWrittenRecords('counts');
  await submitOperation(phone, 'reportMissing', {
    lines: toToolLines(tally.missingTools),
    photoIds: [],
    countId,
  });
  await sendUnits(otherPhone, 'foreman', 6);

  expect(await syncPhones(...phones)).toEqual({
    'main-warehouse available': 32,
    'main-warehouse missing': 2,
    'foreman in_use': 6,
  });
  expect(phones.flatMap(listPhoneFailures)).toEqual([]);
  const recount = tallyCount(phone.view, placeId, {
    toolIds: [],
    unknownTagIds: [],
    poolQuantities: { [poolId]: 33 },
  });
  expect(recount.unexpectedTools.map(({ status }) => status)).toEqual(['missing']);
});
