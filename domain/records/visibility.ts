import { ROLES, type Role, type RoleHolder } from '@/domain/roles';

/** Selects a user's own records. `field` must be immutable: a listener never reports a record that leaves it. */
export interface OwnerFilter {
  field: 'userId' | 'participantIds';
  operator: '==' | 'array-contains';
}

/** Who reads a collection. Drives listeners, replica pages, media downloads and the rules tests. */
export interface Visibility {
  /** Active members with one of these roles read every record. */
  roles: readonly Role[];
  /** Other active members read the records that match this filter. */
  ownerFilter?: OwnerFilter;
}

export interface Viewer extends RoleHolder {
  id: string;
}

export const MEMBERS: Visibility = { roles: ROLES };
export const MANAGERS: Visibility = { roles: ['manager'] };
export const OWNER: Visibility = { roles: [], ownerFilter: { field: 'userId', operator: '==' } };
export const PARTICIPANTS: Visibility = {
  roles: [],
  ownerFilter: { field: 'participantIds', operator: 'array-contains' },
};
export const SERVER: Visibility = { roles: [] };
