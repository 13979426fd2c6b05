import { toToolLine } from '@/domain/custody/custodyState';

import { addTool } from './testCompany';

export function addRepairShop(company, id = 'shop') {
  return company.addPlace({ id, type: 'repair_shop', name: 'Ace Repair' });
}

export function createShopSendPayload(tool, fields = {}) {
  return { ...toToolLine(tool), shopId: 'shop', dueDate: '2027-01-22', isUnderWarranty: false, ...fields };
}

/** Sends the tool to the shop, which it adds, and returns the key of its repair. */
export function startRepair(company, toolId = addTool(company).id, fields = {}) {
  addRepairShop(company);
  company.runOperation(
    'warehouse',
    'sendToRepairShop',
    createShopSendPayload(company.getRecord('tools', toolId), fields),
  );
  return { toolId, repairId: company.getRecord('tools', toolId).repairId };
}

export function createCompletionPayload(repairKey, fields = {}) {
  return {
    ...repairKey,
    outcome: 'repaired',
    costCents: 8450,
    placeId: 'tool-crib',
    seenReportCount: 0,
    ...fields,
  };
}

export function addRental(company, fields = {}) {
  return addTool(company, { rentalVendor: 'Acme Rents', offRentDate: '2027-01-22', ...fields });
}
