import { expect, test } from 'vitest';

import { createAgedCompany } from './agedCompany';
import { findSchemaViolation } from './recordSchemas';

test('an aged company has valid records and keeps its number of tools in service', () => {
  const company = createAgedCompany({ seed: 1, monthCount: 0.1, toolCount: 250 });
  expect(
    company.listWrites().flatMap(({ collection, record }) => findSchemaViolation(collection, record) ?? []),
  ).toEqual([]);
  expect(company.countRecords('tools', 'status', 'retired')).toBe(9);
  expect(company.listRecords('tools')).toHaveLength(259);
});
