/**
 * Each key is a user ID. `user` overrides the fields of an active user's document, and null omits it.
 * `claims` overrides the claims of a current token, and null omits the token.
 */
export const CALLERS = {
  'signed-out': { user: { role: 'manager' }, claims: null },
  'no-company-claim': { user: { role: 'manager' }, claims: { companyId: undefined } },
  'other-company': { user: { role: 'manager' }, claims: { companyId: 'company-b' } },
  'no-user-document': { user: null, claims: { role: 'manager' } },
  pending: { user: { role: 'manager', status: 'pending' } },
  disabled: { user: { role: 'manager', status: 'disabled' } },
  revoked: { user: { role: 'manager', sessionVersion: 2 } },
  crew: { user: { role: 'crew' } },
  foreman: { user: { role: 'foreman' } },
  warehouse: { user: { role: 'warehouse' } },
  manager: { user: { role: 'manager' } },
  administrator: { user: { role: 'warehouse', isAdmin: true } },
  'demoted-to-crew': { user: { role: 'crew' }, claims: { role: 'manager' } },
  'promoted-to-manager': { user: { role: 'manager' }, claims: { role: 'crew' } },
};

const MANAGER_IDS = ['manager', 'administrator', 'promoted-to-manager'];
export const MEMBER_IDS = ['crew', 'foreman', 'warehouse', 'demoted-to-crew', ...MANAGER_IDS];

const MEMBERS = { readerIds: MEMBER_IDS };
const OFFICE = { readerIds: ['warehouse', ...MANAGER_IDS] };
const MANAGERS = { readerIds: MANAGER_IDS };
const OWNER = { readerIds: [], ownerField: 'userId' };
const OWNER_AND_STAFF = { readerIds: ['foreman', 'warehouse', ...MANAGER_IDS], ownerField: 'userId' };
const PARTICIPANTS = { readerIds: [], ownerField: 'participantIds' };
const SERVER = { readerIds: [] };

/**
 * `readerIds` read every document, and other members those that name them in `ownerField`. Spelled out
 * instead of derived from the visibility table, so that a change to either fails the matrix.
 */
export const COLLECTION_ROWS = {
  companies: MEMBERS,
  companySecrets: MANAGERS,
  joinCodes: SERVER,
  migrationCursors: SERVER,
  places: MEMBERS,
  users: MEMBERS,
  userContacts: MANAGERS,
  signInAddresses: SERVER,
  invites: MANAGERS,
  addressChanges: MANAGERS,
  tools: MEMBERS,
  retiredLabels: MEMBERS,
  archivedRecords: MEMBERS,
  prices: OFFICE,
  toolPeriods: OFFICE,
  repairs: OFFICE,
  theftReports: OFFICE,
  theftLines: OFFICE,
  toolPurchases: OFFICE,
  itemExtras: OFFICE,
  purchaseOrders: OFFICE,
  orderCounters: OFFICE,
  imports: OFFICE,
  importOrigins: OFFICE,
  importAnswers: OFFICE,
  removedRecords: OFFICE,
  categories: MEMBERS,
  inspectionSchedules: MEMBERS,
  inspections: MEMBERS,
  kits: MEMBERS,
  pools: MEMBERS,
  toolEvents: MEMBERS,
  seenEvents: SERVER,
  coordinatePurges: SERVER,
  erasures: SERVER,
  toolRequests: MEMBERS,
  transfers: MEMBERS,
  transferLines: MEMBERS,
  deferredDecisions: OWNER,
  signatures: OWNER_AND_STAFF,
  qualifications: OWNER_AND_STAFF,
  cardWarnings: OWNER_AND_STAFF,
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
  certifications: { readerIds: ['foreman', ...MANAGER_IDS], ownerField: 'userId' },
  conversations: PARTICIPANTS,
  messages: PARTICIPANTS,
  notifications: OWNER,
  queuedEmails: SERVER,
  operationResults: OWNER,
};

/** Collections that hold no records and that only the server reads. */
export const SERVER_COLLECTION_PATHS = [
  'signInCodes',
  'rateLimits',
  'payloadPrefixes',
  'emailDeliveries',
  'unknownCollection',
  'companies/company-a/media',
  'companies/company-a/media/tools.tool.photo/mediaParts',
  'companies/company-a/media/tools.tool.photo/mediaUploads',
  'companies/company-a/lookupKeys',
  'companies/company-a/droppedPhotos',
  'companies/company-a/unknownCollection',
  'companies/company-a/tools/colleague/unknownCollection',
];
