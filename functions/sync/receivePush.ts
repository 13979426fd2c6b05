import { partition, sumBy } from 'es-toolkit';

import { importOperations } from '@/domain/imports/operations';
import { listSentOperations, type PushRequest, type PushResponse } from '@/domain/operations/protocol';
import type { Operation } from '@/domain/operations/types';
import { assertSameSession, requireActiveUser, type Caller } from '@/functions/callables/access';
import { readRecord } from '@/functions/commit/readRecord';
import type { MemberLimiter } from '@/functions/limits/MemberLimiter';
import type { ServerContext } from '@/functions/serverContext';

import { appendPayloadPart } from './payloadParts';
import { pushOperations } from './pushOperations';

function measurePayloadBytes(operations: Operation[]): number {
  return sumBy(operations, ({ payload }) => Buffer.byteLength(JSON.stringify(payload)));
}

async function chargeOperations(limiter: MemberLimiter, caller: Caller, operations: Operation[]) {
  const [imports, otherOperations] = partition(operations, ({ op }) => Object.hasOwn(importOperations, op));
  await limiter.chargeUsage(caller, 'operations', operations.length);
  await limiter.chargeUsage(caller, 'payloadBytes', measurePayloadBytes(otherOperations));
  await limiter.chargeUsage(caller, 'importBytes', measurePayloadBytes(imports));
}

/** Counts a push against its sender's limits, then applies its operations or stores its part of one. */
export async function receivePush(
  context: Pick<ServerContext, 'database' | 'committer' | 'memberLimiter' | 'payloadPrefixStore'>,
  caller: Caller,
  request: PushRequest,
): Promise<PushResponse> {
  assertSameSession(caller, request);
  await chargeOperations(context.memberLimiter, caller, listSentOperations(request));
  if (!request.partialOperation) return pushOperations(context.committer, caller, request);

  requireActiveUser(caller, await readRecord(context.database, caller.companyId, 'users', caller.userId));
  const outcome = await appendPayloadPart(context.payloadPrefixStore, caller, request.partialOperation);
  return typeof outcome === 'number'
    ? { results: [], receivedLength: outcome }
    : pushOperations(context.committer, caller, { ...request, operations: [outcome] });
}
