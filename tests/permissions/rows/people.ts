import { ALL_ROLES } from '@/tests/permissions/roleSets';

const MANAGER_ONLY = { ownerRoles: ['manager'], nonOwnerRoles: ['manager'] };

/** Returns the row of an operation on a person who has `status` and has never signed in. */
function createUserRow(status, fields = {}) {
  return {
    ...MANAGER_ONLY,
    createPayload(company) {
      const { id } = company.addUser({
        id: company.createUuid(),
        displayName: 'Pat Sample',
        role: 'crew',
        status,
      });
      company.addEmailAddress(id, 'pat@example.com');
      company.updateRecord('userContacts', id, { joinedAt: null });
      return { userId: id, ...fields };
    },
  };
}

export const updateProfile = {
  ownerRoles: ALL_ROLES,
  nonOwnerRoles: ALL_ROLES,
  namesNoRecord: true,
  createPayload: () => ({ locale: 'es' }),
};

export const invitePerson = {
  ...MANAGER_ONLY,
  namesNoRecord: true,
  createPayload: (company) => ({
    displayName: 'Pat Sample',
    role: 'manager',
    locale: 'en',
    email: 'pat@example.com',
    badgeCode: company.createLabelCode(),
  }),
};

export const resendInvite = createUserRow('active');
export const approveUser = createUserRow('pending', { role: 'foreman' });
export const declineUser = createUserRow('pending');
export const renameUser = createUserRow('active', { displayName: 'Pat Renamed' });
export const changeRole = createUserRow('active', { role: 'manager', isAdmin: true });
export const changeAddresses = createUserRow('active', { email: 'other@example.com', phone: null });
export const disableUser = createUserRow('active');
export const enableUser = createUserRow('disabled');
export const revokeSessions = createUserRow('active');
