import { groupBy, isEqual, sortBy, uniqWith } from 'es-toolkit';

import { TTL_FIELD } from '@/domain/registry/documents';

/**
 * Few documents that are rarely written. They keep Firestore's automatic single-field indexes, which serve every
 * field and use none of the limited field overrides. No release has exempted them.
 */
const AUTOMATICALLY_INDEXED_GROUPS = [
  'addressChanges',
  'categories',
  'erasures',
  'importAnswers',
  'imports',
  'inspectionSchedules',
  'orderCounters',
];

/** Returns the indexes that serve a `QueryDescription`, each as its list of fields. */
export function listRequiredIndexes({ filters, sortOrder }) {
  const fields = filters.map(({ field, operator }) => ({
    fieldPath: field,
    ...(operator === 'array-contains' ? { arrayConfig: 'CONTAINS' } : { order: 'ASCENDING' }),
  }));
  // Without a sort order, Firestore merges one single-field index per filter.
  if (!sortOrder) return fields.map((field) => [field]);
  const order = sortOrder.direction === 'desc' ? 'DESCENDING' : 'ASCENDING';
  return [[...fields, { fieldPath: sortOrder.field, order }]];
}

/** Returns the index file that serves `queries` and exempts every other field of `collectionGroups`. */
export function deriveIndexFile({ queries, collectionGroups, ttlCollectionGroups }) {
  const indexes = sortBy(
    uniqWith(
      queries.flatMap((query) =>
        listRequiredIndexes(query).map((fields) => ({
          collectionGroup: query.collection,
          queryScope: 'COLLECTION',
          fields,
        })),
      ),
      isEqual,
    ),
    [JSON.stringify],
  );
  const singleFieldGroups = groupBy(
    indexes.filter(({ fields }) => fields.length === 1),
    ({ collectionGroup, fields }) => `${collectionGroup}.${fields[0].fieldPath}`,
  );
  const fieldOverrides = [
    ...collectionGroups.map((collectionGroup) => ({ collectionGroup, fieldPath: '*', indexes: [] })),
    ...ttlCollectionGroups.map((collectionGroup) => ({
      collectionGroup,
      fieldPath: TTL_FIELD,
      ttl: true,
      indexes: [],
    })),
    ...Object.values(singleFieldGroups).map((group) => ({
      collectionGroup: group[0].collectionGroup,
      fieldPath: group[0].fields[0].fieldPath,
      indexes: group.map(({ queryScope, fields: [{ order, arrayConfig }] }) => ({
        queryScope,
        order,
        arrayConfig,
      })),
    })),
  ].filter(({ collectionGroup }) => !AUTOMATICALLY_INDEXED_GROUPS.includes(collectionGroup));
  return {
    indexes: indexes.filter(({ fields }) => fields.length > 1),
    fieldOverrides: sortBy(fieldOverrides, ['collectionGroup', 'fieldPath']),
  };
}
