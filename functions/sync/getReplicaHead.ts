import type { ReplicaHead, ReplicaHeadRequest } from '@/domain/operations/protocol';
import { getResultId, toOperationResult, type StoredOperationResult } from '@/domain/operations/types';
import type { User } from '@/domain/people/types';
import type { RecordKey } from '@/domain/records/types';
import { assertSameSession, getAccessState, type Caller } from '@/functions/callables/access';
import type { RecordDatabase } from '@/functions/commit/RecordDatabase';

/** Returns the caller's access and, if active, the cursor for a first load and the results of `clientIds`. */
export async function getReplicaHead(
  database: RecordDatabase,
  caller: Caller,
  request: ReplicaHeadRequest,
): Promise<ReplicaHead> {
  assertSameSession(caller, request);
  // The sequence is read first, so that every result up to it is in the second read.
  const sequence = await database.readSequence(caller.companyId);
  const resultKeys = request.clientIds.map((clientId): RecordKey => ({
    collection: 'operationResults',
    id: getResultId(caller.userId, clientId),
  }));
  const [user, ...results] = (await database.readRecords(caller.companyId, [
    { collection: 'users', id: caller.userId },
    ...resultKeys,
  ])) as [User | undefined, ...(StoredOperationResult | undefined)[]];
  if (!sequence || !user) return { access: 'revoked' };
  const access = getAccessState(caller, user);
  if (access !== 'active') return { access };
  return {
    access,
    user,
    ...sequence.state,
    results: results.flatMap((result) => (result ? [toOperationResult(result)] : [])),
  };
}
