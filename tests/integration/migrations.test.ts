import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';

import { COMPANY_FORMAT_VERSION } from '@/domain/registry/formatVersions';
import { getCollectionPath } from '@/domain/registry/paths';
import { DAY_MS } from '@/domain/time';
import { readRecord } from '@/functions/commit/readRecord';
import { storeCompany } from '@/functions/demo/storeCompany';
import { createMigrationFunctions } from '@/functions/migrations';
import { migrateCompany } from '@/functions/migrations/migrateCompany';
import { createPageSource, getReplicaPage } from '@/functions/sync/getReplicaPage';
import { listDerivedDataViolations } from '@/tests/support/derivedData';
import { createIsolatedServer } from '@/tests/support/serverCommits';
import { pushOperation } from '@/tests/support/serverOperations';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

// These mocks make the code a later release than the one that stored the company.
vi.mock('@/domain/places/collections', async (importOriginal) => {
  const [{ places }, { z }] = await Promise.all([importOriginal(), import('zod')]);
  return { places: { ...places, schema: places.schema.extend({ color: z.string().default('red') }) } };
});

vi.mock('@/domain/registry/migrations', () => ({
  MIGRATIONS: {
    2: { collection: 'tools', addedLookupFields: ['assetNoKey', 'aliasCodes'] },
    3: { collection: 'notifications', changesRetention: true },
  },
}));

const PAGE_RECORD_COUNT = 100;
const CURRENT_NOTIFICATION_COUNT = PAGE_RECORD_COUNT + 20;

/** Stores a company without the key documents and stamps that the migrations above write. */
async function seedOutdatedCompany() {
  const server = createIsolatedServer();
  const { firestore } = server.services;
  onTestFinished(() => firestore.terminate());
  const company = createTestCompany({ now: Date.now(), formatVersion: 1 });
  addTool(company, { id: 'drill', assetNo: 'TL-9', aliasCodes: ['old-1'] });
  for (const index of range(CURRENT_NOTIFICATION_COUNT + 5)) {
    const at = company.now - (index < CURRENT_NOTIFICATION_COUNT ? index : 40 * DAY_MS);
    company.addRecord('notifications', { id: `notification-${index}`, userId: 'crew', at });
  }
  await storeCompany(server, company);
  const batch = firestore.batch();
  for (const collection of ['lookupKeys', 'notifications']) {
    const { docs } = await firestore.collection(`companies/${company.companyId}/${collection}`).get();
    for (const document of docs) {
      const fields = Object.keys(document.data()).filter((field) => /^tools:a|^replicaExpiresAt/.test(field));
      for (const field of fields) batch.set(document.ref, { [field]: FieldValue.delete() }, { merge: true });
    }
  }
  await batch.commit();
  return { server, company, companyId: company.companyId };
}

async function countLoadedNotifications(server, companyId, afterPage = async () => {}) {
  const session = { companyId, userId: 'crew' };
  const ids = [];
  for (
    let pageTokens = [{ collection: 'notifications', range: 'all' }];
    pageTokens.length > 0;
    await afterPage()
  ) {
    const request = { ...session, pageTokens, maxRecordCount: PAGE_RECORD_COUNT };
    const response = await getReplicaPage(
      createPageSource(server),
      { ...session, sessionVersion: 1 },
      request,
    );
    ids.push(...response.pages.flatMap((page) => JSON.parse(page.recordsJson)).map((record) => record.id));
    pageTokens = response.nextPageTokens;
  }
  expect(new Set(ids).size).toBe(ids.length);
  return ids.length;
}

test('a record that enters the server has the default of a new field', async () => {
  const { server, companyId } = await seedOutdatedCompany();
  const document = await server.services.firestore
    .doc(`${getCollectionPath(companyId, 'places')}/jobsite`)
    .get();
  expect(document.get('color')).toBeUndefined();
  expect((await readRecord(server.database, companyId, 'places', 'jobsite')).color).toBe('red');
  expect(await server.database.queryRecords(companyId, 'places', 'type', ['area'])).toMatchObject([
    { color: 'red' },
  ]);
});

test('a new lookup field finds old records before and after its migration', async () => {
  const { server, company, companyId } = await seedOutdatedCompany();
  async function expectDuplicatesRejected() {
    for (const [fields, code] of [
      [{ assetNo: 'tl-9' }, 'asset_number_taken'],
      [{ assetNo: 'TL-10', aliasCode: 'old-1' }, 'code_taken'],
    ]) {
      const payload = { name: 'Drill', qrCode: company.createLabelCode(), ...fields };
      expect((await pushOperation(company, 'warehouse', 'registerTool', payload, server)).error?.code).toBe(
        code,
      );
    }
  }
  await expectDuplicatesRejected();
  await Promise.all([migrateCompany(server, companyId), expectDuplicatesRejected()]);
  await expectDuplicatesRejected();
});

test('a new retention rule hides no document from a load before, across or after its migration', async () => {
  const { server, companyId } = await seedOutdatedCompany();
  expect(await countLoadedNotifications(server, companyId)).toBe(CURRENT_NOTIFICATION_COUNT);
  expect(await countLoadedNotifications(server, companyId, () => migrateCompany(server, companyId))).toBe(
    CURRENT_NOTIFICATION_COUNT,
  );
  expect(await countLoadedNotifications(server, companyId)).toBe(CURRENT_NOTIFICATION_COUNT);
});

test('the schedule migrates a company at its second run, and sends clients no unchanged record', async () => {
  const { server, companyId } = await seedOutdatedCompany();
  const { migrateCompanies } = createMigrationFunctions(server);
  await migrateCompanies.run();
  expect(await listDerivedDataViolations(server, companyId)).toHaveLength(CURRENT_NOTIFICATION_COUNT + 7);
  await migrateCompanies.run();
  expect(await listDerivedDataViolations(server, companyId)).toEqual([]);
  expect((await readRecord(server.database, companyId, 'companies', companyId)).formatVersion).toBe(
    COMPANY_FORMAT_VERSION,
  );
  expect((await readRecord(server.database, companyId, 'tools', 'drill')).sequenceNumber).toBe(1);
  server.commits.length = 0;
  await migrateCompanies.run();
  expect(server.commits).toEqual([]);
});
