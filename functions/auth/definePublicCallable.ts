import type { z } from 'zod';

import { defineCallable } from '@/functions/callables';
import type { ServerContext } from '@/functions/serverContext';

import { getClientKey } from './clientKey';

/** Defines a callable that needs no token. Its handler gets the key under which it limits the client. */
export function definePublicCallable<Schema extends z.ZodType>(
  context: ServerContext,
  schema: Schema,
  handleRequest: (context: ServerContext, data: z.output<Schema>, clientKey: string) => Promise<unknown>,
) {
  return defineCallable(schema, (data, { rawRequest }) =>
    handleRequest(context, data, getClientKey(rawRequest.get('x-forwarded-for'))),
  );
}
