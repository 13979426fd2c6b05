import { CATALOG_ROLES } from '@/tests/permissions/roleSets';
import { addTool } from '@/tests/support/testCompany';
import { createTheftPayload, reportTheft as runTheftReport } from '@/tests/support/thefts';

const WAREHOUSE_ROW = { ownerRoles: ['warehouse'], nonOwnerRoles: ['warehouse'] };

function addTheftLine(company, holderUserId) {
  return runTheftReport(company, [addTool(company, { holderUserId })]).listRecords('theftLines')[0];
}

export const reportTheft = {
  ...WAREHOUSE_ROW,
  createPayload: (company, holderUserId) => createTheftPayload(company, [addTool(company, { holderUserId })]),
};

export const updateTheftReport = {
  ownerRoles: CATALOG_ROLES,
  nonOwnerRoles: CATALOG_ROLES,
  createPayload: (company, ownerId) => ({
    reportId: addTheftLine(company, ownerId).reportId,
    caseNumber: '27-0043',
  }),
};

export const withdrawTheftLines = {
  ...WAREHOUSE_ROW,
  createPayload: (company, ownerId) => ({ lineIds: [addTheftLine(company, ownerId).id] }),
};
