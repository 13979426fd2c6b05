import type { Firestore } from 'firebase-admin/firestore';

import type { DigestScanner } from '@/domain/digest/types';
import type { CollectionName } from '@/domain/records/types';
import { getCollectionPath } from '@/domain/registry/paths';

export function createDigestScanner(firestore: Firestore, companyId: string): DigestScanner {
  const getCollection = (collection: CollectionName) =>
    firestore.collection(getCollectionPath(companyId, collection));
  return {
    listIds: async (collection) => (await getCollection(collection).select().get()).docs.map(({ id }) => id),
    async listDistinctValues(collection, field) {
      const values: string[] = [];
      for (;;) {
        const { docs } = await getCollection(collection)
          .where(field, '>', values.at(-1) ?? '')
          .orderBy(field)
          .select(field)
          .limit(1)
          .get();
        if (!docs[0]) return values;
        values.push(String(docs[0].get(field)));
      }
    },
  };
}
