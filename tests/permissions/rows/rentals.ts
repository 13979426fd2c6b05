import { toToolLine } from '@/domain/custody/custodyState';
import { SUPERVISOR_ROLES } from '@/tests/permissions/roleSets';
import { addRental } from '@/tests/support/repairs';

const EXTENSION_ROLES = [...SUPERVISOR_ROLES, 'manager'];
const SUPERVISOR_ROW = {
  ownerRoles: SUPERVISOR_ROLES,
  nonOwnerRoles: SUPERVISOR_ROLES,
  isAllowedInDemo: true,
};

export const changeOffRentDate = {
  ownerRoles: EXTENSION_ROLES,
  nonOwnerRoles: EXTENSION_ROLES,
  isAllowedInDemo: true,
  createPayload(company, ownerId) {
    const { id, offRentDate } = addRental(company, { holderUserId: ownerId });
    return { toolId: id, seenOffRentDate: offRentDate, offRentDate: '2027-03-05' };
  },
};

export const returnToVendor = {
  ...SUPERVISOR_ROW,
  createPayload: (company, ownerId) => toToolLine(addRental(company, { holderUserId: ownerId })),
};

export const undoVendorReturn = {
  ...SUPERVISOR_ROW,
  createPayload(company, ownerId) {
    const line = returnToVendor.createPayload(company, ownerId);
    return toToolLine(
      company.runOperation('warehouse', 'returnToVendor', line).getRecord('tools', line.toolId),
    );
  },
};
