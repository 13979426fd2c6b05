import { pick } from 'es-toolkit';

import { createEdit } from '@/domain/editedFields';
import { addCertification } from '@/tests/support/fieldRecords';

const EXPIRY_DATES = [null, '2028-01-31', '2029-01-31'];

function pickCard({ view, user, random }, isMatch) {
  return random.pickOne(view.listRecords('certifications').filter((card) => isMatch(card, user)));
}

function createCardGenerator(isMatch, payloadFields = {}) {
  return (phone) => {
    const card = pickCard(phone, isMatch);
    return card && { certificationId: card.id, ...payloadFields };
  };
}

function createOfficeCard({ view, random }) {
  const userId = random.pickOne(view.listRecords('users')).id;
  return { userId, type: 'OSHA 10', expiresOn: random.pickOne(EXPIRY_DATES) };
}

const isPending = ({ state }) => state === 'pending';
const isFromOffice = (card) => card.addedByUserId;

export function seedCompany(company) {
  for (const userId of ['crew', 'foreman']) {
    addCertification(company, userId, { state: 'pending' });
    addCertification(company, userId, { state: 'rejected', isRevoked: true });
    addCertification(company, userId, { addedByUserId: 'manager', reviewedByUserId: 'manager' });
  }
}

export const payloadGenerators = {
  submitCertification: ({ createPhotoId }) => ({
    type: 'OSHA 10',
    expiresOn: '2028-01-31',
    photoId: createPhotoId(),
  }),
  withdrawCertification: createCardGenerator((card, user) => isPending(card) && card.userId === user.id),
  verifyCertification: createCardGenerator(isPending),
  rejectCertification: createCardGenerator(isPending, { reasonCode: 'photo_unreadable' }),
  revokeCertification: createCardGenerator(({ state }) => state === 'verified', { reasonCode: 'wrong_card' }),
  restoreCertification: createCardGenerator(({ state }) => state === 'rejected'),
  addCertification: createOfficeCard,
  updateCertification(phone) {
    const card = pickCard(phone, isFromOffice);
    if (!card) return null;
    const values = {
      ...pick(card, ['type', 'number', 'issuedOn']),
      expiresOn: phone.random.pickOne(EXPIRY_DATES),
    };
    return { certificationId: card.id, ...createEdit(values, card) };
  },
  deleteCertification: createCardGenerator(isFromOffice),
  importCertifications: (phone) => ({
    importId: phone.random.pickOne(phone.view.listRecords('imports'))?.id,
    lines: [{ details: createOfficeCard(phone), importedCellHashes: '' }],
  }),
};

/** A verified card has a reviewer and, unless the office added it, a photo. Only a rejected card is revoked. */
export function listViolations(server) {
  return server.listRecords('certifications').flatMap((card) => {
    if (card.isRevoked && card.state !== 'rejected')
      return `Certification ${card.id}: revoked but ${card.state}`;
    const isComplete = card.reviewedByUserId && (card.photoUrl || isFromOffice(card));
    return card.state === 'verified' && !isComplete
      ? `Certification ${card.id}: verified without a photo or a reviewer`
      : [];
  });
}
