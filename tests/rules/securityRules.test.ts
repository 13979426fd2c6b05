import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { mapValues } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { LOOPBACK_HOST } from '@/dev/config';
import { COLLECTION_NAMES } from '@/domain/registry/collections';
import { getCollectionPath, getSequencePath } from '@/domain/registry/paths';
import { getReadScope } from '@/domain/registry/visibility';
import { TEST_PORTS } from '@/tests/support/emulator';

import { CALLERS, COLLECTION_ROWS, MEMBER_IDS, SERVER_COLLECTION_PATHS } from './accessRows';

const COMPANY_ID = 'company-a';
const CALLER_IDS = Object.keys(CALLERS);
const FROM_SERVER = { source: 'server' };
const ROWS_BY_PATH = Object.fromEntries([
  ...Object.entries(COLLECTION_ROWS)
    .filter(([collection]) => collection !== 'companies')
    .map(([collection, row]) => [getCollectionPath(COMPANY_ID, collection), row]),
  ...SERVER_COLLECTION_PATHS.map((path) => [path, { readerIds: [] }]),
]);

let environment;

function createUser(callerId) {
  return { status: 'active', isAdmin: false, sessionVersion: 1, ...CALLERS[callerId]?.user };
}

function createOwnedDocument(ownerId) {
  return { userId: ownerId, participantIds: [ownerId, 'colleague'] };
}

/** Gives every collection one document per caller, and one that belongs to a colleague. */
function seedDocuments(firestore) {
  const batch = firestore.batch();
  for (const ownerId of [...CALLER_IDS, 'colleague']) {
    for (const path of Object.keys(ROWS_BY_PATH))
      batch.set(firestore.doc(`${path}/${ownerId}`), {
        ...createOwnedDocument(ownerId),
        ...createUser(ownerId),
      });
    if (CALLERS[ownerId]?.user === null)
      batch.delete(firestore.doc(`companies/${COMPANY_ID}/users/${ownerId}`));
  }
  batch.set(firestore.doc('companies/company-b/users/other-company'), createUser('other-company'));
  batch.set(firestore.doc(`companies/${COMPANY_ID}`), { name: 'Test Electric' });
  batch.set(firestore.doc(getSequencePath(COMPANY_ID)), { sequenceNumber: 1 });
  return batch.commit();
}

function connectCaller(callerId) {
  const { user, claims } = CALLERS[callerId];
  const token = { companyId: COMPANY_ID, role: user?.role, sessionVersion: 1, ...claims };
  const context =
    claims === null
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(callerId, token);
  return context.firestore();
}

/** Returns the names of the requests that succeed. Any failure other than a denial is an error. */
async function listAllowedRequests(requests) {
  const names = await Promise.all(
    Object.entries(requests).map(([name, request]) =>
      request.then(
        () => [name],
        (error) => (error.code === 'permission-denied' ? [] : Promise.reject(error)),
      ),
    ),
  );
  return names.flat();
}

function sendWrites(reference, callerId) {
  return {
    create: reference.parent.doc('new').set(createOwnedDocument(callerId)),
    update: reference.update({ role: 'manager' }),
    delete: reference.delete(),
  };
}

function sendCollectionRequests(collection, callerId) {
  return {
    getOwn: collection.doc(callerId).get(FROM_SERVER),
    getOther: collection.doc('colleague').get(FROM_SERVER),
    listAll: collection.get(FROM_SERVER),
    listByUserId: collection.where('userId', '==', callerId).get(FROM_SERVER),
    listByParticipant: collection.where('participantIds', 'array-contains', callerId).get(FROM_SERVER),
    ...sendWrites(collection.doc(callerId), callerId),
  };
}

function listExpectedRequests({ readerIds, ownerField }, path, callerId) {
  if (readerIds.includes(callerId))
    return ['getOwn', 'getOther', 'listAll', 'listByUserId', 'listByParticipant'];
  if (ownerField && MEMBER_IDS.includes(callerId))
    return ['getOwn', ownerField === 'userId' ? 'listByUserId' : 'listByParticipant'];
  return path.endsWith('/users') && ['pending', 'disabled', 'revoked', 'no-user-document'].includes(callerId)
    ? ['getOwn']
    : [];
}

beforeAll(async () => {
  setLogLevel('silent');
  // A project of its own keeps these documents away from triggers and from other tests.
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: {
      host: LOOPBACK_HOST,
      port: TEST_PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  await environment.withSecurityRulesDisabled((context) => seedDocuments(context.firestore()));
});

afterAll(() => environment.cleanup());

test('every collection has a row', () => {
  expect(Object.keys(COLLECTION_ROWS).sort()).toEqual([...COLLECTION_NAMES].sort());
});

test.each(MEMBER_IDS)('the visibility table agrees with the rows for %s', (callerId) => {
  const scopes = mapValues(COLLECTION_ROWS, (_row, collection) => {
    const scope = getReadScope(createUser(callerId), collection);
    return scope?.field ?? scope;
  });
  expect(scopes).toEqual(
    mapValues(COLLECTION_ROWS, (row) =>
      row.readerIds.includes(callerId) ? 'all' : (row.ownerField ?? null),
    ),
  );
});

describe.concurrent.each(CALLER_IDS)('%s', (callerId) => {
  let firestore;

  beforeAll(() => {
    firestore = connectCaller(callerId);
  });

  test.each(Object.entries(ROWS_BY_PATH))('collection %s', async (path, row) => {
    const requests = sendCollectionRequests(firestore.collection(path), callerId);
    expect(await listAllowedRequests(requests)).toEqual(listExpectedRequests(row, path, callerId));
  });

  test.each([`companies/${COMPANY_ID}`, getSequencePath(COMPANY_ID)])('document %s', async (path) => {
    const reference = firestore.doc(path);
    const requests = {
      get: reference.get(FROM_SERVER),
      list: reference.parent.get(FROM_SERVER),
      ...sendWrites(reference, callerId),
    };
    expect(await listAllowedRequests(requests)).toEqual(MEMBER_IDS.includes(callerId) ? ['get'] : []);
  });

  test('a query across companies', async () => {
    expect(await listAllowedRequests({ list: firestore.collectionGroup('tools').get(FROM_SERVER) })).toEqual(
      [],
    );
  });
});
