import { ALL_ROLES } from '@/tests/permissions/roleSets';

export const updateProfile = {
  ownerRoles: ALL_ROLES,
  nonOwnerRoles: ALL_ROLES,
  namesNoRecord: true,
  createPayload: () => ({ locale: 'es' }),
};
