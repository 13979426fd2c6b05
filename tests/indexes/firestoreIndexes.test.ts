import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';

import { CUSTODY_HISTORY_SOURCES } from '@/console/src/history/custodyHistory';
import { describeCustodyQuery } from '@/console/src/history/fetchCustodyHistory';
import { DATED_COLLECTIONS, describeRangeQuery } from '@/console/src/pages/reports/fetchDateRange';
import { DIGEST_SOURCES } from '@/domain/digest/digestSources';
import { COLLECTION_NAMES, COLLECTIONS, isArrayField } from '@/domain/registry/collections';
import { TTL_COLLECTIONS } from '@/domain/registry/documents';
import { getLookupVersion } from '@/domain/registry/formatVersions';
import { describeChangesQuery, describePageQuery, listVisibilityFilters } from '@/domain/registry/queries';
import { listReplicaCollections } from '@/domain/registry/visibility';
import { ROLES } from '@/domain/roles';
import { listLookupFields } from '@/functions/commit/lookupKeys';
import { listErasurePasses } from '@/functions/erasure/runErasure';
import { describeHistoryQuery, HISTORY_PARENT_FIELDS } from '@/services/backend/fetchHistory';

import { deriveIndexFile, listRequiredIndexes } from './deriveIndexes';
import { findSourceFiles, listHandlerQueries } from './sourceQueries';

const SOURCE_DIRECTORIES = [
  'app',
  'components',
  'console/src',
  'functions',
  'hooks',
  'lib',
  'screens',
  'services',
];
/** Firestore's limit for composite indexes and for field overrides, in a project without billing. */
const MAX_INDEX_DEFINITION_COUNT = 200;
const VIEWERS = ROLES.map((role) => ({ id: 'user', role, isAdmin: false }));

/** Collections outside the commit function, by the file that writes their TTL field. */
const TTL_COLLECTIONS_BY_FILE = {
  'functions/auth/signInCodes.ts': 'signInCodes',
  'functions/delivery/deliverOnce.ts': 'emailDeliveries',
  'functions/limits/rateLimits.ts': 'rateLimits',
  'functions/media/partialUploads.ts': 'mediaUploads',
  'functions/sync/payloadParts.ts': 'payloadPrefixes',
};

function describeEqualityQuery(collection, ...fields) {
  const filters = fields.map((field) => ({
    field,
    operator: isArrayField(collection, field) ? 'array-contains' : '==',
  }));
  return { collection, filters, sortOrder: null };
}

function describeForEveryViewer(describeQuery, furtherCollections = []) {
  return VIEWERS.flatMap((viewer) =>
    [...listReplicaCollections(viewer), ...furtherCollections]
      .filter((collection) => collection !== 'companies')
      .map((collection) => describeQuery(viewer, collection)),
  );
}

/** Every file that filters or sorts a Firestore query, with the queries that it makes. */
const QUERIES_BY_FILE = {
  'console/src/export/fetchCollection.ts': describeForEveryViewer((viewer, collection) => ({
    collection,
    filters: listVisibilityFilters(viewer, collection),
  })),
  // `in` needs the same index as an equality.
  'console/src/history/fetchCustodyHistory.ts': Object.values(CUSTODY_HISTORY_SOURCES)
    .flat()
    .map(({ collection, field }) => {
      const query = describeCustodyQuery({ role: 'warehouse' }, collection);
      return { ...query, filters: [...query.filters, { field, operator: '==' }] };
    }),
  'console/src/pages/reports/fetchConditionEvents.ts': ['type', 'reasonCode'].flatMap((field) => [
    describeEqualityQuery('toolEvents', field, 'toolId'),
    { ...describeEqualityQuery('toolEvents', field), sortOrder: { field: 'occurredAt', direction: 'asc' } },
  ]),
  'console/src/pages/reports/fetchDateRange.ts': [
    describeEqualityQuery('toolPeriods', 'months'),
    ...DATED_COLLECTIONS.map((collection) => describeRangeQuery({ role: 'manager' }, collection)),
  ],
  'functions/commit/firestoreDatabase.ts': listHandlerQueries()
    // A lookup field is queried until its migration has written the key documents.
    .filter(
      ({ collection, field }) =>
        !listLookupFields(collection).includes(field) || getLookupVersion(collection, field),
    )
    .map(({ collection, field }) => describeEqualityQuery(collection, field)),
  'functions/custody/processOverdueTransfers.ts': [
    describeEqualityQuery('transferLines', 'state', 'remindedAt'),
    describeEqualityQuery('deferredDecisions', 'state'),
  ],
  // A range on one field needs the same index as an equality.
  'functions/digest/createDigestScanner.ts': [
    describeEqualityQuery('inspectionSchedules', 'categoryId'),
    describeEqualityQuery('tools', 'category'),
  ],
  'functions/digest/sendCompanyDigests.ts': DIGEST_SOURCES.map(({ collection, dateField }) =>
    describeEqualityQuery(collection, dateField),
  ),
  // `droppedPhotos` keeps its automatic indexes.
  'functions/erasure/deleteUnlistedPhotos.ts': [],
  'functions/erasure/purgeCompany.ts': COLLECTION_NAMES.filter(
    (name) => COLLECTIONS[name].isRoot && 'companyId' in COLLECTIONS[name].schema.shape,
  ).map((name) => describeEqualityQuery(name, 'companyId')),
  'functions/erasure/runErasure.ts': listErasurePasses({ userId: 'user', identityIds: ['user'] }),
  'functions/migrations/index.ts': [describeEqualityQuery('companies', 'formatVersion')],
  'functions/sync/documentScanner.ts': describeForEveryViewer(describePageQuery),
  // It only converts the descriptions of its callers.
  'services/backend/buildQuery.ts': [],
  'services/backend/fetchHistory.ts': VIEWERS.flatMap((viewer) =>
    Object.keys(HISTORY_PARENT_FIELDS).flatMap((collection) =>
      ['parent', null].map((parentId) => describeHistoryQuery(viewer, collection, parentId)),
    ),
  ),
  'services/backend/subscribeToChanges.ts': describeForEveryViewer(describeChangesQuery, [
    'operationResults',
  ]),
};

test('every file that filters or sorts a Firestore query lists its queries', () => {
  const paths = findSourceFiles(SOURCE_DIRECTORIES, /firestore/, /\b(where|orderBy|buildQuery)\(/);
  expect(paths).toEqual(Object.keys(QUERIES_BY_FILE));
});

test('every function that writes the TTL field names its collection', () => {
  expect(findSourceFiles(['functions'], /\bdeleteAt\b/)).toEqual(Object.keys(TTL_COLLECTIONS_BY_FILE));
});

test('a filter with a sort order requires one composite index', () => {
  expect(listRequiredIndexes(describeHistoryQuery(VIEWERS[0], 'messages', 'conversation'))).toEqual([
    [
      { fieldPath: 'participantIds', arrayConfig: 'CONTAINS' },
      { fieldPath: 'conversationId', order: 'ASCENDING' },
      { fieldPath: 'at', order: 'DESCENDING' },
    ],
  ]);
});

// The emulator ignores indexes, so no other test notices a missing one.
test('firestore.indexes.json serves every query (update it with `npx vitest run tests/indexes -u`)', async () => {
  const serverCollections = Object.values(TTL_COLLECTIONS_BY_FILE);
  const indexFile = deriveIndexFile({
    queries: Object.values(QUERIES_BY_FILE).flat(),
    collectionGroups: [
      ...COLLECTION_NAMES,
      ...serverCollections,
      'sync',
      'lookupKeys',
      'media',
      'mediaParts',
    ],
    ttlCollectionGroups: [...TTL_COLLECTIONS, ...serverCollections],
  });
  for (const definitions of Object.values(indexFile))
    expect(definitions.length).toBeLessThanOrEqual(MAX_INDEX_DEFINITION_COUNT);
  const options = { ...(await resolveConfig('firestore.indexes.json')), parser: 'json' };
  await expect(await format(JSON.stringify(indexFile), options)).toMatchFileSnapshot(
    '../../firestore.indexes.json',
  );
});
