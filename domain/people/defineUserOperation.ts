import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { defineOperation } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { idSchema } from '@/domain/schemas';

import type { User } from './types';

export const userPayloadSchema = z.object({ userId: idSchema });

/** Refuses an erased person, so that no late operation gives them access or stores their data again. */
export function requireUnerasedUser(context: OperationContext, userId: string): User {
  const user = context.requireRecord('users', userId);
  if (user.erasureScope) throw new OperationError('user_erased');
  return user;
}

/** Defines an operation of a manager on the user that `userId` names, whose status must be one of `statuses`. */
export function defineUserOperation<Schema extends z.ZodType<{ userId: string }>>(options: {
  schema: Schema;
  statuses: readonly User['status'][];
  applyToUser(context: OperationContext, user: User, payload: z.output<Schema>): void;
}) {
  return defineOperation({
    schema: options.schema,
    roles: ['manager'],
    listReads: ({ userId }) => [
      { collection: 'users', id: userId },
      { collection: 'userContacts', id: userId },
    ],
    applyPayload(context, payload) {
      const user = requireUnerasedUser(context, payload.userId);
      if (!options.statuses.includes(user.status))
        throw new OperationError('user_status_changed', { name: user.displayName });
      options.applyToUser(context, user, payload);
    },
  });
}
