import { sumBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { createFileSystemMediaStore } from '@/dev/services/fileSystemMediaStore';
import { OperationError } from '@/domain/operations/errors';
import { listPhotoSources, MAX_PHOTO_BYTES } from '@/domain/photos/photos';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { REQUEST_FAULTS } from '@/tests/support/memoryLink';
import { openMemoryPhone } from '@/tests/support/memoryPhone';
import { createCacheScenario, failUploads } from '@/tests/support/photoScenario';
import {
  createSyncScenario,
  getBin,
  listPhoneFailures,
  listReceivedRequests,
  reconnectPhone,
  reportDamage,
  restartOffline,
  takeStock,
} from '@/tests/support/syncScenario';

import { MAX_PHOTO_CACHE_BYTES } from './PhotoFiles';

function getReport(records) {
  return records.listRecords('toolEvents')[0];
}

describe('the photo queue', () => {
  test.each([undefined, ...REQUEST_FAULTS])('survives a restart and the upload fault %s', async (fault) => {
    const { server, clock, phone } = await createSyncScenario();
    phone.link.setMode('offline');
    const { photoId, bytes } = await reportDamage(phone);
    await restartOffline(phone);
    await clock.advanceBy(MINUTE_MS);
    expect(await phone.client.getPhotoUri({ photoId, url: null })).toContain(photoId);

    phone.link.injectFault('uploadMedia', fault);
    await reconnectPhone(phone);
    const { photoUrls, pendingPhotos } = getReport(server.records);
    expect(photoUrls.map((url) => server.mediaFilesByUrl.get(url))).toEqual([bytes]);
    expect(pendingPhotos).toEqual([]);
    expect(phone.client.listOutboxItems()).toEqual([]);
  });

  test('a failing upload stays pending, backs off and blocks no operation', async () => {
    const { server, clock, phone } = await createSyncScenario();
    failUploads(phone);
    await reportDamage(phone);
    await clock.advanceBy(HOUR_MS);
    await takeStock(phone, 3);
    await clock.advanceBy(SECOND_MS);

    expect(getBin(server.records).balance).toBe(7);
    expect(getReport(phone.view).pendingPhotos).toHaveLength(1);
    expect(phone.status).toMatchObject({ unsyncedCount: 1, failedCount: 0 });
    expect(listReceivedRequests(phone, 'uploadMedia').length).toBeLessThan(250);
  });

  test('a slow upload completes although the app keeps returning to the foreground', async () => {
    const { server, clock, phone } = await createSyncScenario();
    phone.link.getLatencyMs = (name) => (name === 'uploadMedia' ? 12 * SECOND_MS : 10);
    await reportDamage(phone);
    for (let index = 0; index < 36; index += 1) {
      await clock.advanceBy(5 * SECOND_MS);
      phone.client.restartSync();
    }
    expect(getReport(server.records).photoUrls).toHaveLength(1);
  });

  test('a photo is attached after its record has expired from the replica', async () => {
    const { server, clock, phone } = await createSyncScenario();
    failUploads(phone);
    await reportDamage(phone);
    await clock.advanceBy(SECOND_MS);
    clock.skipTime(31 * DAY_MS);
    await takeStock(phone, 3);
    await clock.advanceBy(SECOND_MS);
    await restartOffline(phone);
    expect(getReport(phone.view)).toBeUndefined();

    phone.link.pickFault = () => undefined;
    await reconnectPhone(phone);
    expect(getReport(server.records).photoUrls).toHaveLength(1);
  });

  test('a refused photo is shown, can be retried, and is deleted when dismissed', async () => {
    const { server, phone } = await createSyncScenario();
    server.uploadMedia = () => Promise.reject(new OperationError('photo_too_large'));
    await reportDamage(phone);
    await phone.waitUntilSynced();
    const [{ clientId }] = phone.client.listOutboxItems();
    await phone.client.retryItem(clientId);
    await phone.waitUntilSynced();
    expect(listReceivedRequests(phone, 'uploadMedia').length).toBe(2);
    expect(listPhoneFailures(phone)).toMatchObject([{ code: 'photo_too_large' }]);

    await phone.client.dismissItem(clientId);
    expect(phone.status.failedCount).toBe(0);
    expect(phone.disk.files.size).toBe(0);
    await phone.waitUntilSynced();
    expect(getReport(server.records).pendingPhotos).toEqual([]);
    expect(server.records.getRecord('tools', 'drill').isDamaged).toBe(true);
  });

  test('a queued file that has disappeared is reported', async () => {
    const { phone } = await createSyncScenario();
    await reportDamage(phone);
    phone.disk.files.clear();
    await phone.waitUntilSynced();
    expect(listPhoneFailures(phone)).toMatchObject([{ code: 'photo_file_missing' }]);
  });

  test('works with the file-system media store', async () => {
    const { server, phone } = await createSyncScenario();
    const mediaStore = createFileSystemMediaStore(phone.disk.openStores().fileStore);
    await phone.startApp({ mediaStore });
    const { bytes } = await reportDamage(phone);
    await phone.waitUntilSynced();

    const [url] = getReport(server.records).photoUrls;
    expect(url).toMatch(/^file:\/\//);
    expect(await mediaStore.download(url)).toEqual(bytes);
    await mediaStore.remove(url);
    await expect(mediaStore.download(url)).rejects.toMatchObject({ failure: { code: 'not_found' } });
  });
});

describe('the photo cache', () => {
  test('downloads a photo once and then opens it offline', async () => {
    const { clock, phone, card, openPhoto } = await createCacheScenario();
    const [uri] = await Promise.all([phone.client.getPhotoUri(card), openPhoto(card)]);
    await restartOffline(phone);
    await clock.advanceBy(MINUTE_MS);
    expect(await openPhoto(card)).toBe(uri);
    expect(listReceivedRequests(phone, 'downloadMedia')).toHaveLength(1);
  });

  test("has no file for another phone's pending photo", async () => {
    const { server, phone } = await createSyncScenario();
    failUploads(phone);
    await reportDamage(phone);
    const { client, view } = await openMemoryPhone(server, 'warehouse');
    expect(await client.getPhotoUri(listPhotoSources(getReport(view))[0])).toBeNull();
  });

  test('evicts the least recently used photos, and never a card, a plan sheet or a queued photo', async () => {
    const { phone, card, sheet, toolPhotos, openPhoto, isCached } = await createCacheScenario({
      toolCount: 16,
      byteCount: MAX_PHOTO_BYTES,
    });
    failUploads(phone);
    const queuedPhoto = await reportDamage(phone);
    for (const source of [card, sheet, ...toolPhotos.slice(0, 10), toolPhotos[0], ...toolPhotos.slice(10)])
      await openPhoto(source);

    expect([queuedPhoto, card, sheet].map(isCached)).toEqual([true, true, true]);
    expect(toolPhotos.filter((source) => !isCached(source))).toEqual(toolPhotos.slice(1, 5));
    expect(sumBy(toolPhotos.filter(isCached), () => MAX_PHOTO_BYTES)).toBeLessThanOrEqual(
      MAX_PHOTO_CACHE_BYTES,
    );
  });

  test('deletes orphans after a start, and leaves the files of others alone', async () => {
    const { clock, phone, toolPhotos, openPhoto } = await createCacheScenario();
    await openPhoto(toolPhotos[0]);
    const { fileStore } = phone.disk.openStores();
    for (const fileName of ['company-a.foreman.orphan', 'company-a.crew.photo', 'company-b.foreman.photo'])
      await fileStore.writeFile(fileName, Uint8Array.of(1));

    await restartOffline(phone);
    await clock.advanceBy(MINUTE_MS);
    expect([...phone.disk.files.keys()]).toEqual([
      'company-a.foreman.photo-0',
      'company-a.crew.photo',
      'company-b.foreman.photo',
    ]);
  });

  test('deletes the cards that a new role may not read, with their thumbnails', async () => {
    const { server, clock, phone, card, sheet, openPhoto } = await createCacheScenario();
    for (const variant of ['thumbnail', 'original']) {
      await openPhoto(card, { variant });
      await openPhoto(sheet, { variant });
    }
    await server.updateRecord('users', 'foreman', { role: 'crew' });
    await clock.advanceBy(MINUTE_MS);
    expect([...phone.disk.files.keys()]).toEqual([
      'company-a.foreman.sheet-photo.thumbnail',
      'company-a.foreman.sheet-photo',
    ]);
  });

  test('stores no download that ends after the sign-out', async () => {
    const { clock, phone, card } = await createCacheScenario();
    const uri = phone.client.getPhotoUri(card);
    await clock.advanceBy(0);
    await phone.client.closeClient({ clearsReplica: true });
    await clock.advanceBy(SECOND_MS);
    expect(await uri).toBeNull();
    expect(phone.disk.files.size).toBe(0);
  });
});
