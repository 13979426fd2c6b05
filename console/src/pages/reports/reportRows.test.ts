import { expect, test } from 'vitest';

import { needsRenewal } from '@/domain/certifications/certificationStatus';
import { addBin, addCertification, createTakePayload } from '@/tests/support/fieldRecords';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import { listCertificationRows, summarizeCount, sumProjectUsage } from './reportRows';

test('usage adds up takes less returns exactly, and ignores reversed and other moves', () => {
  const company = createTestCompany();
  const bin = addBin(company);
  for (const qty of [0.1, 0.2]) company.runOperation('crew', 'takeStock', createTakePayload(bin, qty));
  const [mistake] = company
    .runOperation('crew', 'takeStock', createTakePayload(bin, 5))
    .listRecords('stockMoves');
  company.runOperation('crew', 'reverseStockMove', { moveId: mistake.id });
  company.runOperation('crew', 'returnStock', { binId: bin.id, qty: 0.05, projectId: 'project' });
  company.addRecord('prices', {
    id: bin.itemId,
    entries: [{ effectiveDate: '2027-01-01', amountCents: 400 }],
  });
  expect(sumProjectUsage(company.listRecords('stockMoves'), company)).toMatchObject([
    { projectId: 'project', qty: 0.25, costCents: 100 },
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
  expect(
    listCertificationRows(company, '2027-01-15').filter((row) => needsRenewal(row.status)),
  ).toMatchObject([{ userId: 'foreman' }]);
});
