import { OperationError, type Failure } from '@/domain/operations/errors';
import { RequestError, type RequestErrorDetails } from '@/domain/operations/protocol';
import type { FirebaseClients } from '@/lib/firebase';

interface CallableError {
  status?: string;
  message?: string;
  details?: Partial<Failure & RequestErrorDetails>;
}

/** See https://firebase.google.com/docs/functions/callable-reference. */
interface CallableResponse<Result> {
  result?: Result;
  error?: CallableError;
}

/** A captive portal can answer with any HTTP status, so only the body identifies an error of our server. */
function convertError({ status, message = '', details }: CallableError): Error {
  if (details?.requestErrorCode) return new RequestError(details.requestErrorCode, message);
  if (status === 'FAILED_PRECONDITION' && details?.code)
    return new OperationError(details.code, details.params);
  // The callable framework refuses an invalid token before our code runs.
  if (status === 'UNAUTHENTICATED') return new RequestError('unauthenticated', message);
  return new OperationError('server_unreachable');
}

/**
 * Calls a callable function over its HTTP protocol, because the SDK's client cannot abort a request. Throws
 * `OperationError` or `RequestError`.
 */
export async function callFunction<Result>(
  { auth, functionsUrl }: FirebaseClients,
  name: string,
  data: unknown,
  signal?: AbortSignal,
): Promise<Result> {
  await auth.authStateReady();
  // The sign-in functions need no token, so a failed refresh must not prevent the call.
  const token = await auth.currentUser?.getIdToken().catch(() => null);
  const body = await fetch(`${functionsUrl}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify({ data }),
    signal,
  })
    .then((response) => response.json() as Promise<CallableResponse<Result> | null>)
    .catch(() => null);
  if (body?.result === undefined) throw convertError(body?.error ?? {});
  return body.result;
}
