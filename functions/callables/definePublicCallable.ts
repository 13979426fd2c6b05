import type { z } from 'zod';

import { getClientKey } from '@/functions/limits/clientKey';
import type { ServerContext } from '@/functions/serverContext';

import { defineCallable } from './defineCallable';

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
