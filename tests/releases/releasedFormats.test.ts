import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { COLLECTION_NAMES, COLLECTIONS } from '@/domain/registry/collections';
import { toRecord } from '@/domain/registry/documents';
import { findSchemaViolation } from '@/tests/support/recordSchemas';
import { createTestCompany } from '@/tests/support/testCompany';

import { readPayloadFixture } from './payloadFixture';
import { listFixtureVersions, readFixture } from './releaseFixture';

describe.each(listFixtureVersions())('release %s', (version) => {
  test("each stored document is a whole record of today's schema", () => {
    const violations = readFixture(version).documents.flatMap(([path, document]) => {
      const collection = path.split('/').at(-2);
      return collection in COLLECTIONS
        ? [findSchemaViolation(collection, toRecord(collection, document))]
        : [];
    });
    expect(new Set(violations)).toEqual(new Set([null]));
  });

  test.each(readPayloadFixture(version))('its $op payload applies', ({ op, userId, payload, writes }) => {
    const company = createTestCompany();
    for (const { collection, record } of writes) company.addRecord(collection, toRecord(collection, record));
    const result = company.tryOperation(userId, op, payload, { clientId: 'released-operation' });
    expect(result).toMatchObject({ error: null, rejectedLines: [] });
  });
});

test.each(COLLECTION_NAMES)('%s has no nested default, which `toRecord` would not fill in', (collection) => {
  const { properties } = z.toJSONSchema(COLLECTIONS[collection].schema, { unrepresentable: 'any' });
  for (const field of Object.values(properties))
    expect(JSON.stringify({ ...field, default: undefined })).not.toContain('"default":');
});
