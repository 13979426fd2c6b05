import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { MEMBER_LIMITS } from '@/functions/limits/MemberLimiter';
import {
  createPhotoBytes,
  failUploads,
  PHOTO_LINK_OUTAGES,
  WEAKEST_PHOTO_LINK,
} from '@/tests/support/photoScenario';
import { createSyncScenario, listReceivedRequests, reportDamage } from '@/tests/support/syncScenario';

async function submitToolPhoto(phone, toolId, byteCount) {
  const photo = { photoId: phone.server.random.createUuid(), bytes: createPhotoBytes(byteCount) };
  await phone.client.submitOperation('updateTool', { toolId, changes: {}, photoId: photo.photoId }, [photo]);
  return photo;
}

function getPhotoUrl(server, toolId) {
  return server.records.getRecord('tools', toolId).photoUrl;
}

test.each(PHOTO_LINK_OUTAGES)(
  'each byte arrives once on the weakest link, through kills and Retry now: %j',
  async (outage) => {
    const { server, clock, phone } = await createSyncScenario({ userId: 'warehouse' });
    phone.link.throttleLink({ ...WEAKEST_PHOTO_LINK, ...outage });
    const { bytes } = await submitToolPhoto(phone, 'drill', 100_000);
    for (let stepIndex = 1; stepIndex < 720 && !getPhotoUrl(server, 'drill'); stepIndex += 1) {
      await clock.advanceBy(5 * SECOND_MS);
      if (stepIndex % 12 === 0) await phone.startApp();
      else phone.client.restartSync();
    }
    expect(Buffer.compare(server.mediaFilesByUrl.get(getPhotoUrl(server, 'drill')), bytes)).toBe(0);
    expect(sumBy(listReceivedRequests(phone, 'uploadMedia'), (part) => part.bytes.length)).toBe(bytes.length);
  },
);

test('Retry now replaces a request that was sent into a silent link', async () => {
  const { server, clock, phone } = await createSyncScenario({ userId: 'warehouse' });
  phone.link.pickFault = (name) => (name === 'uploadMedia' ? 'dropRequest' : undefined);
  await submitToolPhoto(phone, 'drill', 20_000);
  await clock.advanceBy(10 * SECOND_MS);
  phone.link.pickFault = () => undefined;
  phone.client.restartSync();
  expect(await clock.advanceUntil(() => getPhotoUrl(server, 'drill'), SECOND_MS)).toBe(true);
});

test('a small photo goes before a large one that has started', async () => {
  const { server, clock, phone } = await createSyncScenario({ userId: 'warehouse' });
  phone.link.throttleLink({ bitsPerSecond: 24_000 });
  await submitToolPhoto(phone, 'drill', 600_000);
  await clock.advanceBy(MINUTE_MS);
  await submitToolPhoto(phone, 'saw', 20_000);
  await clock.advanceBy(25 * SECOND_MS);
  expect([getPhotoUrl(server, 'drill'), getPhotoUrl(server, 'saw')]).toEqual([null, expect.any(String)]);
  expect(await clock.advanceUntil(() => getPhotoUrl(server, 'drill'), 4 * MINUTE_MS)).toBe(true);
});

test('the later of two photos of one tool stays, also when it is the smaller', async () => {
  const { server, phone } = await createSyncScenario({ userId: 'warehouse' });
  await submitToolPhoto(phone, 'drill', 600_000);
  const { photoId } = await submitToolPhoto(phone, 'drill', 20_000);
  await phone.waitUntilSynced();
  expect(getPhotoUrl(server, 'drill')).toContain(photoId);
  expect(phone.status.failedCount).toBe(0);
});

test('a photo that keeps failing blocks no other', async () => {
  const { server, clock, phone } = await createSyncScenario({ userId: 'warehouse' });
  phone.link.pickFault = (_name, { path }) => (path?.includes('saw') ? 'failResponse' : undefined);
  await submitToolPhoto(phone, 'saw', 20_000);
  await submitToolPhoto(phone, 'drill', 600_000);
  expect(await clock.advanceUntil(() => getPhotoUrl(server, 'drill'), 10 * SECOND_MS)).toBe(true);
});

test('the status reports failing uploads until one gets through', async () => {
  const { clock, phone } = await createSyncScenario();
  failUploads(phone);
  await reportDamage(phone);
  await clock.advanceBy(2 * SECOND_MS);
  expect(phone.status).toMatchObject({ isOffline: false, uploadFailure: { code: 'server_unreachable' } });

  phone.link.pickFault = () => undefined;
  await phone.waitUntilSynced();
  expect(phone.status.uploadFailure).toBeNull();
});

test('past the daily limit a photo waits on the phone until the next day', async () => {
  const { server, clock, phone } = await createSyncScenario({ userId: 'warehouse' });
  const excessBytes = MEMBER_LIMITS.photoBytes.maxCount + 1;
  await expect(server.memberLimiter.chargeUsage(phone.caller, 'photoBytes', excessBytes)).rejects.toThrow();
  await submitToolPhoto(phone, 'drill', 20_000);
  await clock.advanceBy(MINUTE_MS);
  expect(phone.status).toMatchObject({
    unsyncedCount: 1,
    failedCount: 0,
    uploadFailure: { code: 'rate_limited' },
  });

  clock.skipTime(DAY_MS);
  await phone.waitUntilSynced();
  expect(getPhotoUrl(server, 'drill')).not.toBeNull();
});
