import { CATALOG_ROLES } from '@/tests/permissions/roleSets';
import {
  addRepairShop,
  createCompletionPayload,
  createShopSendPayload,
  startRepair,
} from '@/tests/support/repairs';
import { addTool } from '@/tests/support/testCompany';

const WAREHOUSE_ROW = { ownerRoles: ['warehouse'], nonOwnerRoles: ['warehouse'], isAllowedInDemo: true };

export const sendToRepairShop = {
  ...WAREHOUSE_ROW,
  otherCompanyErrorCode: 'invalid_destination',
  createPayload: (company, ownerId) =>
    createShopSendPayload(addTool(company, { holderUserId: ownerId }), {
      shopId: addRepairShop(company, company.createUuid()).id,
    }),
};

export const cancelRepair = { ...WAREHOUSE_ROW, createPayload: (company) => startRepair(company) };

export const completeRepair = {
  ...WAREHOUSE_ROW,
  createPayload: (company) => createCompletionPayload(startRepair(company)),
};

export const updateRepair = {
  ownerRoles: CATALOG_ROLES,
  nonOwnerRoles: CATALOG_ROLES,
  isAllowedInDemo: true,
  createPayload: (company) => ({ repairId: startRepair(company).repairId, costCents: 8450 }),
};
