import { expect, test } from 'vitest';

import { archiveRecord } from '@/tests/support/archive';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { getRecordPagePath } from './recordPagePaths';

test('an archived tool and a closed job keep their pages, and the project of that job has none', () => {
  const company = createTestCompany();
  const { id } = addTool(company);
  archiveRecord(company, 'tools', id);
  archiveRecord(company, 'places', 'jobsite');

  expect(getRecordPagePath(company, { collection: 'tools', id })).toBe(`/tools/${id}`);
  expect(getRecordPagePath(company, { collection: 'places', id: 'jobsite' })).toBe('/jobs/jobsite');
  expect(getRecordPagePath(company, { collection: 'projects', id: 'project' })).toBeNull();
});
