import { ALL_ROLES } from '@/tests/permissions/roleSets';

export const markNotificationsRead = {
  ownerRoles: ALL_ROLES,
  nonOwnerRoles: [],
  isAllowedInDemo: true,
  createPayload: (company, ownerId) => ({
    notificationIds: [
      company.addRecord('notifications', { id: company.createUuid(), userId: ownerId, read: false }).id,
    ],
  }),
};
