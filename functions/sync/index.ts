import {
  listSentOperations,
  pushRequestSchema,
  replicaHeadRequestSchema,
} from '@/domain/operations/protocol';
import { replicaPageRequestSchema } from '@/domain/registry/replicaPages';
import { defineMemberCallable } from '@/functions/callables/defineCallable';
import { limitDemoPush } from '@/functions/demo/limitDemoPush';
import type { ServerContext } from '@/functions/serverContext';

import { getReplicaHead } from './getReplicaHead';
import { createPageSource, getReplicaPage } from './getReplicaPage';
import { receivePush } from './receivePush';

export function createSyncFunctions(context: ServerContext) {
  return {
    pushOperations: defineMemberCallable(pushRequestSchema, async (caller, request, clientKey) => {
      await limitDemoPush(context, caller, listSentOperations(request), clientKey);
      return receivePush(context, caller, request);
    }),
    getReplicaHead: defineMemberCallable(replicaHeadRequestSchema, (caller, request) =>
      getReplicaHead(context.database, caller, request),
    ),
    getReplicaPage: defineMemberCallable(replicaPageRequestSchema, (caller, request) =>
      getReplicaPage(createPageSource(context), caller, request),
    ),
  };
}
