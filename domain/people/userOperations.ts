import { z } from 'zod';

import { EDIT_FIELDS } from '@/domain/editedFields';
import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import { applyEdit } from '@/domain/operations/applyEdit';
import type { OperationContext } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import { ROLES } from '@/domain/roles';
import { nameSchema } from '@/domain/schemas';

import { completeAddressChange, startNewIdentity } from './addressChanges';
import { contactSchema, listAddresses, listNewAddresses } from './addresses';
import { assertCanChangeAddresses } from './administrators';
import { completeRoleChange } from './completeRoleChange';
import { claimAddresses, getContact, listConfirmedAddresses, releaseAddresses } from './contacts';
import { defineUserOperation, userPayloadSchema } from './defineUserOperation';
import { issueInvite } from './invites';
import {
  ENABLED_USER_FIELDS,
  listToolsToRecover,
  notifyOfOpenTasks,
  releaseResponsibilities,
} from './recovery';
import type { User } from './types';

/** The submitting manager cannot be the target, so the company always keeps one. */
export function canDisableUser(actor: User, userId: string): boolean {
  return userId !== actor.id;
}

export const renameUser = defineUserOperation({
  schema: userPayloadSchema.extend({ displayName: nameSchema, ...EDIT_FIELDS }),
  statuses: ['pending', 'active', 'disabled'],
  applyToUser(context, _user, { userId, ...edit }) {
    applyEdit(context, 'users', userId, edit);
  },
});

export const changeRole = defineUserOperation({
  schema: userPayloadSchema.extend({ role: z.enum(ROLES), isAdmin: z.boolean(), ...EDIT_FIELDS }),
  statuses: ['active'],
  applyToUser(context, user, { userId, ...edit }) {
    applyEdit(context, 'users', userId, edit);
    completeRoleChange(context, user);
  },
});

/** A person who has never signed in is invited at the new address, and their earlier invite stops working. */
export const changeAddresses = defineUserOperation({
  schema: userPayloadSchema.extend({ ...contactSchema.shape, ...EDIT_FIELDS }),
  statuses: ['active', 'disabled'],
  applyToUser(context, user, { userId, ...edit }) {
    assertCanChangeAddresses(context, user);
    const previousContact = getContact(context, userId);
    context.setRecord('userContacts', previousContact);
    if (Object.keys(applyEdit(context, 'userContacts', userId, edit)).length === 0) return;
    const contact = completeAddressChange(context, user, previousContact, context.user.id);
    // Removing the last confirmed address hands the account to the holder of the other one.
    const newAddresses =
      listConfirmedAddresses(contact).length > 0
        ? listNewAddresses(contact, previousContact)
        : listAddresses(contact);
    if (contact.joinedAt !== null && newAddresses.length > 0) startNewIdentity(context, user, newAddresses);
    if (contact.joinedAt === null && user.status === 'active' && listAddresses(contact).length > 0)
      issueInvite(context, user.id);
  },
});

/** Disables an active user, and tells those who must recover their tools and reassign their tasks. */
export function endAccess(context: OperationContext, user: User): void {
  const { id, displayName, sessionVersion } = user;
  // The new session version keeps old tokens invalid if the user is enabled again.
  context.updateRecord('users', id, { status: 'disabled', sessionVersion: sessionVersion + 1 });
  const contact = getContact(context, id);
  releaseAddresses(context, contact);
  if (contact.inviteId) context.updateRecord('userContacts', id, { inviteId: null });
  notifyOfOpenTasks(context, user);
  const { places, cancelledTools } = releaseResponsibilities(context, id);
  const disabledUser = context.updateRecord('users', id, {
    departure: { at: context.now, placeIds: places.map((place) => place.id) },
    cancelledCustodyIds: Object.fromEntries(cancelledTools.map((tool) => [tool.id, tool.custodyOperationId])),
  });
  const count = listToolsToRecover(context, disabledUser).length;
  if (count === 0) return;
  notifyUsers(
    context,
    listRoleRecipientIds(context, 'warehouse'),
    {
      kind: 'tools_to_recover',
      targetType: 'users',
      targetId: id,
      params: { name: displayName, count },
    },
    { includesActor: true },
  );
}

export const disableUser = defineUserOperation({
  schema: userPayloadSchema,
  statuses: ['active'],
  applyToUser(context, user) {
    if (!canDisableUser(context.user, user.id)) throw new OperationError('cannot_disable_self');
    endAccess(context, user);
  },
});

export const enableUser = defineUserOperation({
  schema: userPayloadSchema,
  statuses: ['disabled'],
  applyToUser(context, user) {
    claimAddresses(context, getContact(context, user.id));
    context.updateRecord('users', user.id, ENABLED_USER_FIELDS);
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
