import compression from 'compression';
import { noop } from 'es-toolkit';
import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/https';
import type { z } from 'zod';

import { OperationError } from '@/domain/operations/errors';
import { RequestError, type RequestErrorDetails, type Session } from '@/domain/operations/protocol';
import { getClientKey } from '@/functions/limits/clientKey';

import { parseCaller, type Caller } from './access';

/** The platform compresses no response. Phones and browsers inflate these encodings in native code. */
const enableCompression = compression();

function toHttpsError({ code, message }: RequestError): HttpsError {
  return new HttpsError(code, message, { requestErrorCode: code } satisfies RequestErrorDetails);
}

/** Defines a callable with validated input. An `OperationError` reaches the client as the error's `details`. */
export function defineCallable<Schema extends z.ZodType>(
  schema: Schema,
  handleRequest: (data: z.output<Schema>, request: CallableRequest) => Promise<unknown>,
) {
  return onCall(async (request) => {
    const { rawRequest } = request;
    if (rawRequest.res) enableCompression(rawRequest, rawRequest.res, noop);
    const parsed = schema.safeParse(request.data);
    if (!parsed.success) {
      const [issue] = parsed.error.issues;
      throw toHttpsError(new RequestError('invalid-argument', `${issue?.path.join('.')}: ${issue?.message}`));
    }
    try {
      return await handleRequest(parsed.data, request);
    } catch (error) {
      if (error instanceof RequestError) throw toHttpsError(error);
      if (error instanceof OperationError)
        throw new HttpsError('failed-precondition', error.message, error.failure);
      throw error;
    }
  });
}

/** Defines a callable that requires an ID token with a company claim. */
export function defineMemberCallable<Schema extends z.ZodType<Session>>(
  schema: Schema,
  handleRequest: (caller: Caller, data: z.output<Schema>, clientKey: string) => Promise<unknown>,
) {
  return defineCallable(schema, async (data, request) =>
    handleRequest(
      parseCaller(request.auth?.token),
      data,
      getClientKey(request.rawRequest.get('x-forwarded-for')),
    ),
  );
}
