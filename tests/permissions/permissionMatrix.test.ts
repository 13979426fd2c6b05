import { describe, expect, test } from 'vitest';

import { COLLECTION_NAMES } from '@/domain/registry/collections';
import { OPERATIONS } from '@/domain/registry/operations';
import { ROLES } from '@/domain/roles';
import { createTestCompany } from '@/tests/support/testCompany';

import { getNonOwnerErrorCode, getOtherCompanyErrorCode } from './expectedErrors';

/**
 * Each file in `rows/` exports, by operation name:
 * - `createPayload(company, ownerId)`: adds records that belong to `ownerId`, with IDs from
 *   `company.createUuid()`, and returns a valid payload that names them;
 * - `ownerRoles`: the roles that may submit it as that owner;
 * - `nonOwnerRoles`: the roles that may submit it although the records belong to a colleague;
 * - `nonOwnerErrorCode`: the error of the other `ownerRoles` then, if it is not `permission_denied`;
 * - `isAllowedInDemo`: whether a demo visitor may submit it;
 * - `namesNoRecord`: set when the payload has no ID that could come from another company;
 * - `otherCompanyErrorCode`: the error for such IDs, if it is not `not_found`. Null means that they are ignored.
 */
const ROWS = Object.assign({}, ...Object.values(import.meta.glob('./rows/*.ts', { eager: true })));

function countWrites({ written }) {
  return COLLECTION_NAMES.flatMap((collection) => written.listRecords(collection)).length;
}

/** `expectedCode` is null for an operation that must apply. */
function expectOutcome(result, expectedCode) {
  if (expectedCode === null) return expect(result).toMatchObject({ error: null, rejectedLines: [] });
  expect(result).toMatchObject({ status: 'rejected', error: { code: expectedCode } });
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
      row.ownerRoles.includes(role) ? null : 'permission_denied',
    );
  });

  test.each(ROLES)('by a %s non-owner', (role) => {
    const company = createTestCompany();
    expectOutcome(
      company.tryOperation(`${role}-2`, op, row.createPayload(company, allowedUserId)),
      getNonOwnerErrorCode(row, role),
    );
  });

  test.each(['pending', 'disabled'])('by a %s user', (status) => {
    const company = createTestCompany();
    const payload = row.createPayload(company, allowedUserId);
    company.updateRecord('users', allowedUserId, { status });
    expectOutcome(company.tryOperation(allowedUserId, op, payload), 'permission_denied');
  });

  test('in the demo company', () => {
    const company = createTestCompany();
    const payload = row.createPayload(company, allowedUserId);
    company.updateRecord('companies', company.companyId, { isDemo: true });
    expectOutcome(
      company.tryOperation(allowedUserId, op, payload),
      row.isAllowedInDemo ? null : 'demo_restricted',
    );
  });

  test('with IDs from another company', () => {
    const payload = row.createPayload(createTestCompany({ companyId: 'company-b' }), allowedUserId);
    const result = createTestCompany().tryOperation(allowedUserId, op, payload);
    expectOutcome(result, getOtherCompanyErrorCode(row));
    expect(countWrites(result) > 0).toBe(row.namesNoRecord ?? false);
  });
});
