import { randomUUID } from 'node:crypto';

import { delay, once } from 'es-toolkit';

import { getPorts, LOOPBACK_HOST, TEST_BASE_PORT } from '@/dev/config';
import { createDevServerServices } from '@/dev/functions/devServerServices';
import { getBasePort } from '@/dev/scripts/environment';
import { getCollectionPath } from '@/domain/registry/paths';
import { createSignInResponse } from '@/functions/auth/signIn';
import { readRecord } from '@/functions/commit/readRecord';
import { buildSampleCompany } from '@/functions/demo/sample';
import { storeCompany } from '@/functions/demo/storeCompany';
import { createServerContext } from '@/functions/serverContext';

import { createTestCompany } from './testCompany';

export const TEST_PORTS = getPorts(getBasePort(TEST_BASE_PORT));

/** Returns the context of a new, independent function instance on the test backend. */
export function createTestServer(serviceOverrides = {}) {
  return createServerContext({ ...createDevServerServices(TEST_PORTS.app), ...serviceOverrides });
}

export const getTestServer = once(createTestServer);

/** Stores a test company with a new ID, after `arrangeCompany` has changed it in memory. */
export async function seedTestCompany(arrangeCompany) {
  const company = createTestCompany({ companyId: randomUUID(), now: Date.now() - 60_000 });
  arrangeCompany?.(company);
  await storeCompany(getTestServer(), company);
  return company;
}

export async function seedSampleCompany(arrangeCompany) {
  const company = buildSampleCompany(randomUUID(), Date.now() - 60_000, false);
  arrangeCompany?.(company);
  await storeCompany(getTestServer(), company);
  return company;
}

export function readStoredRecord(company, collection, id) {
  return readRecord(getTestServer().database, company.companyId, collection, id);
}

export async function listStoredRecords(company, collection) {
  const snapshot = await getTestServer()
    .services.firestore.collection(getCollectionPath(company.companyId, collection))
    .get();
  return snapshot.docs.map((document) => document.data()).filter((record) => !record.isDeleted);
}

export async function createTestSignIn(companyId, userId) {
  return createSignInResponse(getTestServer(), await readStoredRecord({ companyId }, 'users', userId));
}

/** Lists the mail that the local SMTP server received for `address`, newest first. */
export async function listEmails(address) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${TEST_PORTS.mailbox}/messages`);
  return (await response.json()).filter((message) => message.to === address);
}

/** Returns the newest email to `address` once there are `expectedCount` of them. */
export async function waitForEmail(address, expectedCount = 1) {
  for (const deadline = Date.now() + 60_000; Date.now() < deadline; await delay(100)) {
    const emails = await listEmails(address);
    if (emails.length >= expectedCount) return emails[0];
  }
  throw new Error(`Timeout while waiting for ${expectedCount} emails to ${address}`);
}
