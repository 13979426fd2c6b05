import { expect, test } from 'vitest';

import { DAY_MS } from '@/domain/time';
import { addBin, addCertification, createTakePayload } from '@/tests/support/fieldRecords';
import { addTool, createTestCompany, sendTools } from '@/tests/support/testCompany';

import {
  getLastHolderId,
  listCertificationRows,
  listIssuedTools,
  listOverdueTools,
  listProblemTools,
  needsRenewal,
  summarizeCount,
  sumProjectUsage,
} from './reportRows';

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
  expect(listProblemTools(company).map((tool) => getLastHolderId(company, tool))).toEqual(['crew-2', 'crew']);
});

test('a transfer is overdue after one day', () => {
  const company = createTestCompany();
  const [{ createdAt }] = sendTools(company, 'warehouse', 'crew', [addTool(company)]);
  expect([DAY_MS, DAY_MS + 1].map((ageMs) => listOverdueTools(company, createdAt + ageMs).length)).toEqual([
    0, 1,
  ]);
});

test('usage adds up takes exactly and ignores other moves', () => {
  const company = createTestCompany();
  const bin = addBin(company);
  for (const qty of [0.1, 0.2]) company.runOperation('crew', 'takeStock', createTakePayload(bin, qty));
  expect(sumProjectUsage(company.listRecords('stockMoves'))).toMatchObject([
    { projectId: 'project', qty: 0.3 },
  ]);
});

test('a count lists what did not match', () => {
  const company = createTestCompany();
  const bins = [7.5, 10, 11].map((countedQty) => ({
    binId: addBin(company).id,
    expectedQty: 10,
    countedQty,
  }));
  const toolResults = {
    kind: 'tools',
    foundToolIds: [],
    missingToolIds: [addTool(company).id],
    unexpectedToolIds: [],
    unknownTagIds: ['tag'],
  };
  expect(
    [{ kind: 'stock', bins }, toolResults].map((results) => summarizeCount(company, { results })),
  ).toMatchObject([
    { matchCount: 1, shortages: ['SKU-1 (2.5 ea)'], surpluses: ['SKU-3 (1 ea)'] },
    { matchCount: 0, shortages: ['TL-1'], surpluses: ['tag'] },
  ]);
});

test('a renewed card, or the card of someone who has left, needs no renewal', () => {
  const company = createTestCompany();
  for (const userId of ['crew', 'crew-2', 'foreman'])
    addCertification(company, userId, { expiresOn: '2027-01-01' });
  addCertification(company, 'crew', { expiresOn: '2029-01-01' });
  company.updateRecord('users', 'crew-2', { status: 'disabled' });
  expect(listCertificationRows(company, '2027-01-15').filter(needsRenewal)).toMatchObject([
    { userId: 'foreman' },
  ]);
});
