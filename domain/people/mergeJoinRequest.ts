import type { OperationContext } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import type { Role } from '@/domain/roles';

import { setVerifiedAddress, startNewIdentity } from './addressChanges';
import { listAddresses } from './addresses';
import { assertCanChangeAddresses } from './administrators';
import { completeRoleChange } from './completeRoleChange';
import { getContact } from './contacts';
import { requireUnerasedUser } from './defineUserOperation';
import { deleteJoinRequest } from './joinRequests';
import { ENABLED_USER_FIELDS } from './recovery';
import type { User } from './types';

/** Approves `applicant` as the person of the record `existingUserId`, which gets the applicant's address. */
export function mergeJoinRequest(
  context: OperationContext,
  applicant: User,
  existingUserId: string,
  role: Role,
): void {
  const existingUser = requireUnerasedUser(context, existingUserId);
  const { joinedAt, inviteId } = getContact(context, existingUserId);
  const [address] = listAddresses(getContact(context, applicant.id));
  if (!address) throw new OperationError('address_required');
  if (existingUser.status === 'pending')
    throw new OperationError('user_status_changed', { name: existingUser.displayName });
  assertCanChangeAddresses(context, existingUser);

  const isRehire = existingUser.status === 'disabled';
  const user = context.updateRecord('users', existingUserId, {
    ...ENABLED_USER_FIELDS,
    ...(joinedAt === null && inviteId === null && { locale: applicant.locale }),
  });
  context.updateRecord('users', user.id, { role, isAdmin: user.isAdmin && !isRehire });
  completeRoleChange(context, user);
  if (joinedAt !== null) startNewIdentity(context, user, [address]);

  deleteJoinRequest(context, applicant.id, context.requireRecord('users', user.id));
  // A rehire's other address may have a new holder by now.
  setVerifiedAddress(context, user, address, context.user.id, isRehire ? { email: null, phone: null } : {});
}
