import { get, set } from 'es-toolkit/compat';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { COLLECTION_NAMES } from '@/domain/registry/collections';
import { OPERATIONS } from '@/domain/registry/operations';
import { createTestCompany } from '@/tests/support/testCompany';

const ROWS = Object.assign({}, ...Object.values(import.meta.glob('./rows/*.ts', { eager: true })));
const UNKNOWN_ID = 'unknown-id';
/** A photo and the transfer of a handover code have yet to arrive, so only their number is bounded. */
const FUTURE_ID_PATTERN = /(photoIds?|claim\.\w+)(\.0)?$/;

/** Lists the path of each ID in a payload, with index 0 for a list. */
function listIdPaths({ properties = {}, items, anyOf = [], oneOf = [], type }, path = '') {
  if (type === 'string') return /Ids?(\.0)?$/.test(path) ? [path.slice(1)] : [];
  return [
    ...Object.entries(properties).flatMap(([field, schema]) => listIdPaths(schema, `${path}.${field}`)),
    ...(items ? listIdPaths(items, `${path}.0`) : []),
    ...[...anyOf, ...oneOf].flatMap((schema) => listIdPaths(schema, path)),
  ];
}

test.each(Object.entries(ROWS))('%s stores no ID that names nothing', (op, { ownerRoles, createPayload }) => {
  const idPaths = listIdPaths(z.toJSONSchema(OPERATIONS[op].schema, { io: 'input', unrepresentable: 'any' }));
  const storedPaths = idPaths.filter((path) => {
    const company = createTestCompany();
    const payload = structuredClone(createPayload(company, ownerRoles[0]));
    // An ID is added to a list, so that the valid ones keep the operation from being rejected as a whole.
    const listLength = path.endsWith('.0') ? get(payload, path.slice(0, -2), []).length : 0;
    set(payload, path.replace(/\.0$/, `.${listLength}`), UNKNOWN_ID);
    const { written } = company.tryOperation(ownerRoles[0], op, payload);
    return COLLECTION_NAMES.some((name) => JSON.stringify(written.listRecords(name)).includes(UNKNOWN_ID));
  });
  expect(storedPaths.filter((path) => !FUTURE_ID_PATTERN.test(path))).toEqual([]);
});
