import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import { OperationError, type Failure } from '@/domain/operations/errors';
import { RequestError, type RequestErrorDetails } from '@/domain/operations/protocol';

/** The SDK derives `code` from the HTTP status, so only `details` tells our server from a captive portal. */
function convertError(error: unknown): Error {
  if (!(error instanceof FunctionsError)) return new OperationError('server_unreachable');
  const details = error.details as Partial<Failure & RequestErrorDetails> | undefined;
  if (details?.requestErrorCode) return new RequestError(details.requestErrorCode, error.message);
  if (error.code === 'functions/failed-precondition' && details?.code)
    return new OperationError(details.code, details.params);
  // The callable framework refuses an invalid token before our code runs.
  if (error.code === 'functions/unauthenticated') return new RequestError('unauthenticated', error.message);
  return new OperationError('server_unreachable');
}

/** Calls a callable function and rethrows its errors as `OperationError` or `RequestError`. */
export async function callFunction<Response>(
  functions: Functions,
  name: string,
  data: unknown,
): Promise<Response> {
  try {
    return (await httpsCallable<unknown, Response>(functions, name)(data)).data;
  } catch (error) {
    throw convertError(error);
  }
}
