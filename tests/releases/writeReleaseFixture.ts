import { noop } from 'es-toolkit';
import { PNG } from 'pngjs';

import { runScript } from '@/dev/scripts/environment';
import { getErasureId } from '@/domain/erasure/startErasure';
import { applyOperation } from '@/domain/operations/applyOperation';
import { OperationError } from '@/domain/operations/errors';
import { COMPANY_FORMAT_VERSION } from '@/domain/registry/formatVersions';
import { OPERATIONS } from '@/domain/registry/operations';
import { parseOperation } from '@/domain/registry/parseOperation';
import { getRecordPath } from '@/domain/registry/paths';
import { hasRole, ROLES } from '@/domain/roles';
import { storeCompany } from '@/functions/demo/storeCompany';
import { version } from '@/package.json';
import { openInterfaceStore } from '@/redux/persistence';
import { rememberChoice } from '@/redux/slices/lastChoicesSlice';
import { setLocale } from '@/redux/slices/preferencesSlice';
import { startSession } from '@/redux/slices/sessionSlice';
import { addDraftTools } from '@/redux/slices/transferDraftSlice';
import { listFailures } from '@/sync/outbox/outboxItem';
import { loadAreas } from '@/tests/simulation/loadAreas';
import { getTestServer } from '@/tests/support/emulator';
import { openEmulatorClient, waitForState, waitUntilPushed } from '@/tests/support/emulatorPhone';
import { addBin, createTakePayload } from '@/tests/support/fieldRecords';
import { createTestClients } from '@/tests/support/firebaseClients';
import { createUnsettledPromise } from '@/tests/support/memoryClock';
import { MemoryDisk } from '@/tests/support/memoryDisk';
import { createRandom } from '@/tests/support/random';
import { createRecordingServer } from '@/tests/support/serverCommits';
import { createOperation, pushOperation } from '@/tests/support/serverOperations';
import { addTool, createTestCompany, createTransferPayload } from '@/tests/support/testCompany';

import { writePayloadFixture } from './payloadFixture';
import { listCompanyDocuments, replaceCompanyDocuments, writeFixture } from './releaseFixture';

const SESSION = { companyId: `release-${version.replaceAll('.', '-')}`, userId: 'warehouse' };
const PHOTO_BYTES = new Uint8Array(PNG.sync.write(new PNG({ width: 1, height: 1 })));
const ATTEMPT_COUNT = 10;

const random = createRandom(1);

/** Yields several random payloads for each operation that `userId` may submit. */
function* generateOperations(areas, view, userId) {
  const user = view.getRecord('users', userId);
  for (let attemptIndex = 0; attemptIndex < ATTEMPT_COUNT; attemptIndex += 1) {
    for (const [op, generatePayload] of areas.flatMap((area) => Object.entries(area.payloadGenerators))) {
      const photos = [];
      const createPhotoId = () =>
        photos[photos.push({ photoId: random.createUuid(), bytes: PHOTO_BYTES }) - 1].photoId;
      const payload =
        hasRole(user, ...OPERATIONS[op].roles) &&
        generatePayload({ view, user, random, now: Date.now(), peerViews: [], createPhotoId });
      if (payload)
        yield {
          op,
          payload,
          photos: photos.filter(({ photoId }) => JSON.stringify(payload).includes(photoId)),
        };
    }
  }
}

/** Applies the random operations that write the first record of a collection. */
function fillEmptyCollections(company, areas) {
  for (const userId of ROLES) {
    for (const { op, payload } of generateOperations(areas, company, userId)) {
      const environment = { ...SESSION, userId, reader: company, now: company.now };
      const { writes } = applyOperation(parseOperation(createOperation(op, payload)), environment);
      if (writes.some(({ collection }) => company.listRecords(collection).length === 0))
        company.tryOperation(userId, op, payload);
    }
  }
}

function buildCompany(areas) {
  const company = createTestCompany({ companyId: SESSION.companyId, now: Date.now() - 60_000 });
  company.updateRecord('users', SESSION.userId, { isAdmin: true });
  for (const area of areas) area.seedCompany?.(company, random);
  company.addRecord('migrationCursors', {
    id: SESSION.companyId,
    targetVersion: COMPANY_FORMAT_VERSION,
    lastRecordId: null,
  });
  company.addRecord('erasures', {
    id: getErasureId(SESSION.companyId, 'erased'),
    companyId: SESSION.companyId,
    userId: 'erased',
    identityIds: ['erased'],
    replacements: [],
    replacementName: null,
    passKey: null,
    lastRecordId: null,
  });
  fillEmptyCollections(company, areas);
  for (const id of ['drill', 'saw', 'ladder', 'meter']) addTool(company, { id, assetNo: id });
  const claim = {
    fromUserId: 'foreman',
    clientId: company.createUuid(),
    toType: 'person',
    toId: SESSION.userId,
  };
  company.runOperation(SESSION.userId, 'decideHandover', { claim, toolIds: ['meter'], rejectReason: null });
  return { company, bin: addBin(company, { sku: 'WIRE-NUTS' }) };
}

function reportDamage(client, company, toolId) {
  const photo = { photoId: `${toolId}-photo`, bytes: PHOTO_BYTES };
  const [line] = company.listToolLines([toolId]);
  return client.submitOperation(
    'reportDamaged',
    { ...line, reasonCode: 'unsafe', photoIds: [photo.photoId] },
    [photo],
  );
}

/** Queues one operation of each kind that the phone accepts. */
async function queueRandomOperations(client, areas) {
  for (const { op, payload, photos } of generateOperations(areas, client.getView(), SESSION.userId)) {
    if (client.listOutboxItems().some((item) => item.op === op && !item.result)) continue;
    // The test of the fixture expects this photo to be uploaded.
    if (op === 'discardPhoto' && payload.photoId === 'drill-photo') continue;
    await client.submitOperation(op, payload, photos).catch((error) => {
      if (!(error instanceof OperationError)) throw error;
    });
  }
}

async function storeInterfaceState(keyValueStore) {
  const { dispatch } = await openInterfaceStore(keyValueStore);
  dispatch(startSession(SESSION));
  dispatch(setLocale('es'));
  dispatch(rememberChoice({ fieldName: 'project', recordId: 'project' }));
  dispatch(addDraftTools({ draftName: 'transfer', toolIds: ['meter'] }));
}

// Stores what this release leaves on a phone and in Firestore, for later releases to open. Needs the test backend.
runScript(async () => {
  const areas = await loadAreas();
  const { company, bin } = buildCompany(areas);
  await replaceCompanyDocuments(SESSION.companyId, []);
  await storeCompany(getTestServer(), company);
  const clients = await createTestClients(company, SESSION.userId);
  const disk = new MemoryDisk();

  async function runOnline(runActions) {
    const client = await openEmulatorClient(clients, SESSION, disk.openStores());
    await waitForState(client, client.getView);
    await runActions(client);
    await waitUntilPushed(client);
    await waitForState(client, () => client.listOutboxItems().every((item) => listFailures(item).length > 0));
    await client.closeClient();
  }

  async function runOffline(runActions) {
    const getOverrides = () => ({ pushOperations: createUnsettledPromise, subscribeToChanges: () => noop });
    const client = await openEmulatorClient(clients, SESSION, { ...disk.openStores(), getOverrides });
    await runActions(client);
    await client.closeClient();
  }

  // The foreman's transfer reaches the server first, which leaves a lost conflict in the outbox.
  const transferPayload = createTransferPayload(company, 'crew', [{ id: 'ladder' }]);
  await runOnline((client) => reportDamage(client, company, 'saw'));
  await runOffline((client) => client.submitOperation('transferTools', transferPayload));
  const server = createRecordingServer(getTestServer());
  await pushOperation(company, 'foreman', 'transferTools', transferPayload, server);
  await runOnline(noop);
  await runOffline(async (client) => {
    await client.submitOperation('takeStock', createTakePayload(bin, 3));
    await reportDamage(client, company, 'drill');
    await queueRandomOperations(client, areas);
  });
  await storeInterfaceState(disk.openStores().keyValueStore);

  // The email trigger deletes its queue entries, so one is taken from its commit.
  const emailDocuments = server.commits[0].writes
    .filter(({ collection }) => collection === 'queuedEmails')
    .map(({ collection, record }) => [getRecordPath(SESSION.companyId, collection, record.id), record]);
  const documents = [...emailDocuments, ...(await listCompanyDocuments(SESSION.companyId))];
  await writePayloadFixture(version);
  console.log(`Wrote ${writeFixture(version, { documents, disk })}`);
  await replaceCompanyDocuments(SESSION.companyId, []);
});
