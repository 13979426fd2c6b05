import { toToolLine } from '@/domain/custody/custodyState';
import { FIELD_ROLES, SUPERVISOR_ROLES } from '@/tests/permissions/roleSets';
import { addTool } from '@/tests/support/testCompany';

export const changeToolJob = {
  ownerRoles: FIELD_ROLES,
  nonOwnerRoles: SUPERVISOR_ROLES,
  nonOwnerErrorCode: 'not_holder',
  isAllowedInDemo: true,
  createPayload(company, ownerId) {
    const tool = addTool(company, { holderUserId: ownerId });
    return { jobsitePlaceId: 'jobsite', lines: [{ ...toToolLine(tool), seenPlaceId: tool.expectedPlaceId }] };
  },
};

export const changeDueDate = {
  ownerRoles: SUPERVISOR_ROLES,
  nonOwnerRoles: SUPERVISOR_ROLES,
  isAllowedInDemo: true,
  createPayload: (company, ownerId) => ({
    dueDate: '2027-03-05',
    lines: [{ toolId: addTool(company, { holderUserId: ownerId }).id, seenDueDate: null }],
  }),
};

export const initializeTimeZone = {
  ownerRoles: ['manager'],
  nonOwnerRoles: ['manager'],
  namesNoRecord: true,
  createPayload: () => ({ timeZone: 'America/Denver' }),
};
