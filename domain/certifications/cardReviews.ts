import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';

import { needsOtherManager } from './cardRules';
import type { Certification, CertificationNotificationKind } from './types';

type CardReview = Pick<
  Certification,
  'state' | 'isRevoked' | 'rejectReasonCode' | 'rejectReason' | 'reviewedByUserId'
>;

export const PENDING_REVIEW: CardReview = {
  state: 'pending',
  isRevoked: false,
  rejectReasonCode: null,
  rejectReason: null,
  reviewedByUserId: null,
};

/** Returns the review of a card of `holderId` that the submitting manager approves, adds or restores. */
export function createApproval(context: OperationContext, holderId: string): CardReview {
  if (needsOtherManager(context, context.user, holderId)) return PENDING_REVIEW;
  return { ...PENDING_REVIEW, state: 'verified', reviewedByUserId: context.user.id };
}

/** A submission goes to the managers, and every other kind to the card's owner. */
export function notifyOfCard(
  context: OperationContext,
  kind: CertificationNotificationKind,
  card: Certification,
): void {
  const userIds =
    kind === 'certification_submitted' ? listRoleRecipientIds(context, 'manager') : [card.userId];
  notifyUsers(context, userIds, {
    kind,
    targetType: 'certifications',
    targetId: card.id,
    params: { type: card.type, reasonCode: card.rejectReasonCode ?? '', note: card.rejectReason ?? '' },
  });
}
