import { isEqual, uniq } from 'es-toolkit';

import { updateQualifications } from '@/domain/qualifications/qualifications';
import { addCertification } from '@/tests/support/fieldRecords';
import { addTool, runServerTransaction, sendTools } from '@/tests/support/testCompany';

export function seedCompany(company) {
  addCertification(company, 'crew', {
    type: 'Aerial Lift',
    expiresOn: '2020-01-31',
    reviewedByUserId: 'manager',
  });
  runServerTransaction(company, (transaction) => updateQualifications(transaction, 'crew'));
  company.runOperation('warehouse', 'updateCategory', {
    categoryName: 'Lifts',
    requiredCardTypes: ['Aerial Lift'],
  });
  sendTools(company, 'warehouse', 'crew', [addTool(company, { category: 'Lifts' })]);
}

/** The custody, signature and certification operations write this area's records. */
export const payloadGenerators = {};

function listSortedTypes(entries) {
  return uniq(entries.map(({ type }) => type)).sort();
}

export function listViolations(server) {
  const violations = [];
  for (const { id, userId, toolId, isReversed } of server.listRecords('cardWarnings')) {
    const line = server.getRecord('transferLines', id);
    if (line?.toId !== userId || line.toolId !== toolId)
      violations.push(`Card warning ${id} has no such line`);
    else if (isReversed && ['pending', 'accepted'].includes(line.state))
      violations.push(`Card warning ${id} is reversed, but its line is ${line.state}`);
  }
  for (const { userId, heldTypes } of server.listRecords('qualifications')) {
    const cards = server.queryRecords('certifications', 'userId', userId);
    const verifiedTypes = listSortedTypes(cards.filter(({ state }) => state === 'verified'));
    if (!isEqual(listSortedTypes(heldTypes), verifiedTypes))
      violations.push(`The qualifications of ${userId} differ from their verified types ${verifiedTypes}`);
  }
  return violations;
}
