import { expect, test } from 'vitest';

import { addTask } from '@/tests/support/fieldRecords';
import { createPhotoBytes } from '@/tests/support/photoScenario';
import { createSyncScenario, reconnectPhone } from '@/tests/support/syncScenario';

test('a photo that is removed before its upload never reaches the server, and leaves no failure', async () => {
  const { server, phone } = await createSyncScenario({
    userId: 'foreman',
    arrangeCompany: (company) => addTask(company),
  });
  const [{ id: taskId }] = server.records.listRecords('tasks');
  const photoId = server.random.createUuid();
  phone.link.setMode('offline');
  await phone.client.submitOperation('addTaskPhotos', { taskId, photoIds: [photoId] }, [
    { photoId, bytes: createPhotoBytes(100) },
  ]);
  await phone.client.submitOperation('removeTaskPhoto', { taskId, photoId });

  await reconnectPhone(phone);
  expect(server.records.getRecord('tasks', taskId)).toMatchObject({ photoUrls: [], pendingPhotos: [] });
  expect(server.mediaFilesByUrl.size).toBe(0);
  expect(phone.client.listOutboxItems()).toEqual([]);
});

test('a card that is withdrawn before its photo uploads leaves no failure', async () => {
  const { server, phone } = await createSyncScenario({ userId: 'crew' });
  const photoId = server.random.createUuid();
  phone.link.setMode('offline');
  await phone.client.submitOperation('submitCertification', { type: 'OSHA 10', expiresOn: null, photoId }, [
    { photoId, bytes: createPhotoBytes(100) },
  ]);
  const [{ id: certificationId }] = phone.view.listRecords('certifications');
  await phone.client.submitOperation('withdrawCertification', { certificationId });

  await reconnectPhone(phone);
  expect(server.records.listRecords('certifications')).toEqual([]);
  expect(server.mediaFilesByUrl.size).toBe(0);
  expect(phone.client.listOutboxItems()).toEqual([]);
});
