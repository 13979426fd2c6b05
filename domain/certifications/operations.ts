import type { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { assertFreeTextAllowed, defineOperation } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { createPendingPhotos } from '@/domain/photos/photos';
import { createReasonSchema } from '@/domain/reasons';
import { ROLES } from '@/domain/roles';

import { assertCertificationType, certificationDetailsSchema } from './cardDetails';
import { CARD_OPERATION_DEFAULTS, certificationIdSchema } from './cardOperationDefaults';
import { createApproval, notifyOfCard, PENDING_REVIEW } from './cardReviews';
import { isCardSubmitter, lacksRequiredPhoto } from './cardRules';
import { officeCardOperations } from './officeCards';
import { CARD_REJECT_REASON_CODES, CARD_REVOKE_REASON_CODES, type Certification } from './types';
import { createCard, updateCard } from './writeCard';

export const cardRejectReasonSchema = createReasonSchema(CARD_REJECT_REASON_CODES);
export const cardRevokeReasonSchema = createReasonSchema(CARD_REVOKE_REASON_CODES);

const rejectionSchema = cardRejectReasonSchema.safeExtend(certificationIdSchema.shape);
const revocationSchema = cardRevokeReasonSchema.safeExtend(certificationIdSchema.shape);

const reviewOperationDefaults = { ...CARD_OPERATION_DEFAULTS, isAllowedInDemo: true };

/** A manager's own card goes to the other managers instead. Release 1.0.0 offers to verify it, so that is no error. */
function approveCard(context: OperationContext, { id, userId }: Certification): void {
  const card = updateCard(context, id, createApproval(context, userId));
  notifyOfCard(
    context,
    card.state === 'verified' ? 'certification_verified' : 'certification_submitted',
    card,
  );
}

function rejectCard(
  context: OperationContext,
  { certificationId, reasonCode, note }: z.output<typeof rejectionSchema | typeof revocationSchema>,
  expectedState: 'pending' | 'verified',
): void {
  assertFreeTextAllowed(context, note);
  const { state } = context.requireRecord('certifications', certificationId);
  if (state !== expectedState) throw new OperationError('certification_already_reviewed');
  const card = updateCard(context, certificationId, {
    state: 'rejected',
    isRevoked: state === 'verified',
    rejectReasonCode: reasonCode,
    rejectReason: note,
    reviewedByUserId: context.user.id,
  });
  notifyOfCard(context, card.isRevoked ? 'certification_revoked' : 'certification_rejected', card);
}

/** The card always belongs to the submitting user. */
const submitCertification = defineOperation({
  schema: certificationDetailsSchema,
  roles: ROLES,
  listReads: () => [],
  applyPayload(context, { photoId, ...details }) {
    assertCertificationType(context, details.type);
    const card = createCard(context, {
      ...details,
      ...PENDING_REVIEW,
      userId: context.user.id,
      photoUrl: null,
      pendingPhotos: createPendingPhotos(context, [photoId]),
      submittedAt: context.occurredAt,
      addedByUserId: null,
      importedCellHashes: '',
    });
    notifyOfCard(context, 'certification_submitted', card);
  },
});

const withdrawCertification = defineOperation({
  ...reviewOperationDefaults,
  roles: ROLES,
  applyPayload(context, { certificationId }) {
    const card = context.requireRecord('certifications', certificationId);
    if (!isCardSubmitter(context.user, card)) throw new OperationError('permission_denied');
    if (card.state !== 'pending') throw new OperationError('certification_already_reviewed');
    updateCard(context, certificationId, { isDeleted: true });
  },
});

const verifyCertification = defineOperation({
  ...reviewOperationDefaults,
  applyPayload(context, { certificationId }) {
    const card = context.requireRecord('certifications', certificationId);
    if (card.state !== 'pending') throw new OperationError('certification_already_reviewed');
    if (lacksRequiredPhoto(card)) throw new OperationError('certification_photo_pending');
    approveCard(context, card);
  },
});

const rejectCertification = defineOperation({
  ...reviewOperationDefaults,
  schema: rejectionSchema,
  applyPayload: (context, payload) => rejectCard(context, payload, 'pending'),
});

const revokeCertification = defineOperation({
  ...reviewOperationDefaults,
  schema: revocationSchema,
  applyPayload: (context, payload) => rejectCard(context, payload, 'verified'),
});

/** Makes a revoked card verified again, and a rejected one pending again. */
const restoreCertification = defineOperation({
  ...reviewOperationDefaults,
  applyPayload(context, { certificationId }) {
    const card = context.requireRecord('certifications', certificationId);
    if (card.state !== 'rejected') throw new OperationError('certification_already_reviewed');
    if (card.isRevoked) approveCard(context, card);
    else notifyOfCard(context, 'certification_reopened', updateCard(context, card.id, PENDING_REVIEW));
  },
});

export const certificationOperations = {
  submitCertification,
  withdrawCertification,
  verifyCertification,
  rejectCertification,
  revokeCertification,
  restoreCertification,
  ...officeCardOperations,
};
