import { deleteApp } from 'firebase/app';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { expect, onTestFinished, test } from 'vitest';

import { formatPhotoPath } from '@/domain/photos/photos';
import { createFirebaseBackend } from '@/services/backend/Backend';
import { createHttpMediaStore } from '@/services/media/httpMediaStore';
import { readStoredRecord, seedTestCompany, waitForEmail } from '@/tests/support/emulator';
import { createTestClients } from '@/tests/support/firebaseClients';
import { createOperation, pushOperation } from '@/tests/support/serverOperations';
import { createTestEmail, getOutcome } from '@/tests/support/signInServer';

// The SDK logs each refused write as an error.
setLogLevel('silent');

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** Returns requests to `company` that all use one token: that of `userId`, or one from `backend.signInWithToken`. */
async function openSession(company, userId) {
  const clients = await createTestClients(company, userId);
  onTestFinished(() => deleteApp(clients.auth.app));
  const { firestore, auth } = clients;
  const backend = createFirebaseBackend(clients);
  const companyPath = `companies/${company.companyId}`;
  const callFunction = (name, data) =>
    backend.callFunction(name, { companyId: company.companyId, userId: auth.currentUser.uid, ...data });
  return {
    backend,
    mediaStore: createHttpMediaStore(clients),
    readDocument: (path) => getOutcome(getDocFromServer(doc(firestore, companyPath, path))),
    writeDocument: (path, fields) => getOutcome(updateDoc(doc(firestore, companyPath, path), fields)),
    listDocuments: (name, ...filters) =>
      getOutcome(getDocsFromServer(query(collection(firestore, companyPath, name), ...filters))),
    readPage: (name) =>
      callFunction('getReplicaPage', { pageTokens: [{ collection: name, startAfter: null }] }),
    pushOperation: (op, payload) =>
      callFunction('pushOperations', { sentAt: Date.now(), operations: [createOperation(op, payload)] }).then(
        ({ results }) => results[0].error?.code ?? 'ok',
        (error) => error.code,
      ),
  };
}

function probeAccess(session, collectionName) {
  return Promise.all([
    session.listDocuments(collectionName),
    getOutcome(session.readPage(collectionName)),
    session.pushOperation('renameUser', { userId: 'crew', displayName: 'Renamed' }),
  ]);
}

const ALLOWED = ['ok', 'ok', 'ok'];
/** A refused request has the code `permission-denied`, and a rejected operation `permission_denied`. */
const DENIED = ALLOWED.map(() => expect.stringMatching(/^permission[-_]denied$/));

test.each([
  ['disableUser', {}, 'tools'],
  ['revokeSessions', {}, 'tools'],
  ['changeRole', { role: 'crew', isAdmin: false }, 'userContacts'],
])('after %s an existing token loses access at once', async (op, fields, collectionName) => {
  const company = await seedTestCompany();
  const session = await openSession(company, 'manager-2');
  expect(await probeAccess(session, collectionName)).toEqual(ALLOWED);

  await pushOperation(company, 'manager', op, { userId: 'manager-2', ...fields });

  expect(await probeAccess(session, collectionName)).toEqual(DENIED);
});

test('enabling a person admits a new token and not the old one', async () => {
  const company = await seedTestCompany();
  const oldSession = await openSession(company, 'manager-2');
  for (const op of ['disableUser', 'enableUser'])
    await pushOperation(company, 'manager', op, { userId: 'manager-2' });

  expect(await probeAccess(oldSession, 'tools')).toEqual(DENIED);
  expect(await probeAccess(await openSession(company, 'manager-2'), 'tools')).toEqual(ALLOWED);
});

test.each(['crew', 'foreman', 'warehouse', 'manager', 'applicant'])(
  '%s cannot raise their own role',
  async (userId) => {
    const company = await seedTestCompany((builder) =>
      builder.addUser({ id: 'applicant', displayName: 'Pat', role: 'crew', status: 'pending' }),
    );
    const session = await openSession(company, userId);
    const fields = { role: 'manager', isAdmin: true };

    const outcomes = await Promise.all([
      session.pushOperation('changeRole', { userId, ...fields }),
      session.pushOperation('approveUser', { userId, ...fields }),
      session.pushOperation('updateProfile', fields),
      session.writeDocument(`users/${userId}`, fields),
    ]);

    expect(outcomes).not.toContain('ok');
    expect(await readStoredRecord(company, 'users', userId)).toMatchObject(
      company.getRecord('users', userId),
    );
  },
);

test('only its two people read a conversation and its photos', async () => {
  const company = await seedTestCompany((builder) => {
    builder.updateRecord('users', 'manager', { isAdmin: true });
    builder.runOperation('crew', 'sendMessage', { toUserId: 'foreman', body: 'Private', photoId: 'photo' });
  });
  const [{ id, conversationId }] = company.listRecords('messages');
  const sender = await openSession(company, 'crew');
  const url = await sender.mediaStore.upload(
    JPEG_BYTES,
    formatPhotoPath({ collection: 'messages', recordId: id, photoId: 'photo' }),
  );

  for (const [userId, isParticipant] of [
    ['foreman', true],
    ['manager', false],
    ['crew-2', false],
  ]) {
    const session = await openSession(company, userId);
    expect(
      await Promise.all([
        session.readDocument(`conversations/${conversationId}`),
        session.readDocument(`messages/${id}`),
        session.listDocuments('messages', where('participantIds', 'array-contains', 'foreman')),
      ]),
    ).toEqual(isParticipant ? ALLOWED : DENIED);
    for (const name of ['messages', 'conversations'])
      expect(JSON.stringify(await session.readPage(name)).includes('Private')).toBe(isParticipant);
    expect(await getOutcome(session.mediaStore.download(url))).toBe(isParticipant ? 'ok' : 'not_found');
  }
});

test('a sign-in that the office attached reads no earlier message, and the other participant keeps them', async () => {
  const email = createTestEmail();
  const company = await seedTestCompany((builder) => {
    builder.addEmailAddress('foreman', email);
    builder.runOperation('crew', 'sendMessage', { toUserId: 'foreman', body: 'Private', photoId: 'photo' });
  });
  const [{ id, conversationId }] = company.listRecords('messages');
  const sender = await openSession(company, 'crew');
  const url = await sender.mediaStore.upload(
    JPEG_BYTES,
    formatPhotoPath({ collection: 'messages', recordId: id, photoId: 'photo' }),
  );
  const earlierSession = await openSession(company, 'foreman');
  await pushOperation(company, 'manager', 'changeAddresses', { userId: 'foreman', email: createTestEmail() });
  await sender.pushOperation('sendMessage', { toUserId: 'foreman', body: 'Later' });
  const session = await openSession(company, 'foreman');
  const { identityId } = await readStoredRecord(company, 'users', 'foreman');
  const listOwnedDocuments = (reader, ownerId) =>
    Promise.all([
      reader.listDocuments('messages', where('participantIds', 'array-contains', ownerId)),
      reader.listDocuments('conversations', where('participantIds', 'array-contains', ownerId)),
      reader.listDocuments('notifications', where('userId', '==', ownerId)),
    ]);

  expect(await listOwnedDocuments(earlierSession, 'foreman')).toEqual(DENIED);
  expect(await listOwnedDocuments(session, 'foreman')).toEqual(DENIED);
  expect(await listOwnedDocuments(session, identityId)).toEqual(ALLOWED);
  expect(await listOwnedDocuments(sender, 'crew')).toEqual(ALLOWED);
  const paths = [
    `messages/${id}`,
    `conversations/${conversationId}`,
    `notifications/${company.listRecords('notifications')[0].id}`,
  ];
  expect(await Promise.all(paths.map(session.readDocument))).toEqual(DENIED);
  for (const name of ['messages', 'conversations', 'notifications']) {
    const json = JSON.stringify(await session.readPage(name));
    expect(json).toContain(identityId);
    expect(json).not.toContain(conversationId);
  }
  expect(await getOutcome(session.mediaStore.download(url))).toBe('not_found');
  expect(await getOutcome(sender.mediaStore.download(url))).toBe('ok');
  expect((await waitForEmail(email)).text).toContain('Max Manager changed your Toolmuster sign-in');
});

test('a demo token reads and writes nothing of a real company that has a user with the same ID', async () => {
  const company = await seedTestCompany();
  const session = await openSession(company);
  const { token } = await session.backend.callFunction('startDemo', { role: 'manager' });
  await session.backend.signInWithToken(token);

  expect(await probeAccess(session, 'tools')).toEqual(DENIED);
  expect(await session.readDocument('users/manager')).toBe('permission-denied');
  expect(await session.writeDocument('users/manager', { displayName: 'Visitor' })).toBe('permission-denied');
});
