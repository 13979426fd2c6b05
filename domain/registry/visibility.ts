import type { BaseRecord, CollectionName } from '@/domain/records/types';
import { hasRole, ROLES, type Role, type RoleHolder } from '@/domain/roles';

/** Selects a user's own records. `field` must be immutable: a listener never reports a record that leaves it. */
export interface OwnerFilter {
  field: 'userId' | 'participantIds';
  operator: '==' | 'array-contains';
}

export interface Visibility {
  /** Active members with one of these roles read every record. */
  roles: readonly Role[];
  /** Other active members read the records that match this filter. */
  ownerFilter?: OwnerFilter;
}

export interface Viewer extends RoleHolder {
  id: string;
}

const USER_FILTER: OwnerFilter = { field: 'userId', operator: '==' };
const MEMBERS: Visibility = { roles: ROLES };
const MANAGERS: Visibility = { roles: ['manager'] };
const OWNER: Visibility = { roles: [], ownerFilter: USER_FILTER };
const PARTICIPANTS: Visibility = {
  roles: [],
  ownerFilter: { field: 'participantIds', operator: 'array-contains' },
};
const SERVER: Visibility = { roles: [] };

/** Who reads each collection. Drives listeners, replica pages, media downloads and the rules tests. */
export const VISIBILITY: Record<CollectionName, Visibility> = {
  companies: MEMBERS,
  companySecrets: MANAGERS,
  joinCodes: SERVER,
  places: MEMBERS,
  users: MEMBERS,
  userContacts: MANAGERS,
  signInAddresses: SERVER,
  invites: MANAGERS,
  tools: MEMBERS,
  kits: MEMBERS,
  toolEvents: MEMBERS,
  seenEvents: SERVER,
  transfers: MEMBERS,
  transferLines: MEMBERS,
  deferredDecisions: OWNER,
  counts: MEMBERS,
  items: MEMBERS,
  bins: MEMBERS,
  stockMoves: MEMBERS,
  reorders: MEMBERS,
  projects: MEMBERS,
  planSheets: MEMBERS,
  tasks: MEMBERS,
  comments: MEMBERS,
  equipmentRequests: MEMBERS,
  certifications: { roles: ['foreman', 'manager'], ownerFilter: USER_FILTER },
  conversations: PARTICIPANTS,
  messages: PARTICIPANTS,
  notifications: OWNER,
  queuedEmails: SERVER,
  operationResults: OWNER,
};

export const COLLECTION_NAMES = Object.keys(VISIBILITY) as CollectionName[];

/** Returns `'all'`, the filter that limits `viewer` to their own records, or null without read access. */
export function getReadScope(viewer: RoleHolder, collection: CollectionName): 'all' | OwnerFilter | null {
  const { roles, ownerFilter } = VISIBILITY[collection];
  return hasRole(viewer, ...roles) ? 'all' : (ownerFilter ?? null);
}

export function canReadRecord(viewer: Viewer, collection: CollectionName, record: BaseRecord): boolean {
  const scope = getReadScope(viewer, collection);
  if (scope === null || scope === 'all') return scope === 'all';
  const owner: unknown = record[scope.field as keyof BaseRecord];
  return Array.isArray(owner) ? owner.includes(viewer.id) : owner === viewer.id;
}

/** Lists the collections in `viewer`'s replica. Operation results go to the outbox instead. */
export function listReplicaCollections(viewer: RoleHolder): CollectionName[] {
  return COLLECTION_NAMES.filter(
    (collection) => collection !== 'operationResults' && getReadScope(viewer, collection),
  );
}
