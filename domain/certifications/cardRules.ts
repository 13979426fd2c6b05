import { listRoleRecipientIds } from '@/domain/notifications/notifyUsers';
import type { User } from '@/domain/people/types';
import type { RecordReader } from '@/domain/records/types';
import { hasRole } from '@/domain/roles';

import type { Certification } from './types';

/** An office card is changed only by managers, and any other card by nobody. */
export function isOfficeCard(card: Certification): boolean {
  return !!card.addedByUserId;
}

/** Nobody verifies their own card while another manager exists. */
export function needsOtherManager(reader: RecordReader, user: User, holderId: string): boolean {
  return holderId === user.id && listRoleRecipientIds(reader, 'manager').some((id) => id !== user.id);
}

/** Returns whether `user` may withdraw `card` while it is pending. */
export function isCardSubmitter(user: User, card: Certification): boolean {
  return card.userId === user.id && (!isOfficeCard(card) || hasRole(user, 'manager'));
}

export function lacksRequiredPhoto(card: Certification): boolean {
  return !card.photoUrl && !isOfficeCard(card);
}
