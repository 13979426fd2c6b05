import { mapValues } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';

import { guardListenerStart } from '@/dev/services/listenerGuard';
import { listPhotoSources } from '@/domain/photos/photos';
import { COLLECTION_NAMES } from '@/domain/registry/collections';
import { COMPANY_FORMAT_VERSION } from '@/domain/registry/formatVersions';
import { getCollectionPath } from '@/domain/registry/paths';
import { migrateCompany } from '@/functions/migrations/migrateCompany';
import { version as currentVersion } from '@/package.json';
import { openInterfaceStore } from '@/redux/persistence';
import { listFailures } from '@/sync/outbox/outboxItem';
import { listFixtureVersions, readFixture, replaceCompanyDocuments } from '@/tests/releases/releaseFixture';
import { connectUser } from '@/tests/support/connectedClients';
import { listDerivedDataViolations } from '@/tests/support/derivedData';
import { getTestServer, listStoredRecords } from '@/tests/support/emulator';
import { openEmulatorClient, waitForState, waitUntilLoaded } from '@/tests/support/emulatorPhone';

/** These mean that an item, a payload, a record or a file could not be interpreted. */
const FORMAT_ERROR_CODES = [
  'invalid_payload',
  'unknown_operation',
  'internal_error',
  'storage_failed',
  'photo_file_missing',
];

/** Lists the stored pages without their superseded records. */
function listStoredPages(disk) {
  const manifestKey = disk.listKeys('replica/').find((key) => key.endsWith('/manifest'));
  const { pageNumbers, supersededMasks = {} } = JSON.parse(disk.values.get(manifestKey));
  return pageNumbers.map((pageNumber) => {
    const page = JSON.parse(disk.values.get(manifestKey.replace(/manifest$/, `page/${pageNumber}`)));
    const mask = BigInt(supersededMasks[pageNumber] ?? 0);
    return { ...page, records: page.records.filter((_record, index) => !((mask >> BigInt(index)) & 1n)) };
  });
}

function listStoredValues(disk, prefix) {
  return disk.listKeys(prefix).map((key) => JSON.parse(disk.values.get(key)));
}

test('the fixture of this release has a document of every collection', async () => {
  const { documents, disk } = readFixture(currentVersion);
  const { companyId } = (await openInterfaceStore(disk.openStores().keyValueStore)).getState().session;
  const missingCollections = COLLECTION_NAMES.filter(
    (collection) =>
      !documents.some(([path]) => path.startsWith(`${getCollectionPath(companyId, collection)}/`)),
  );
  expect(missingCollections).toEqual([]);
});

describe.each(listFixtureVersions())('the stored data of release %s', (version) => {
  test('opens whole without signal, migrates, and its outbox reaches the server', async () => {
    const { documents, disk } = readFixture(version);
    const stores = disk.openStores();
    const storedPages = listStoredPages(disk);
    const storedItems = listStoredValues(disk, 'outbox/');
    const [{ bytes: photoBytes }] = disk.files.values();

    const { session, ...interfaceState } = (await openInterfaceStore(stores.keyValueStore)).getState();
    expect(interfaceState).toMatchObject({
      preferences: { locale: 'es' },
      lastChoices: { project: 'project' },
      transferDraft: { transfer: { toolIds: ['meter'] } },
    });

    await replaceCompanyDocuments(session.companyId, documents);
    onTestFinished(() => replaceCompanyDocuments(session.companyId, []));
    const { clients, mediaStore } = await connectUser(session, session.userId);
    let isConnected = false;
    const client = await openEmulatorClient(clients, session, {
      ...stores,
      getOverrides: (transport) =>
        mapValues(guardListenerStart(transport), (sendRequest) => (...parameters) => {
          if (!isConnected) throw new Error('No connection');
          return sendRequest(...parameters);
        }),
    });
    onTestFinished(() => client.closeClient());
    await expect.poll(() => client.state.isReadingHistory).toBe(false);
    const view = client.getView();
    expect(client.listOutboxItems()).toHaveLength(storedItems.length);
    expect(client.listOutboxItems().flatMap(listFailures)).toMatchObject([
      { code: 'changed_by_someone_else' },
    ]);
    expect(view.queryRecords('toolEvents', 'toolId', 'drill')[0]).toMatchObject({ type: 'damaged' });
    for (const { collection, records } of storedPages) {
      for (const record of records.filter(({ id }) => !view.hasUnsyncedChanges(collection, id)))
        expect(view.getRecord(collection, record.id)?.sequenceNumber).toBe(record.sequenceNumber);
    }

    isConnected = true;
    client.restartSync();
    await migrateCompany(getTestServer(), session.companyId);
    await waitForState(
      client,
      () =>
        client.getView().getRecord('companies', session.companyId).formatVersion === COMPANY_FORMAT_VERSION,
    );
    await waitForState(client, () => client.listOutboxItems().every((item) => listFailures(item).length > 0));
    const failures = client.listOutboxItems().flatMap(listFailures);
    expect(failures.filter(({ code }) => FORMAT_ERROR_CODES.includes(code))).toEqual([]);
    expect(await listDerivedDataViolations(getTestServer(), session.companyId)).toEqual([]);
    await waitUntilLoaded(client);
    const { clientId } = storedItems.find((item) => item.op === 'takeStock');
    expect(
      (await listStoredRecords(session, 'stockMoves')).filter((move) => move.clientId === clientId),
    ).toMatchObject([{ qty: 3 }]);
    // The saw's photo was on the server, and the drill's was queued.
    for (const toolId of ['saw', 'drill']) {
      const { url } = client
        .getView()
        .queryRecords('toolEvents', 'toolId', toolId)
        .flatMap(listPhotoSources)
        .find(({ photoId }) => photoId === `${toolId}-photo`);
      expect(await mediaStore.download(url)).toEqual(photoBytes);
    }
  });
});
