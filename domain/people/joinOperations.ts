import { z } from 'zod';

import { notifyUsers } from '@/domain/notifications/notifyUsers';
import { defineOperation } from '@/domain/operations/defineOperation';
import { ROLES } from '@/domain/roles';

import { addPerson, personSchema } from './addPerson';
import { listAddressReads } from './contacts';
import { defineUserOperation, userPayloadSchema } from './defineUserOperation';
import { issueInvite } from './invites';
import { deleteJoinRequest } from './joinRequests';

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

export const approveUser = defineUserOperation({
  schema: userPayloadSchema.extend({ role: z.enum(ROLES) }),
  statuses: ['pending'],
  applyToUser(context, user, { role }) {
    context.updateRecord('users', user.id, { status: 'active', role });
    notifyUsers(context, [user.id], {
      kind: 'join_approved',
      targetType: 'users',
      targetId: user.id,
      params: { companyName: context.company.name },
    });
  },
});

export const declineUser = defineUserOperation({
  schema: userPayloadSchema,
  statuses: ['pending'],
  applyToUser: (context, user) => deleteJoinRequest(context, user.id),
});
