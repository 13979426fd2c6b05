import { describe, expect, test } from 'vitest';

import { OperationError } from '@/domain/operations/errors';
import { PHOTO_VARIANTS } from '@/domain/photos/mediaProtocol';
import { MAX_PHOTO_BYTES } from '@/domain/photos/photos';
import { getSampleImage } from '@/functions/demo/sample/sampleValues';
import { connectUser } from '@/tests/support/connectedClients';
import { seedPendingPhotos, TOOL_PHOTO_PATH } from '@/tests/support/pendingPhotos';
import { createPhotoBytes } from '@/tests/support/photoScenario';
import { commitChanges } from '@/tests/support/serverCommits';
import { pushOperation } from '@/tests/support/serverOperations';

const JPEG_SIGNATURE = 'ffd8ffe0';
const PNG_SIGNATURE = '89504e470d0a1a0a';

function createImage(byteCount, signature = JPEG_SIGNATURE) {
  const bytes = Buffer.from(createPhotoBytes(byteCount));
  bytes.write(signature, 'hex');
  return bytes;
}

function expectFailure(request, code) {
  return expect(request).rejects.toMatchObject({ failure: { code } });
}

async function expectRetryableError(request, status) {
  await expect(request).rejects.toThrow(`received ${status}`);
  await expect(request).rejects.not.toBeInstanceOf(OperationError);
}

describe('upload', () => {
  test.each([
    ['a small JPEG', createImage(2000)],
    ['a PNG of exactly one part', createImage(1_000_000, PNG_SIGNATURE)],
    ['a JPEG of the maximum size', createImage(MAX_PHOTO_BYTES)],
  ])('%s reaches another user unchanged', async (_name, image) => {
    const company = await seedPendingPhotos();
    const [crew, foreman] = await Promise.all(['crew', 'foreman'].map((id) => connectUser(company, id)));
    const url = await crew.mediaStore.upload(image, TOOL_PHOTO_PATH);
    expect(url).toBe('media:/tools/tool/photo');
    expect(image.equals(await foreman.mediaStore.download(url))).toBe(true);
  });

  test('refuses other types and sizes, and stores nothing', async () => {
    const { mediaStore } = await connectUser(await seedPendingPhotos(), 'crew');
    for (const [bytes, code] of [
      [createImage(MAX_PHOTO_BYTES + 1), 'photo_too_large'],
      [createImage(MAX_PHOTO_BYTES * 5), 'photo_too_large'],
      [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'photo_type_unsupported'],
      [Buffer.alloc(0), 'photo_type_unsupported'],
    ]) {
      await expectFailure(mediaStore.upload(bytes, TOOL_PHOTO_PATH), code);
    }
    await expectFailure(mediaStore.download(TOOL_PHOTO_PATH), 'not_found');
  });

  test('the server checks the size itself', async () => {
    const { clients } = await connectUser(await seedPendingPhotos(), 'crew');
    const response = await fetch(`${clients.functionsUrl}/media/${TOOL_PHOTO_PATH}`, {
      method: 'PUT',
      body: createImage(MAX_PHOTO_BYTES + 1),
      headers: {
        Authorization: `Bearer ${await clients.auth.currentUser.getIdToken()}`,
        'Content-Type': 'application/octet-stream',
      },
    });
    expect(await response.json()).toMatchObject({ code: 'photo_too_large' });
  });

  test('requires a pending photo of the same user', async () => {
    const company = await seedPendingPhotos();
    const [crew, manager] = await Promise.all(['crew', 'manager'].map((id) => connectUser(company, id)));
    await expectFailure(manager.mediaStore.upload(createImage(100), TOOL_PHOTO_PATH), 'permission_denied');
    await expectFailure(crew.mediaStore.upload(createImage(100), 'tools/tool/other'), 'permission_denied');
    await expectFailure(crew.mediaStore.upload(createImage(100), 'tools/other/photo'), 'not_found');
  });

  test('a shorter second upload leaves no part of the first', async () => {
    const { mediaStore } = await connectUser(await seedPendingPhotos(), 'crew');
    await mediaStore.upload(createImage(1_500_000), TOOL_PHOTO_PATH);
    await mediaStore.upload(createImage(100), TOOL_PHOTO_PATH);
    expect(await mediaStore.download(TOOL_PHOTO_PATH)).toHaveLength(100);
  });

  test('a photo whose tool was archived meanwhile arrives, and brings the tool back', async () => {
    const company = await seedPendingPhotos();
    const { mediaStore } = await connectUser(company, 'crew');
    const removal = { collection: 'tools', recordIds: ['tool'] };
    expect(await pushOperation(company, 'manager', 'removeRecords', removal)).toMatchObject({ error: null });
    const url = await mediaStore.upload(createImage(100), TOOL_PHOTO_PATH);
    const payload = { collection: 'tools', recordId: 'tool', photoId: 'photo', url };
    expect(await pushOperation(company, 'crew', 'attachPhoto', payload)).toMatchObject({ status: 'applied' });
    expect(await mediaStore.download(url)).toHaveLength(100);
  });

  test('an attached photo can be neither replaced nor removed', async () => {
    const company = await seedPendingPhotos();
    const { mediaStore } = await connectUser(company, 'crew');
    const url = await mediaStore.upload(createImage(100), TOOL_PHOTO_PATH);
    const payload = { collection: 'tools', recordId: 'tool', photoId: 'photo', url };
    expect(await pushOperation(company, 'crew', 'attachPhoto', payload)).toMatchObject({ status: 'applied' });
    await mediaStore.upload(createImage(200), TOOL_PHOTO_PATH);
    await expectFailure(mediaStore.remove(url), 'permission_denied');
    expect(await mediaStore.download(url)).toHaveLength(100);
  });
});

describe('download', () => {
  test.each([
    ['certifications/card/photo', ['crew', 'foreman', 'manager']],
    ['messages/message/photo', ['crew', 'warehouse']],
  ])('%s and its thumbnail are limited to %j', async (path, readerIds) => {
    const company = await seedPendingPhotos();
    for (const userId of ['crew', 'crew-2', 'foreman', 'warehouse', 'manager']) {
      const { mediaStore } = await connectUser(company, userId);
      if (userId === 'crew') await mediaStore.upload(getSampleImage('EX-104418', userId).bytes, path);
      for (const variant of PHOTO_VARIANTS) {
        const download = mediaStore.download(path, { variant });
        if (readerIds.includes(userId)) expect((await download).length).toBeGreaterThan(1000);
        else await expectFailure(download, 'not_found');
      }
    }
  });

  test('is refused for another company, a signed-out phone and a disabled user', async () => {
    const [company, otherCompany] = await Promise.all([seedPendingPhotos(), seedPendingPhotos()]);
    const { mediaStore } = await connectUser(company, 'crew');
    const url = await mediaStore.upload(createImage(100), TOOL_PHOTO_PATH);
    await expectFailure((await connectUser(otherCompany, 'manager')).mediaStore.download(url), 'not_found');
    await expectRetryableError((await connectUser(company)).mediaStore.download(url), 401);
    await commitChanges(company, (transaction) =>
      transaction.updateRecord('users', 'crew', { status: 'disabled' }),
    );
    await expectRetryableError(mediaStore.download(url), 403);
  });

  test('is refused once the record no longer lists the photo', async () => {
    const company = await seedPendingPhotos();
    const { mediaStore } = await connectUser(company, 'crew');
    const url = await mediaStore.upload(createImage(100), TOOL_PHOTO_PATH);
    await commitChanges(company, (transaction) =>
      transaction.updateRecord('tools', 'tool', { pendingPhotos: [] }),
    );
    await expectFailure(mediaStore.download(url), 'not_found');
  });
});

test('only its uploader removes a photo', async () => {
  const company = await seedPendingPhotos();
  const [crew, manager] = await Promise.all(['crew', 'manager'].map((id) => connectUser(company, id)));
  const url = await crew.mediaStore.upload(createImage(100), TOOL_PHOTO_PATH);
  await expectFailure(manager.mediaStore.remove(url), 'permission_denied');
  await crew.mediaStore.remove(url);
  await expectFailure(crew.mediaStore.download(url), 'not_found');
});
