import { startCompanyPurge } from '@/domain/erasure/companyDeletion';
import type { CollectionName } from '@/domain/records/types';
import { COLLECTION_NAMES, COLLECTIONS } from '@/domain/registry/collections';
import { getRecordPath, getSequencePath, isRootCollection } from '@/domain/registry/paths';
import { RECORDS_PER_STEP } from '@/functions/migrations/migrateCompany';
import type { ServerContext } from '@/functions/serverContext';

import { deleteAuthUser } from './deleteAuthUser';

/** Without their user document, a member can neither read nor write. */
async function deleteUsers({ services, database }: ServerContext, companyId: string): Promise<void> {
  for (;;) {
    const userIds = await database.listRecordIds(companyId, 'users', null, RECORDS_PER_STEP);
    if (userIds.length === 0) return;
    for (const userId of userIds) {
      await deleteAuthUser(services.auth, userId);
      await services.firestore.doc(getRecordPath(companyId, 'users', userId)).delete();
    }
  }
}

/** A root record names its company in `companyId`, or else by its own ID. */
async function deleteRootRecords({ services }: ServerContext, companyId: string, name: CollectionName) {
  const collection = services.firestore.collection(name);
  if (!('companyId' in COLLECTIONS[name].schema.shape))
    return void (await collection.doc(companyId).delete());
  const { docs } = await collection.where('companyId', '==', companyId).select().get();
  // Another company can take an address over meanwhile.
  await Promise.all(docs.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime })));
}

/**
 * Deletes everything of a company whose deletion is due, and returns whether it was. The company's own document goes
 * last, so the next run repeats a purge that was interrupted.
 */
export async function purgeCompany(context: ServerContext, companyId: string): Promise<boolean> {
  const { firestore } = context.services;
  if (!(await context.committer.commitTransaction(companyId, startCompanyPurge))) return false;
  await deleteUsers(context, companyId);
  // Instances use their cached user documents while the sequence document is unchanged.
  await firestore.doc(getSequencePath(companyId)).delete();
  for (const name of COLLECTION_NAMES.filter(isRootCollection)) {
    if (name !== 'companies') await deleteRootRecords(context, companyId, name);
  }
  const companyReference = firestore.doc(getRecordPath(companyId, 'companies', companyId));
  for (const collection of await companyReference.listCollections())
    await firestore.recursiveDelete(collection);
  await firestore.recursiveDelete(companyReference);
  return true;
}
