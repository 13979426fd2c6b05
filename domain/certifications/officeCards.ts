import type { z } from 'zod';

import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyWholeEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { requireUnerasedUser } from '@/domain/people/defineUserOperation';
import { replacePhoto } from '@/domain/photos/photoEdits';
import { createPendingPhotos } from '@/domain/photos/photos';
import { idSchema } from '@/domain/schemas';

import { assertCertificationType, cardDetailsSchema, hasOrderedDates, officeCardSchema } from './cardDetails';
import { CARD_OPERATION_DEFAULTS, certificationIdSchema } from './cardOperationDefaults';
import { createApproval, notifyOfCard, PENDING_REVIEW } from './cardReviews';
import { isOfficeCard, needsOtherManager } from './cardRules';
import type { Certification } from './types';
import { createCard, updateCard } from './writeCard';

const newOfficeCardSchema = officeCardSchema.safeExtend({ photoId: idSchema.nullish() });

export const officeCardEditSchema = cardDetailsSchema.safeExtend({
  ...EDIT_FIELDS,
  ...certificationIdSchema.shape,
  /** Null removes the photo, and undefined keeps it. */
  photoId: idSchema.nullish(),
  seenPhotoId: idSchema.nullish(),
});

function requireOfficeCard(context: OperationContext, certificationId: string): Certification {
  const card = context.requireRecord('certifications', certificationId);
  if (!isOfficeCard(card)) throw new OperationError('certification_not_office_card');
  return card;
}

export function addOfficeCard(
  context: OperationContext,
  { photoId, ...details }: z.output<typeof newOfficeCardSchema>,
  { index, importedCellHashes = '' }: { index?: number; importedCellHashes?: string } = {},
): Certification {
  requireUnerasedUser(context, details.userId);
  assertCertificationType(context, details.type);
  const fields = {
    ...details,
    ...createApproval(context, details.userId),
    photoUrl: null,
    pendingPhotos: createPendingPhotos(context, [photoId]),
    submittedAt: context.occurredAt,
    addedByUserId: context.user.id,
    importedCellHashes,
  };
  const card = createCard(context, fields, index);
  if (card.state === 'pending') notifyOfCard(context, 'certification_submitted', card);
  return card;
}

/** A manager's edit of their own verified card needs another manager's verification again. */
export function editOfficeCard(
  context: OperationContext,
  { certificationId, photoId, seenPhotoId, ...edit }: z.output<typeof officeCardEditSchema>,
): void {
  const { state, userId } = requireOfficeCard(context, certificationId);
  const changes = applyWholeEdit(context, 'certifications', certificationId, edit);
  if (changes.type) assertCertificationType(context, changes.type);
  if (photoId !== undefined) replacePhoto(context, 'certifications', certificationId, photoId, seenPhotoId);
  const isChanged = photoId !== undefined || Object.keys(changes).length > 0;
  const needsReview = isChanged && state === 'verified' && needsOtherManager(context, context.user, userId);
  const card = updateCard(context, certificationId, needsReview ? PENDING_REVIEW : {});
  // Two edits that are each in order can merge into one that is not.
  if (!hasOrderedDates(card)) throw new OperationError('changed_by_someone_else');
  if (needsReview) notifyOfCard(context, 'certification_submitted', card);
}

const addCertification = defineOperation({
  schema: newOfficeCardSchema,
  roles: ['manager'],
  listReads: ({ userId }) => toRecordKeys('users', [userId]),
  applyPayload: (context, payload) =>
    notifyOfCard(context, 'certification_added', addOfficeCard(context, payload)),
});

const updateCertification = defineOperation({
  ...CARD_OPERATION_DEFAULTS,
  schema: officeCardEditSchema,
  applyPayload: editOfficeCard,
});

const deleteCertification = defineOperation({
  ...CARD_OPERATION_DEFAULTS,
  applyPayload(context, { certificationId }) {
    requireOfficeCard(context, certificationId);
    updateCard(context, certificationId, { isDeleted: true });
  },
});

export const officeCardOperations = { addCertification, updateCertification, deleteCertification };
