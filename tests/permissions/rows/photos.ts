import { ALL_ROLES } from '@/tests/permissions/roleSets';
import { addTool } from '@/tests/support/testCompany';

export const attachPhoto = {
  ownerRoles: ALL_ROLES,
  nonOwnerRoles: [],
  createPayload(company, ownerId) {
    const tool = addTool(company, { pendingPhotos: [{ photoId: 'photo', userId: ownerId }] });
    return { collection: 'tools', recordId: tool.id, photoId: 'photo', url: `media:/tools/${tool.id}/photo` };
  },
};

export const discardPhoto = attachPhoto;
