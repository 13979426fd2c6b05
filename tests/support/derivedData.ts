import { COLLECTION_NAMES } from '@/domain/registry/collections';
import { REPLICA_EXPIRY_FIELD, toDocument, toRecord } from '@/domain/registry/documents';
import { getCollectionPath, isRootCollection } from '@/domain/registry/paths';
import {
  getLookupKeyPath,
  listKeyRecordIds,
  listLookupFields,
  listLookupValues,
} from '@/functions/commit/lookupKeys';

/** Lists the company's expiry stamps and key documents that differ from what a commit would write today. */
export async function listDerivedDataViolations({ services: { firestore } }, companyId) {
  const keySnapshot = await firestore.collection(`companies/${companyId}/lookupKeys`).get();
  const keysByPath = new Map(keySnapshot.docs.map((key) => [key.ref.path, key.data()]));
  const violations = [];
  for (const collection of COLLECTION_NAMES.filter((name) => !isRootCollection(name))) {
    const { docs } = await firestore.collection(getCollectionPath(companyId, collection)).get();
    for (const document of docs.filter((snapshot) => !snapshot.get('isDeleted'))) {
      const record = toRecord(collection, document.data());
      if (document.get(REPLICA_EXPIRY_FIELD) !== toDocument(collection, record)[REPLICA_EXPIRY_FIELD])
        violations.push(`${document.ref.path} has an outdated ${REPLICA_EXPIRY_FIELD}`);
      for (const field of listLookupFields(collection)) {
        for (const value of listLookupValues(record, field)) {
          const key = keysByPath.get(getLookupKeyPath(companyId, value)) ?? {};
          if (!listKeyRecordIds(key, collection, field).includes(record.id))
            violations.push(`${document.ref.path} has no key document for ${field}`);
        }
      }
    }
  }
  return violations;
}
