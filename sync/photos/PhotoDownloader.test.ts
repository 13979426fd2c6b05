import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { MEMORY_THUMBNAIL_BYTES } from '@/tests/support/memoryMedia';
import { createCacheScenario, PHOTO_LINK_OUTAGES, WEAKEST_PHOTO_LINK } from '@/tests/support/photoScenario';
import { getBin, listReceivedRequests, restartOffline, takeStock } from '@/tests/support/syncScenario';

import { MAX_PARALLEL_DOWNLOAD_COUNT } from './PhotoDownloader';
import { MAX_CACHED_FILE_COUNT } from './PhotoFiles';

const THUMBNAIL = { variant: 'thumbnail' };

function getStoredFile(phone, uri) {
  return phone.disk.files.get(uri.split('/').at(-1));
}

function listDownloads(phone) {
  return listReceivedRequests(phone, 'downloadMedia');
}

test.each(PHOTO_LINK_OUTAGES)('a card arrives whole on the weakest link: %j', async (outage) => {
  const { phone, bytes, card, openPhoto } = await createCacheScenario({ byteCount: 200_000 });
  phone.link.throttleLink({ ...WEAKEST_PHOTO_LINK, ...outage });
  expect(Buffer.compare(getStoredFile(phone, await openPhoto(card)).bytes, bytes)).toBe(0);
  expect(phone.disk.files.size).toBe(1);
});

test.each([
  ['resumes after a kill', false],
  ['starts again when a stored part is corrupt', true],
])('a download %s', async (_name, isCorrupt) => {
  const { clock, phone, bytes, sheet, openPhoto } = await createCacheScenario({ byteCount: 200_000 });
  phone.link.throttleLink({ bitsPerSecond: 100_000 });
  void phone.client.getPhotoUri(sheet);
  await clock.advanceBy(10 * SECOND_MS);
  await phone.startApp();
  await clock.advanceBy(MINUTE_MS);
  if (isCorrupt) [...phone.disk.files.values()][0].bytes.fill(0);
  phone.link.receivedRequests = [];
  expect(Buffer.compare(getStoredFile(phone, await openPhoto(sheet)).bytes, bytes)).toBe(0);
  expect(listDownloads(phone).some(({ offset }) => offset === 0)).toBe(isCorrupt);
});

test('a body that was cut is not stored', async () => {
  const { server, clock, phone, card } = await createCacheScenario({ byteCount: 5000 });
  server.downloadMedia = (_caller, { url, ...range }) => {
    const part = server.media.readPart(url, range);
    return { ...part, bytes: part.bytes.subarray(0, -1) };
  };
  void phone.client.getPhotoUri(card);
  await clock.advanceBy(MINUTE_MS);
  expect(phone.disk.files.size).toBe(0);
  expect(phone.client.isPhotoStalled(card, 'original')).toBe(true);
});

test.each([0, 2, 16_000])('a file that release 1.0.0 cut at %i bytes is replaced', async (byteCount) => {
  const { phone, bytes, card, openPhoto } = await createCacheScenario({ byteCount: 300_000 });
  getStoredFile(phone, await openPhoto(card)).bytes = bytes.slice(0, byteCount);
  await phone.startApp();
  expect(getStoredFile(phone, await openPhoto(card)).bytes).toHaveLength(300_000);
});

test('a thumbnail opens offline, and a stored original stands in for one', async () => {
  const { clock, phone, card, sheet, openPhoto } = await createCacheScenario({ byteCount: 300_000 });
  const uris = [await openPhoto(sheet, THUMBNAIL), await openPhoto(card)];
  expect(getStoredFile(phone, uris[0]).bytes).toHaveLength(MEMORY_THUMBNAIL_BYTES);
  await restartOffline(phone);
  await clock.advanceBy(MINUTE_MS);
  expect([await openPhoto(sheet, THUMBNAIL), await openPhoto(card, THUMBNAIL)]).toEqual(uris);
});

test('an opened photo goes before a prefetched one', async () => {
  const { clock, phone, card, sheet, openPhoto, isCached } = await createCacheScenario({
    byteCount: 100_000,
  });
  phone.link.throttleLink({ bitsPerSecond: 30_000 });
  void phone.client.getPhotoUri(sheet, { isPrefetch: true });
  await clock.advanceBy(10 * SECOND_MS);
  await openPhoto(card);
  expect(isCached(sheet)).toBe(false);
  expect(await clock.advanceUntil(() => isCached(sheet))).toBe(true);
});

test('rows that were scrolled past are not downloaded', async () => {
  const { clock, phone, toolPhotos } = await createCacheScenario({ toolCount: 100, byteCount: 300_000 });
  phone.link.throttleLink({ bitsPerSecond: 30_000 });
  for (const source of toolPhotos) {
    const controller = new AbortController();
    void phone.client.getPhotoUri(source, { ...THUMBNAIL, signal: controller.signal });
    await clock.advanceBy(50);
    controller.abort();
  }
  await clock.advanceBy(MINUTE_MS);
  expect(uniq(listDownloads(phone).map(({ url }) => url)).length).toBeLessThanOrEqual(3);
});

test('a list of thumbnails does not hold up a change on a weak link', async () => {
  const { server, clock, phone, toolPhotos } = await createCacheScenario({
    toolCount: 50,
    byteCount: 300_000,
  });
  phone.link.throttleLink({ bitsPerSecond: 30_000 });
  for (const source of toolPhotos) void phone.client.getPhotoUri(source, THUMBNAIL);
  await clock.advanceBy(10 * SECOND_MS);
  await takeStock(phone, 3);
  await clock.advanceBy(1.5 * SECOND_MS);
  expect(getBin(server.records).balance).toBe(7);
});

test('thumbnails load in parallel on a fast link, up to a limit', async () => {
  const { clock, phone, toolPhotos } = await createCacheScenario({ toolCount: 50 });
  phone.link.getLatencyMs = () => 100;
  for (const source of toolPhotos) void phone.client.getPhotoUri(source, THUMBNAIL);
  await clock.advanceBy(SECOND_MS);
  const fileCount = phone.disk.files.size;
  await clock.advanceBy(200);
  expect(phone.disk.files.size - fileCount).toBe(MAX_PARALLEL_DOWNLOAD_COUNT);
});

test('the cache keeps a bounded number of thumbnails', async () => {
  const { clock, phone, toolPhotos, openPhoto } = await createCacheScenario({
    toolCount: MAX_CACHED_FILE_COUNT + 10,
  });
  for (const source of toolPhotos) await openPhoto(source, THUMBNAIL);
  await restartOffline(phone);
  await clock.advanceBy(MINUTE_MS);
  expect(phone.disk.files.size).toBe(MAX_CACHED_FILE_COUNT);
});
