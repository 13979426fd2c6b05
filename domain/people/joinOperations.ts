import { z } from 'zod';

import { notifyUsers } from '@/domain/notifications/notifyUsers';
import { defineOperation } from '@/domain/operations/defineOperation';
import { ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

import { addPerson, personSchema } from './addPerson';
import { listAddressReads } from './contacts';
import { defineUserOperation, userPayloadSchema } from './defineUserOperation';
import { issueInvite } from './invites';
import { deleteJoinRequest } from './joinRequests';
import { mergeJoinRequest } from './mergeJoinRequest';

export const invitePerson = defineOperation({
  schema: personSchema,
  roles: ['manager'],
  listReads: listAddressReads,
  applyPayload(context, person) {
    addPerson(context, person);
  },
});

export const resendInvite = defineUserOperation({
  schema: userPayloadSchema,
  statuses: ['active'],
  applyToUser: (context, user) => issueInvite(context, user.id),
});

/** `existingUserId` names the record that the applicant already has, as a rehire or an imported person. */
export const approveUser = defineUserOperation({
  schema: userPayloadSchema.extend({ role: z.enum(ROLES), existingUserId: idSchema.nullish() }),
  statuses: ['pending'],
  applyToUser(context, user, { role, existingUserId }) {
    if (existingUserId) mergeJoinRequest(context, user, existingUserId, role);
    else context.updateRecord('users', user.id, { status: 'active', role });
    const userId = existingUserId ?? user.id;
    notifyUsers(context, [userId], {
      kind: 'join_approved',
      targetType: 'users',
      targetId: userId,
      params: { companyName: context.company.name },
    });
  },
});

export const declineUser = defineUserOperation({
  schema: userPayloadSchema,
  statuses: ['pending'],
  applyToUser: (context, user) => deleteJoinRequest(context, user.id),
});
