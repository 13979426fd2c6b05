import { expect, onTestFinished, test } from 'vitest';

import { applyOperation } from '@/domain/operations/applyOperation';
import { parseOperation } from '@/domain/registry/parseOperation';
import { ROLES } from '@/domain/roles';
import { normalizeJson } from '@/functions/commit/normalizeJson';
import { storeCompany } from '@/functions/demo/storeCompany';
import { getNonOwnerErrorCode, getOtherCompanyErrorCode } from '@/tests/permissions/expectedErrors';
import { createIsolatedServer } from '@/tests/support/serverCommits';
import { createOperation, pushOperation } from '@/tests/support/serverOperations';
import { createTestCompany } from '@/tests/support/testCompany';

const ROWS = Object.assign(
  {},
  ...Object.values(import.meta.glob('../permissions/rows/*.ts', { eager: true })),
);

function listChangedCollections(writes) {
  return writes
    .map((write) => write.collection)
    .filter((collection) => !['operationResults', 'queuedEmails'].includes(collection))
    .sort();
}

test.each(Object.entries(ROWS))('%s commits for its owner only', async (op, row) => {
  // Rows use fixed addresses and company codes, which must be unique across the companies of a project.
  const server = createIsolatedServer();
  onTestFinished(() => server.services.firestore.terminate());
  const [ownerId] = row.ownerRoles;
  const [company, otherCompany] = ['company-a', 'company-b'].map((companyId) =>
    createTestCompany({ companyId, now: Date.now() - 60_000 }),
  );
  const payload = row.createPayload(company, ownerId);
  await Promise.all([storeCompany(server, company), storeCompany(server, otherCompany)]);

  async function pushPayload(targetCompany, userId) {
    server.commits.length = 0;
    const result = await pushOperation(targetCompany, userId, op, payload, server);
    return {
      ...result,
      errorCode: result.error?.code ?? null,
      collections: listChangedCollections(server.commits[0]?.writes ?? []),
    };
  }

  for (const role of ROLES.filter((candidate) => !row.nonOwnerRoles.includes(candidate)))
    expect(await pushPayload(company, `${role}-2`)).toMatchObject({
      status: 'rejected',
      errorCode: getNonOwnerErrorCode(row, role),
      collections: [],
    });

  if (!row.namesNoRecord)
    expect(await pushPayload(otherCompany, ownerId)).toMatchObject({
      errorCode: getOtherCompanyErrorCode(row),
      collections: [],
    });

  const { writes } = applyOperation(parseOperation(createOperation(op, payload)), {
    reader: company,
    companyId: company.companyId,
    userId: ownerId,
    now: Date.now(),
  });
  expect(normalizeJson(writes)).toStrictEqual(writes);
  expect(await pushPayload(company, ownerId)).toMatchObject({
    error: null,
    rejectedLines: [],
    collections: listChangedCollections(writes),
  });
});
