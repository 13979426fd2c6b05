import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { assertFreeTextAllowed, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { createPendingPhotos } from '@/domain/photos/photos';
import { createReasonSchema } from '@/domain/reasons';
import { ROLES } from '@/domain/roles';
import { createOptionalTextSchema, idSchema, nameSchema } from '@/domain/schemas';

import { CARD_REJECT_REASON_CODES, type Certification, type CertificationNotificationKind } from './types';
import { createCard, updateCard } from './writeCard';

const MAX_CARD_NUMBER_LENGTH = 64;

export const certificationDetailsSchema = z
  .object({
    photoId: idSchema,
    type: nameSchema,
    number: createOptionalTextSchema(MAX_CARD_NUMBER_LENGTH).transform((number) => number ?? ''),
    issuedOn: calendarDateSchema.nullable().default(null),
    expiresOn: calendarDateSchema.nullable(),
  })
  .refine(({ issuedOn, expiresOn }) => !issuedOn || !expiresOn || issuedOn <= expiresOn, {
    path: ['expiresOn'],
  });

export const cardRejectReasonSchema = createReasonSchema(CARD_REJECT_REASON_CODES);

const certificationIdSchema = z.object({ certificationId: idSchema });

const reviewOperationDefaults = {
  roles: ['manager'] as const,
  isAllowedInDemo: true,
  listReads: ({ certificationId }: { certificationId: string }) =>
    toRecordKeys('certifications', [certificationId]),
};

export function assertCertificationType(context: OperationContext, type: string): void {
  if (!context.company.certificationTypes.includes(type)) {
    throw new OperationError('certification_type_unknown', { type });
  }
}

function notifyOfCard(
  context: OperationContext,
  userIds: string[],
  kind: CertificationNotificationKind,
  card: Certification,
): void {
  notifyUsers(context, userIds, {
    kind,
    targetType: 'certifications',
    targetId: card.id,
    params: { type: card.type, reasonCode: card.rejectReasonCode ?? '', note: card.rejectReason ?? '' },
  });
}

function reviewCard(
  context: OperationContext,
  certificationId: string,
  review: Partial<Certification> & { state: 'verified' | 'rejected' },
): void {
  const { state, photoUrl } = context.requireRecord('certifications', certificationId);
  if (state !== 'pending') throw new OperationError('certification_already_reviewed');
  if (review.state === 'verified' && !photoUrl) throw new OperationError('certification_photo_pending');
  const card = updateCard(context, certificationId, {
    ...review,
    reviewedByUserId: context.user.id,
  });
  notifyOfCard(context, [card.userId], `certification_${review.state}`, card);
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
      userId: context.user.id,
      photoUrl: null,
      pendingPhotos: createPendingPhotos(context, [photoId]),
      state: 'pending',
      rejectReasonCode: null,
      rejectReason: null,
      submittedAt: context.occurredAt,
      reviewedByUserId: null,
    });
    notifyOfCard(context, listRoleRecipientIds(context, 'manager'), 'certification_submitted', card);
  },
});

const verifyCertification = defineOperation({
  ...reviewOperationDefaults,
  schema: certificationIdSchema,
  applyPayload: (context, { certificationId }) => reviewCard(context, certificationId, { state: 'verified' }),
});

const rejectCertification = defineOperation({
  ...reviewOperationDefaults,
  schema: cardRejectReasonSchema.safeExtend(certificationIdSchema.shape),
  applyPayload(context, { certificationId, reasonCode, note }) {
    assertFreeTextAllowed(context, note);
    reviewCard(context, certificationId, {
      state: 'rejected',
      rejectReasonCode: reasonCode,
      rejectReason: note,
    });
  },
});

export const certificationOperations = { submitCertification, verifyCertification, rejectCertification };
