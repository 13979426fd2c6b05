import type { Role, User } from './types';

export type RoleHolder = Pick<User, 'role' | 'isAdmin'>;

/** The roles that handle tools and materials. A manager only observes them. */
export const FIELD_ROLES: readonly Role[] = ['crew', 'foreman', 'warehouse'];

/** The roles that maintain the catalogue of tools and materials. */
export const CATALOG_ROLES: readonly Role[] = ['warehouse', 'manager'];

/** Returns whether `user` has the permissions of any of `roles`. */
export function hasRole(user: RoleHolder, ...roles: readonly Role[]): boolean {
  return roles.includes(user.role) || (user.isAdmin && roles.includes('manager'));
}
