import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import { OperationError, type Failure } from '@/domain/operations/errors';
import { RequestError, type RequestErrorCode } from '@/domain/operations/protocol';

const REQUEST_ERROR_CODES: RequestErrorCode[] = [
  'invalid-argument',
  'unauthenticated',
  'permission-denied',
  'unavailable',
];

function convertError(error: unknown): Error {
  if (!(error instanceof FunctionsError)) return new OperationError('server_unreachable');
  const failure = error.details as Failure | undefined;
  if (error.code === 'functions/failed-precondition' && failure?.code)
    return new OperationError(failure.code, failure.params);
  const code = REQUEST_ERROR_CODES.find((candidate) => error.code === `functions/${candidate}`);
  // The SDK reports a missing connection and a captive portal's HTML reply as `internal`.
  return code ? new RequestError(code, error.message) : new OperationError('server_unreachable');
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
