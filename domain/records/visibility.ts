import { CATALOG_ROLES, ROLES, type Role, type RoleHolder } from '@/domain/roles';

import type { IdentityHolder } from './identities';

/** Selects a user's own records. `field` must be immutable: a listener never reports a record that leaves it. */
export interface OwnerFilter {
  field: 'userId' | 'participantIds';
  operator: '==' | 'array-contains';
  /** Whose ID `field` holds. */
  ownerType: 'user' | 'identity';
}

/** Who reads a collection. Drives listeners, replica pages, media downloads and the rules tests. */
export interface Visibility {
  /** Active members with one of these roles read every record. */
  roles: readonly Role[];
  /** Other active members read the records that match this filter. */
  ownerFilter?: OwnerFilter;
}

export type Viewer = RoleHolder & IdentityHolder;

/** Returns only the fields of a user that decide what they read. */
export function toViewer({ id, identityId, role, isAdmin }: Viewer): Viewer {
  return { id, identityId, role, isAdmin };
}

export const MEMBERS: Visibility = { roles: ROLES };
/** For records with money, which no operation of crew or a foreman may read. */
export const OFFICE: Visibility = { roles: CATALOG_ROLES };
export const MANAGERS: Visibility = { roles: ['manager'] };
export const OWNER: Visibility = {
  roles: [],
  ownerFilter: { field: 'userId', operator: '==', ownerType: 'user' },
};
export const RECIPIENT: Visibility = {
  roles: [],
  ownerFilter: { field: 'userId', operator: '==', ownerType: 'identity' },
};
export const PARTICIPANTS: Visibility = {
  roles: [],
  ownerFilter: { field: 'participantIds', operator: 'array-contains', ownerType: 'identity' },
};
export const SERVER: Visibility = { roles: [] };
