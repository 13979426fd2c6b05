import { SUPERVISOR_ROLES } from '@/tests/permissions/roleSets';
import { createSigningPayload } from '@/tests/support/signatures';
import { addTool, sendTools } from '@/tests/support/testCompany';

export const signTransferLines = {
  ownerRoles: SUPERVISOR_ROLES,
  nonOwnerRoles: SUPERVISOR_ROLES,
  isAllowedInDemo: true,
  createPayload: (company) =>
    createSigningPayload('crew', sendTools(company, 'warehouse', 'crew', [addTool(company)])),
};
