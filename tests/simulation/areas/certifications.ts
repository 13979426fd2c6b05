import { addCertification } from '@/tests/support/fieldRecords';

function pickPendingCard({ view, random }) {
  return { certificationId: random.pickOne(view.queryRecords('certifications', 'state', 'pending'))?.id };
}

export function seedCompany(company) {
  for (const userId of ['crew', 'foreman']) addCertification(company, userId, { state: 'pending' });
}

export const payloadGenerators = {
  submitCertification: ({ createPhotoId }) => ({
    type: 'OSHA 10',
    expiresOn: '2028-01-31',
    photoId: createPhotoId(),
  }),
  verifyCertification: pickPendingCard,
  rejectCertification: (phone) => ({ ...pickPendingCard(phone), reasonCode: 'photo_unreadable' }),
};

/** A verified card has a photo and a reviewer. */
export function listViolations(server) {
  return server
    .queryRecords('certifications', 'state', 'verified')
    .filter((card) => !card.photoUrl || !card.reviewedByUserId)
    .map((card) => `Certification ${card.id}: verified without a photo or a reviewer`);
}
