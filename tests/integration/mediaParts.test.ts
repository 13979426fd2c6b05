import sharp from 'sharp';
import { expect, test } from 'vitest';

import { computeFileDigest, MIN_MEDIA_PART_BYTES } from '@/domain/photos/mediaProtocol';
import { parsePhotoPath } from '@/domain/photos/photos';
import { getSampleImage } from '@/functions/demo/sample/sampleValues';
import { MEMBER_LIMITS } from '@/functions/limits/MemberLimiter';
import { getMediaReference } from '@/functions/media/mediaDocuments';
import { uploadMedia } from '@/functions/media/mediaRequests';
import { PARTIAL_UPLOAD_LIFETIME_MS } from '@/functions/media/partialUploads';
import { createHttpMediaTransport } from '@/services/media/httpMediaStore';
import { connectUser } from '@/tests/support/connectedClients';
import { createTestServer, getTestServer } from '@/tests/support/emulator';
import { seedPendingPhotos, TOOL_PHOTO_PATH } from '@/tests/support/pendingPhotos';
import { createPhotoBytes } from '@/tests/support/photoScenario';

const PHOTO = createPhotoBytes(30_000);

function createPart(offset, endOffset, file = PHOTO) {
  return { ...computeFileDigest(file), offset, bytes: file.slice(offset, endOffset) };
}

async function createUploadScenario() {
  const company = await seedPendingPhotos();
  const { clients, session, mediaStore } = await connectUser(company, 'crew');
  const reference = parsePhotoPath(TOOL_PHOTO_PATH);
  const mediaReference = getMediaReference(getTestServer().services.firestore, company.companyId, reference);
  return {
    mediaStore,
    mediaReference,
    request: { caller: session, user: company.requireRecord('users', 'crew'), reference },
    uploadPart: (part) => createHttpMediaTransport(clients).uploadPart(TOOL_PHOTO_PATH, part),
    listUploadDocuments: async () => (await mediaReference.collection('mediaUploads').get()).docs,
  };
}

test('repeated and misplaced parts are ignored, and a complete upload leaves none behind', async () => {
  const { mediaStore, uploadPart, listUploadDocuments } = await createUploadScenario();
  for (const [offset, endOffset, expectedBytes] of [
    [0, 10_000, 10_000],
    [0, 5000, 10_000],
    [20_000, 30_000, 10_000],
    [0, 0, 10_000],
    [10_000, 30_000, 30_000],
    [10_000, 30_000, 30_000],
    [0, 0, 30_000],
  ])
    expect(await uploadPart(createPart(offset, endOffset))).toBe(expectedBytes);
  expect(Buffer.compare(await mediaStore.download(TOOL_PHOTO_PATH), PHOTO)).toBe(0);
  expect(await listUploadDocuments()).toEqual([]);
});

test('a file that does not match its checksum is discarded, and can be sent again', async () => {
  const { mediaStore, uploadPart } = await createUploadScenario();
  await uploadPart({ ...createPart(0, 10_000), bytes: new Uint8Array(10_000) });
  await expect(mediaStore.upload(PHOTO, TOOL_PHOTO_PATH)).rejects.toThrow('found 0');
  await expect(mediaStore.download(TOOL_PHOTO_PATH)).rejects.toThrow('not_found');
  await mediaStore.upload(PHOTO, TOOL_PHOTO_PATH);
  expect(Buffer.compare(await mediaStore.download(TOOL_PHOTO_PATH), PHOTO)).toBe(0);
});

test('a part that is too short or outside its file is refused', async () => {
  const { uploadPart, listUploadDocuments } = await createUploadScenario();
  for (const part of [
    createPart(0, MIN_MEDIA_PART_BYTES - 1),
    { ...createPart(0, 10_000), offset: 25_000 },
    { ...createPart(0, 10_000), offset: -1 },
  ])
    await expect(uploadPart(part)).rejects.toThrow('invalid_payload');
  expect(await listUploadDocuments()).toEqual([]);
});

test('abandoned parts expire', async () => {
  const { request, uploadPart, listUploadDocuments } = await createUploadScenario();
  await uploadPart(createPart(0, 10_000));
  const expiryTime = Date.now() + PARTIAL_UPLOAD_LIFETIME_MS;
  const documents = await listUploadDocuments();
  expect(documents.map((document) => document.get('deleteAt').toMillis() <= expiryTime)).toEqual([
    true,
    true,
  ]);
  const context = createTestServer({ getTime: () => expiryTime });
  expect(await uploadMedia({ ...request, context }, createPart(0, 0))).toBe(0);
});

test('no part is stored past the daily limit', async () => {
  const { request, listUploadDocuments } = await createUploadScenario();
  // A running clock could pass midnight, when the limit starts again.
  const now = Date.now();
  const context = createTestServer({ getTime: () => now });
  const excessBytes = MEMBER_LIMITS.photoBytes.maxCount + 1;
  await expect(
    context.memberLimiter.chargeUsage(request.caller, 'photoBytes', excessBytes),
  ).rejects.toThrow();
  await expect(uploadMedia({ ...request, context }, createPart(0, 10_000))).rejects.toThrow('rate_limited');
  expect(await listUploadDocuments()).toEqual([]);
});

test('a file as release 1.0.0 stored it downloads in parts and has a thumbnail', async () => {
  const { mediaStore, mediaReference } = await createUploadScenario();
  const file = getSampleImage('E-101 Level 1 power', 'crew');
  await mediaReference.set({ ...file, partIds: [] });
  const thumbnail = await mediaStore.download(TOOL_PHOTO_PATH, { variant: 'thumbnail' });
  expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 384, height: 307 });
  expect(Buffer.compare(await mediaStore.download(TOOL_PHOTO_PATH), file.bytes)).toBe(0);
});
