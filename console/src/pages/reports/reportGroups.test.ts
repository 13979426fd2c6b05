import { expect, test } from 'vitest';

import { addBin, addCertification } from '@/tests/support/fieldRecords';
import { createTestCompany } from '@/tests/support/testCompany';

import { isReportOffered, REPORT_GROUPS } from './reportGroups';
import { listReportNames } from './reportNames';

test('each report is in one group', () => {
  expect(Object.values(REPORT_GROUPS).flat().sort()).toEqual(listReportNames(true).sort());
});

test('the report of a feature is offered once the company uses it', () => {
  const company = createTestCompany();
  const listHiddenNames = () => listReportNames(true).filter((name) => !isReportOffered(company, name));
  expect(listHiddenNames()).toEqual(['recovery', 'usage', 'certifications', 'cardWarnings']);

  addBin(company);
  addCertification(company, 'crew');
  company.updateRecord('users', 'crew-2', { status: 'disabled' });
  company.updateRecord('companies', company.companyId, { hasHandoverRules: true });
  expect(listHiddenNames()).toEqual([]);
});
