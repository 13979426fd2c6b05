import { describe, expect, test } from 'vitest';

import { COLLECTION_NAMES } from '@/domain/registry/collections';
import { OPERATIONS } from '@/domain/registry/operations';
import { ROLES } from '@/domain/roles';
import { createTestCompany } from '@/tests/support/testCompany';

/**
 * Each file in `rows/` exports, by operation name:
 * - `createPayload(company, ownerId)`: adds records that belong to `ownerId`, with IDs from
 *   `company.createUuid()`, and returns a valid payload that names them;
 * - `ownerRoles`: the roles that may submit it as that owner;
 * - `nonOwnerRoles`: the roles that may submit it although the records belong to a colleague;
 * - `isAllowedInDemo`: whether a demo visitor may submit it;
 * - `namesNoRecord`: set when the payload has no ID that could come from another company.
 */
const ROWS = Object.assign({}, ...Object.values(import.meta.glob('./rows/*.ts', { eager: true })));

function countWrites({ written }) {
  return COLLECTION_NAMES.flatMap((collection) => written.listRecords(collection)).length;
}

function expectOutcome(result, isAllowed) {
  if (isAllowed) return expect(result).toMatchObject({ error: null, rejectedLines: [] });
  expect(result.status).toBe('rejected');
  expect(result.error.code).not.toBe('invalid_payload');
  expect(countWrites(result)).toBe(0);
}

test('every operation has a row', () => {
  expect(Object.keys(ROWS).sort()).toEqual(Object.keys(OPERATIONS).sort());
});

describe.each(Object.entries(ROWS))('%s', (op, row) => {
  const [allowedUserId] = row.ownerRoles;

  test.each(ROLES)('by a %s owner', (role) => {
    const company = createTestCompany();
    expectOutcome(
      company.tryOperation(role, op, row.createPayload(company, role)),
      row.ownerRoles.includes(role),
    );
  });

  test.each(ROLES)('by a %s non-owner', (role) => {
    const company = createTestCompany();
    expectOutcome(
      company.tryOperation(`${role}-2`, op, row.createPayload(company, allowedUserId)),
      row.nonOwnerRoles.includes(role),
    );
  });

  test.each(['pending', 'disabled'])('by a %s user', (status) => {
    const company = createTestCompany();
    const payload = row.createPayload(company, allowedUserId);
    company.updateRecord('users', allowedUserId, { status });
    expectOutcome(company.tryOperation(allowedUserId, op, payload), false);
  });

  test('in the demo company', () => {
    const company = createTestCompany();
    const payload = row.createPayload(company, allowedUserId);
    company.updateRecord('companies', company.companyId, { isDemo: true });
    expectOutcome(company.tryOperation(allowedUserId, op, payload), row.isAllowedInDemo ?? false);
  });

  test('with IDs from another company', () => {
    const payload = row.createPayload(createTestCompany({ companyId: 'company-b' }), allowedUserId);
    const result = createTestCompany().tryOperation(allowedUserId, op, payload);
    expect(countWrites(result) > 0).toBe(row.namesNoRecord ?? false);
  });
});
