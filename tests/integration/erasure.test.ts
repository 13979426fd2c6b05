import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { addJoinRequest, deleteJoinRequest } from '@/domain/people/joinRequests';
import { DAY_MS, SECOND_MS } from '@/domain/time';
import { storeCompany } from '@/functions/demo/storeCompany';
import { createErasureFunctions } from '@/functions/erasure';
import {
  requestAccountDeletion,
  requestCompanyDeletion,
  requestCompanyRestoration,
  requestPersonErasure,
} from '@/functions/erasure/erasureRequests';
import { getMediaCollection, getThumbnailReference } from '@/functions/media/mediaDocuments';
import { getReplicaHead } from '@/functions/sync/getReplicaHead';
import { createTestServer } from '@/tests/support/emulator';
import {
  addPersonWithData,
  attachSentinelPhoto,
  findSentinels,
  readStoredTexts,
} from '@/tests/support/erasure';
import { createIsolatedServer } from '@/tests/support/serverCommits';
import { pushOperation } from '@/tests/support/serverOperations';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

/** Stores companies in a project of their own, so that its schedules and its clock reach no other test. */
async function createDeployment(company, ...otherCompanies) {
  const { companyId } = company;
  const { firestore } = createIsolatedServer().services;
  const clock = { offsetMs: 0, stepMs: 0 };
  const auth = { deleteUser: vi.fn(async () => {}) };
  const server = createTestServer({
    firestore,
    auth,
    getTime: () => Date.now() + (clock.offsetMs += clock.stepMs),
  });
  for (const builder of [company, ...otherCompanies]) await storeCompany(server, builder);
  const getCaller = (userId) => ({
    companyId,
    userId,
    sessionVersion: company.getRecord('users', userId)?.sessionVersion ?? 1,
  });
  return {
    server,
    auth,
    clock,
    getCaller,
    sendRequest: (handleRequest, userId, fields) =>
      handleRequest(server, getCaller(userId), { companyId, userId, ...fields }),
    pushAs: (userId, op, payload) => pushOperation(company, userId, op, payload, server),
    commitChanges: (applyChanges) => server.committer.commitTransaction(companyId, applyChanges),
    runSchedule: (name) => createErasureFunctions(server)[name].run({}),
    findPaths: async (sentinels, searchedCompany = company) =>
      findSentinels(await readStoredTexts(searchedCompany, server.services), sentinels),
  };
}

function listPaths(pathsBySentinel) {
  return Object.values(pathsBySentinel).flat();
}

test('an interrupted erasure resumes, leaves nothing of the person and takes nothing of anyone else', async () => {
  const company = createTestCompany();
  const person = addPersonWithData(company, 'Ana Ruiz');
  const colleague = addPersonWithData(company, 'Ana Ruiz Soto');
  const { userId, sentinels } = person;
  for (const index of range(120))
    company.runOperation(userId, 'sendMessage', { toUserId: 'crew', body: `${sentinels.message} ${index}` });
  const { auth, clock, sendRequest, pushAs, commitChanges, runSchedule, findPaths } =
    await createDeployment(company);
  await commitChanges((transaction) => transaction.deleteRecord('certifications', person.deletedCardId));
  await pushAs('manager', 'changeAddresses', { userId: 'crew', email: sentinels.email, phone: null });
  const keptSentinels = {
    ...colleague.sentinels,
    name: 'Ana Ruiz Soto',
    id: colleague.userId,
    reply: 'Hello Ana',
  };
  const keptPaths = await findPaths(keptSentinels);
  const initialPaths = await findPaths(sentinels);
  expect(Object.values(initialPaths)).not.toContainEqual([]);
  expect(initialPaths.email.join()).toMatch(/notifications.*operationResults/);

  // The request's deadline passes after one step.
  clock.stepMs = 3 * SECOND_MS;
  await sendRequest(requestAccountDeletion, userId);
  clock.stepMs = 0;
  expect((await findPaths(sentinels)).message).not.toEqual([]);
  const lateResults = [
    await pushAs('manager', 'addCertification', {
      userId,
      type: 'OSHA 10',
      number: sentinels.card,
      expiresOn: null,
    }),
    await pushAs('manager', 'changeAddresses', { userId, email: sentinels.email, phone: null }),
    await pushAs('manager', 'enableUser', { userId }),
    await pushAs('foreman', 'sendMessage', { toUserId: userId, body: 'Late' }),
  ];
  await runSchedule('continueErasures');

  expect(lateResults.map(({ error }) => error.code)).toEqual([
    ...Array(3).fill('user_erased'),
    'recipient_unavailable',
  ]);
  expect(listPaths(await findPaths({ ...sentinels, erasure: 'erasures/' }))).toEqual([]);
  expect(auth.deleteUser.mock.calls).toEqual([[userId]]);
  await commitChanges((reader) => {
    expect(reader.getRecord('users', userId)).toMatchObject({ displayName: 'Ana Ruiz', status: 'disabled' });
    expect(reader.getRecord('qualifications', userId)).toBeUndefined();
    expect(reader.getRecord('tools', person.heldToolId).holderUserId).toBe(userId);
    const notifications = reader.queryRecords('notifications', 'userId', 'manager');
    const cardNotifications = notifications.filter(({ targetType }) => targetType === 'certifications');
    expect(cardNotifications.map(({ params }) => params.actorName)).toEqual([
      'Ana Ruiz Soto',
      'Ana Ruiz Soto',
    ]);
  });

  await sendRequest(requestPersonErasure, 'manager', { personId: userId, erasesName: true });
  await runSchedule('continueErasures');
  expect(await findPaths({ name: '"Ana Ruiz"' })).toEqual({ name: [] });
  expect(await findPaths(keptSentinels)).toEqual(keptPaths);

  // This erasure meets the tombstones of the first.
  await pushAs('manager', 'disableUser', { userId: colleague.userId });
  await sendRequest(requestAccountDeletion, colleague.userId);
  await runSchedule('continueErasures');
  expect(listPaths(await findPaths(colleague.sentinels))).toEqual([]);
});

test.each(['pending', 'declined'])('a %s applicant deletes their request with their name', async (state) => {
  const company = createTestCompany();
  const joinCode = company.addJoinCode();
  const { server, getCaller, sendRequest, commitChanges, runSchedule, findPaths } =
    await createDeployment(company);
  const sentinels = { displayName: 'Pat Applicant', address: 'pat@example.com' };
  const applicant = { ...sentinels, locale: 'en', badgeCode: company.createLabelCode() };
  const { id } = await commitChanges((transaction) => addJoinRequest(transaction, joinCode, applicant));
  if (state === 'declined') await commitChanges((transaction) => deleteJoinRequest(transaction, id));

  await sendRequest(requestAccountDeletion, id);
  await sendRequest(requestAccountDeletion, id);
  await runSchedule('continueErasures');

  expect(listPaths(await findPaths({ ...sentinels, entry: 'signInAddresses/' }))).toEqual([]);
  const caller = getCaller(id);
  expect(await getReplicaHead(server.database, caller, { ...caller, clientIds: [] })).toEqual({
    access: 'erased',
  });
});

test('a phone that was signed out deletes nothing, also after its user is disabled', async () => {
  const { sendRequest, pushAs } = await createDeployment(createTestCompany());
  for (const op of ['revokeSessions', 'disableUser']) {
    await pushAs('manager', op, { userId: 'crew' });
    await expect(sendRequest(requestAccountDeletion, 'crew')).rejects.toThrow('permission_denied');
  }
});

test('the demo refuses every request', async () => {
  const { sendRequest } = await createDeployment(createTestCompany({ isDemo: true }));
  const fields = { companyName: 'Test Electric', personId: 'crew', erasesName: true };
  for (const request of [
    requestAccountDeletion,
    requestPersonErasure,
    requestCompanyDeletion,
    requestCompanyRestoration,
  ])
    await expect(sendRequest(request, 'manager', fields)).rejects.toThrow('demo_restricted');
});

test('a company is purged after 30 days with its photos and root documents, and no other is touched', async () => {
  const [company, otherCompany] = [0, 1].map(() => {
    const builder = createTestCompany({ companyId: randomUUID() });
    addPersonWithData(builder, 'Ana Ruiz');
    builder.addJoinCode();
    builder.addRecord('coordinatePurges', { id: builder.companyId, passIndex: 0, lastRecordId: null });
    return builder;
  });
  const { auth, clock, sendRequest, runSchedule, findPaths } = await createDeployment(company, otherCompany);
  await sendRequest(requestCompanyDeletion, 'manager', { companyName: 'Test Electric' });
  clock.offsetMs = 29 * DAY_MS;
  await runSchedule('purgeDeletedData');
  expect(auth.deleteUser).not.toHaveBeenCalled();
  const otherPaths = await findPaths({ id: otherCompany.companyId }, otherCompany);

  clock.offsetMs = 30 * DAY_MS;
  auth.deleteUser.mockResolvedValueOnce().mockRejectedValueOnce(new Error('unavailable'));
  await expect(runSchedule('purgeDeletedData')).rejects.toThrow('failed in 1 companies');
  await runSchedule('purgeDeletedData');

  expect(await findPaths({ id: company.companyId })).toEqual({ id: [] });
  expect(new Set(auth.deleteUser.mock.calls.flat())).toEqual(
    new Set(company.listRecords('users').map(({ id }) => id)),
  );
  expect(await findPaths({ id: otherCompany.companyId }, otherCompany)).toEqual(otherPaths);
});

test('the sweep deletes dropped photos after a week, and keeps listed, pending and restorable ones', async () => {
  const company = createTestCompany();
  for (const id of ['listed', 'pending', 'removed', 'dropped', 'unmarked']) {
    const pendingPhotos = [{ photoId: 'photo', userId: 'warehouse' }];
    attachSentinelPhoto(company, 'tools', addTool(company, { id, pendingPhotos }), id);
    if (id === 'pending') company.updateRecord('tools', id, { photoUrl: null, pendingPhotos });
  }
  company.updateRecord('tools', 'unmarked', { photoUrl: null });
  const { server, clock, commitChanges, runSchedule, findPaths } = await createDeployment(company);
  const media = getMediaCollection(server.services.firestore, company.companyId);
  await getThumbnailReference(media.doc('tools.dropped.photo')).set({ bytes: Buffer.from('thumbnail') });
  const listToolIds = async () => (await media.listDocuments()).map(({ id }) => id.split('.')[1]).sort();
  await runSchedule('purgeDeletedData');
  await commitChanges((transaction) => {
    const fields = transaction.requireRecord('tools', 'removed');
    transaction.setRecord('removedRecords', { id: 'removed', collection: 'tools', fields });
    transaction.deleteRecord('tools', 'removed');
    transaction.updateRecord('tools', 'dropped', { photoUrl: null });
  });

  clock.offsetMs = 6 * DAY_MS;
  await runSchedule('purgeDeletedData');
  expect(await listToolIds()).toHaveLength(5);
  clock.offsetMs = 8 * DAY_MS;
  await runSchedule('purgeDeletedData');

  expect(await listToolIds()).toEqual(['listed', 'pending', 'removed']);
  expect(await findPaths({ marker: 'droppedPhotos' })).toEqual({ marker: [] });
});
