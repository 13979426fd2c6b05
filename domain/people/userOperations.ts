import { z } from 'zod';

import { listUserIdsWithRole, notifyUsers } from '@/domain/notifications/notifyUsers';
import { OperationError } from '@/domain/operations/errors';
import { canHoldTools, ROLES } from '@/domain/roles';
import { nameSchema } from '@/domain/schemas';

import { contactSchema, listAddresses } from './addresses';
import { claimAddresses, getContact, releaseAddresses } from './contacts';
import { defineUserOperation, userPayloadSchema } from './defineUserOperation';
import { issueInvite } from './invites';
import { releaseResponsibilities, listToolsToRecover } from './recovery';
import type { User } from './types';

/** Nobody makes themselves an administrator. */
export function canGrantAdmin(actor: User, user: User): boolean {
  return user.id !== actor.id || user.isAdmin;
}

/** The submitting manager cannot be the target, so the company always keeps one. */
export function canDisableUser(actor: User, userId: string): boolean {
  return userId !== actor.id;
}

export const renameUser = defineUserOperation({
  schema: userPayloadSchema.extend({ displayName: nameSchema }),
  statuses: ['pending', 'active', 'disabled'],
  applyToUser(context, user, { displayName }) {
    context.updateRecord('users', user.id, { displayName });
  },
});

export const changeRole = defineUserOperation({
  schema: userPayloadSchema.extend({ role: z.enum(ROLES), isAdmin: z.boolean() }),
  statuses: ['active'],
  applyToUser(context, user, { role, isAdmin }) {
    if (isAdmin && !canGrantAdmin(context.user, user)) throw new OperationError('permission_denied');
    const changedUser = context.updateRecord('users', user.id, { role, isAdmin });
    // A manager who has never signed in does not count: their invite can expire with nobody left to renew it.
    const hasManager = listUserIdsWithRole(context, 'manager').some(
      (managerId) => context.getRecord('userContacts', managerId)?.joinedAt !== null,
    );
    if (!hasManager) throw new OperationError('last_manager');
    if (canHoldTools(changedUser) || !canHoldTools(user)) return;
    const count = context.queryRecords('tools', 'holderUserId', user.id).length;
    releaseResponsibilities(context, user.id);
    if (count > 0) throw new OperationError('user_holds_tools', { name: user.displayName, count });
  },
});

/** A person who has never signed in is invited at the new address, and their earlier invite stops working. */
export const changeAddresses = defineUserOperation({
  schema: userPayloadSchema.extend(contactSchema.shape),
  statuses: ['active', 'disabled'],
  applyToUser(context, user, { email, phone }) {
    const previousContact = getContact(context, user.id);
    if (email === previousContact.email && phone === previousContact.phone) return;
    const contact = { ...previousContact, email, phone, inviteId: null };
    const hasAddress = listAddresses(contact).length > 0;
    context.setRecord('userContacts', contact);
    if (user.status === 'disabled') return;
    if (contact.joinedAt !== null && !hasAddress) throw new OperationError('address_required');
    releaseAddresses(context, previousContact);
    claimAddresses(context, contact);
    if (contact.joinedAt === null && hasAddress) issueInvite(context, user.id);
  },
});

export const disableUser = defineUserOperation({
  schema: userPayloadSchema,
  statuses: ['active'],
  applyToUser(context, { id, displayName, sessionVersion }) {
    if (!canDisableUser(context.user, id)) throw new OperationError('cannot_disable_self');
    // The new session version keeps old tokens invalid if the user is enabled again.
    context.updateRecord('users', id, { status: 'disabled', sessionVersion: sessionVersion + 1 });
    const contact = getContact(context, id);
    releaseAddresses(context, contact);
    if (contact.inviteId) context.updateRecord('userContacts', id, { inviteId: null });
    const departure = { at: context.now, placeIds: releaseResponsibilities(context, id) };
    const count = listToolsToRecover(context, context.updateRecord('users', id, { departure })).length;
    if (count === 0) return;
    notifyUsers(context, listUserIdsWithRole(context, 'warehouse'), {
      kind: 'tools_to_recover',
      targetType: 'users',
      targetId: id,
      params: { name: displayName, count },
    });
  },
});

export const enableUser = defineUserOperation({
  schema: userPayloadSchema,
  statuses: ['disabled'],
  applyToUser(context, user) {
    claimAddresses(context, getContact(context, user.id));
    context.updateRecord('users', user.id, { status: 'active', departure: null });
  },
});

/** Signs the user out on every device. They can sign in again with a new code. */
export const revokeSessions = defineUserOperation({
  schema: userPayloadSchema,
  statuses: ['active'],
  applyToUser(context, user) {
    context.updateRecord('users', user.id, { sessionVersion: user.sessionVersion + 1 });
  },
});
