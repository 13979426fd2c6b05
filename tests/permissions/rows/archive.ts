import { CATALOG_ROLES } from '@/domain/roles';
import { archiveRecord, mergeToolRecords } from '@/tests/support/archive';
import { addTool } from '@/tests/support/testCompany';

const OFFICE_ROW = { ownerRoles: CATALOG_ROLES, nonOwnerRoles: CATALOG_ROLES };
const WAREHOUSE_ROW = { ownerRoles: ['warehouse'], nonOwnerRoles: ['warehouse'] };

export const removeRecords = {
  ...OFFICE_ROW,
  createPayload: (company) => ({ collection: 'tools', recordIds: [addTool(company).id] }),
};

export const restoreRecords = {
  ...OFFICE_ROW,
  otherCompanyErrorCode: null,
  createPayload(company) {
    const { id } = addTool(company);
    archiveRecord(company, 'tools', id);
    return { recordIds: [id] };
  },
};

export const mergeTools = {
  ...WAREHOUSE_ROW,
  createPayload: (company) => ({ toolId: addTool(company).id, duplicateToolId: addTool(company).id }),
};

export const separateTools = {
  ...WAREHOUSE_ROW,
  createPayload(company) {
    const duplicate = addTool(company);
    mergeToolRecords(company, addTool(company), duplicate);
    return { recordId: duplicate.id };
  },
};

export const applyPlaceType = {
  ownerRoles: ['manager'],
  nonOwnerRoles: ['manager'],
  createPayload: (company) => ({
    placeId: company.addPlace({ id: company.createUuid(), type: 'van', name: 'Van 9' }).id,
  }),
};
