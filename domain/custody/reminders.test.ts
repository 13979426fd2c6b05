import { expect, test } from 'vitest';

import { DAY_MS } from '@/domain/time';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import { countOverdueTransfers, listOverdueTools } from './reminders';

test('a transfer is overdue after one day', () => {
  const company = createTestCompany();
  const [{ createdAt }] = sendTools(company, 'warehouse', 'crew', [addTool(company)]);
  expect([DAY_MS - 1, DAY_MS].map((ageMs) => listOverdueTools(company, createdAt + ageMs).length)).toEqual([
    0, 1,
  ]);
});

test('a transfer of several tools counts once', () => {
  const company = createTestCompany();
  sendTools(company, 'warehouse', 'crew', [addTool(company), addTool(company), addTool(company)]);
  sendTools(company, 'warehouse', 'crew-2', [addTool(company)]);
  expect(countOverdueTransfers(company, company.now + DAY_MS)).toBe(2);
});
