import { toToolLines } from '@/domain/custody/custodyState';
import { BLANK_PURCHASE } from '@/domain/tools/toolPurchases';

import { addTool } from './testCompany';

export const IN_CREW_VAN = { expectedPlaceId: 'crew-van', status: 'in_use' };

export function setPurchase(company, id, costCents, purchaseDate = null) {
  company.addRecord('toolPurchases', { ...BLANK_PURCHASE, id, costCents, purchaseDate });
}

/** Adds a tool, by default in the van of `crew`. */
export function addPricedTool(company, costCents, { purchaseDate, ...fields } = {}) {
  const tool = addTool(company, { ...IN_CREW_VAN, ...fields });
  setPurchase(company, tool.id, costCents, purchaseDate);
  return tool;
}

/** Names `tools` in the custody that the given records have. */
export function createTheftPayload(company, tools, fields = {}) {
  return {
    reportId: company.createUuid(),
    placeId: 'crew-van',
    caseNumber: '27-0042',
    theftDate: '2027-01-05',
    lines: toToolLines(tools),
    ...fields,
  };
}

/** Returns the written records. */
export function reportTheft(company, tools, fields) {
  return company.runOperation('warehouse', 'reportTheft', createTheftPayload(company, tools, fields));
}
