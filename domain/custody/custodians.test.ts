import { expect, test } from 'vitest';

import { getConditionReport } from '@/domain/tools/custodyMarks';
import { listMissingOrDamagedTools } from '@/domain/tools/toolScope';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import { getCustodian, listIssuedTools } from './custodians';

test.each([
  [
    { holderUserId: 'crew-2', expectedPlaceId: 'crew-van' },
    { relation: 'holder', userId: 'crew-2' },
  ],
  [
    { status: 'missing', lastHolderUserId: 'crew-2', expectedPlaceId: 'crew-van' },
    { relation: 'lastHolder', userId: 'crew-2' },
  ],
  [
    { lastHolderUserId: 'crew-2', expectedPlaceId: 'crew-van' },
    { relation: 'responsible', userId: 'crew' },
  ],
  [{ expectedPlaceId: 'tool-crib' }, null],
])('the custodian of a tool with %j is %j', (fields, expectedCustodian) => {
  const company = createTestCompany();
  expect(getCustodian(company, addTool(company, fields))).toEqual(expectedCustodian);
});

test('issued tools are those with a person, in a van or on a jobsite', () => {
  const company = createTestCompany();
  addTool(company, { expectedPlaceId: 'tool-crib' });
  addTool(company, { expectedPlaceId: 'jobsite', status: 'missing' });
  const issuedTools = [
    addTool(company, { holderUserId: 'crew' }),
    addTool(company, { expectedPlaceId: 'spare-van' }),
  ];
  expect(listIssuedTools(company)).toEqual(issuedTools);
});

test('a missing tool and a returned damaged one both name their last holder', () => {
  const company = createTestCompany();
  addTool(company);
  addTool(company, { status: 'missing', lastHolderUserId: 'crew-2' });
  const [line] = sendTools(company, 'crew', 'main-warehouse', [
    addTool(company, { holderUserId: 'crew', status: 'damaged', isDamaged: true }),
  ]);
  company.runOperation('warehouse', 'acceptTransferLines', { lineIds: [line.id] });
  expect(listMissingOrDamagedTools(company).map((tool) => getConditionReport(tool).userId)).toEqual([
    'crew-2',
    'crew',
  ]);
});
