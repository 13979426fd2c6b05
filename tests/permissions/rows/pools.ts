import { CATALOG_ROLES } from '@/tests/permissions/roleSets';
import { addPool } from '@/tests/support/pools';
import { addTool } from '@/tests/support/testCompany';

export const createPool = {
  ownerRoles: CATALOG_ROLES,
  nonOwnerRoles: CATALOG_ROLES,
  createPayload: (company) => ({
    name: 'Cords',
    qrCode: company.createLabelCode(),
    toolIds: [addTool(company).id],
  }),
};

export const updatePool = {
  ...createPool,
  createPayload: (company) => ({ poolId: addPool(company, 2).id, addedToolIds: [addTool(company).id] }),
};

export const dissolvePool = {
  ...createPool,
  createPayload: (company) => ({ poolId: addPool(company, 2).id }),
};
