import type { User } from './people/types';

export const ROLES = ['crew', 'foreman', 'warehouse', 'manager'] as const;
export type Role = (typeof ROLES)[number];

export type RoleHolder = Pick<User, 'role' | 'isAdmin'>;

/** The roles that handle tools and materials. A manager only observes them. */
export const FIELD_ROLES: readonly Role[] = ['crew', 'foreman', 'warehouse'];

/** The roles that maintain the catalogue of tools and materials. */
export const CATALOG_ROLES: readonly Role[] = ['warehouse', 'manager'];

/** The roles that work on tasks. The others only read them. */
export const TASK_ROLES: readonly Role[] = ['crew', 'foreman'];

/** Returns whether `user` has the permissions of any of `roles`. */
export function hasRole(user: RoleHolder, ...roles: readonly Role[]): boolean {
  return roles.includes(user.role) || (user.isAdmin && roles.includes('manager'));
}

export function canHoldTools(user: User | undefined): boolean {
  return user?.status === 'active' && hasRole(user, ...FIELD_ROLES);
}

export function canWorkOnTasks(user: User): boolean {
  return user.status === 'active' && hasRole(user, ...TASK_ROLES);
}
