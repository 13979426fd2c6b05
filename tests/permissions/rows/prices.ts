import { CATALOG_ROLES } from '@/tests/permissions/roleSets';
import { addTool } from '@/tests/support/testCompany';

export const editPrices = {
  ownerRoles: CATALOG_ROLES,
  nonOwnerRoles: CATALOG_ROLES,
  createPayload: (company) => ({
    collection: 'tools',
    recordIds: [addTool(company).id],
    entries: [{ effectiveDate: '2026-11-01', amountCents: 4000 }],
  }),
};
