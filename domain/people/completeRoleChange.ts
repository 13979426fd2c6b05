import type { OperationContext } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import { canHoldTools, canWorkOnTasks } from '@/domain/roles';

import { canChangeAdminFlag, listSignedInManagerIds } from './administrators';
import { notifyOfOpenTasks, releaseResponsibilities } from './recovery';
import type { User } from './types';

/** Follows a write of a user's role: checks it, and ends the duties that it excludes. `user` is from before. */
export function completeRoleChange(context: OperationContext, user: User): void {
  const changedUser = context.requireRecord('users', user.id);
  if (changedUser.isAdmin !== user.isAdmin && !canChangeAdminFlag(context, context.user, user))
    throw new OperationError('admin_required');
  if (listSignedInManagerIds(context).length === 0) throw new OperationError('last_manager');
  if (canWorkOnTasks(user) && !canWorkOnTasks(changedUser)) notifyOfOpenTasks(context, user);
  if (canHoldTools(changedUser) || !canHoldTools(user)) return;
  const count = context.queryRecords('tools', 'holderUserId', user.id).length;
  releaseResponsibilities(context, user.id);
  if (count > 0) throw new OperationError('user_holds_tools', { name: user.displayName, count });
}
