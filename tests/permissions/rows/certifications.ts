import { ALL_ROLES } from '@/tests/permissions/roleSets';
import { addCertification } from '@/tests/support/fieldRecords';

function createReviewRow(payloadFields) {
  return {
    ownerRoles: ['manager'],
    nonOwnerRoles: ['manager'],
    isAllowedInDemo: true,
    createPayload: (company, ownerId) => ({
      certificationId: addCertification(company, ownerId, { state: 'pending' }).id,
      ...payloadFields,
    }),
  };
}

export const submitCertification = {
  ownerRoles: ALL_ROLES,
  nonOwnerRoles: ALL_ROLES,
  namesNoRecord: true,
  createPayload: () => ({ type: 'OSHA 10', expiresOn: '2028-01-31', photoId: 'photo' }),
};

export const verifyCertification = createReviewRow({});

export const rejectCertification = createReviewRow({ reasonCode: 'photo_unreadable' });
