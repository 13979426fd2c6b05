import { ALL_ROLES } from '@/tests/permissions/roleSets';
import { addCertification as addCard } from '@/tests/support/fieldRecords';

const MANAGER_ROLES = { ownerRoles: ['manager'], nonOwnerRoles: ['manager'] };
const CARD_DETAILS = { type: 'OSHA 10', expiresOn: '2028-01-31' };

/** The card is a crew member's, because a manager's own needs another manager. */
function createCardRow(cardFields, payloadFields = {}) {
  return {
    ...MANAGER_ROLES,
    isAllowedInDemo: !cardFields.addedByUserId,
    createPayload: (company) => ({
      certificationId: addCard(company, 'crew', cardFields).id,
      ...payloadFields,
    }),
  };
}

function createOfficeCard(company) {
  const person = { displayName: 'Pat Lee', role: 'crew', locale: 'en', badgeCode: company.createLabelCode() };
  const [user] = company.runOperation('manager', 'importPeople', { lines: [person] }).listRecords('users');
  return { ...CARD_DETAILS, userId: user.id };
}

export const submitCertification = {
  ownerRoles: ALL_ROLES,
  nonOwnerRoles: ALL_ROLES,
  namesNoRecord: true,
  createPayload: () => ({ ...CARD_DETAILS, photoId: 'photo' }),
};

export const withdrawCertification = {
  ownerRoles: ALL_ROLES,
  nonOwnerRoles: [],
  isAllowedInDemo: true,
  createPayload: (company, ownerId) => ({
    certificationId: addCard(company, ownerId, { state: 'pending' }).id,
  }),
};

export const verifyCertification = createCardRow({ state: 'pending' });
export const rejectCertification = createCardRow({ state: 'pending' }, { reasonCode: 'photo_unreadable' });
export const revokeCertification = createCardRow({ state: 'verified' }, { reasonCode: 'wrong_card' });
export const restoreCertification = createCardRow({ state: 'rejected' });
export const updateCertification = createCardRow({ addedByUserId: 'manager' }, CARD_DETAILS);
export const deleteCertification = createCardRow({ addedByUserId: 'manager' });

export const addCertification = { ...MANAGER_ROLES, createPayload: createOfficeCard };

export const importCertifications = {
  ...MANAGER_ROLES,
  createPayload: (company) => ({ lines: [{ details: createOfficeCard(company), importedCellHashes: '' }] }),
};
