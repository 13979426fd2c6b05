import { canReadRecord } from '@/domain/registry/visibility';
import { Replica } from '@/sync/replica/Replica';
import { OptimisticView } from '@/sync/view/OptimisticView';

/** Returns the view that the phone of `userId` has of an in-memory company. */
export function createCompanyView(company, userId) {
  const viewer = company.requireRecord('users', userId);
  const replica = new Replica({
    viewer,
    sequence: { sequenceNumber: 1, replicaGeneration: 0, committedAt: company.now },
    syncedAt: company.now,
  });
  for (const { collection, record } of company.listWrites()) {
    if (canReadRecord(viewer, collection, record)) replica.writeRecord(collection, record);
  }
  return new OptimisticView({ companyId: company.companyId, userId }, replica);
}

/** Shows `changes` of one record, or a new record, in `view`. */
export function updateViewRecord(view, collection, id, changes) {
  view.rebaseItems([{ collection, record: { ...view.getRecord(collection, id), id, ...changes } }], []);
}
