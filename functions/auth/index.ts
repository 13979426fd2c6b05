import { requestCodeSchema, verifyCodeSchema } from '@/domain/auth/signIn';
import { defineCallable } from '@/functions/callables';
import type { ServerContext } from '@/functions/serverContext';

import { requestSignInCode, verifySignInCode } from './signIn';

export function createAuthFunctions(context: ServerContext) {
  return {
    requestSignInCode: defineCallable(requestCodeSchema, (request) => requestSignInCode(context, request)),
    verifySignInCode: defineCallable(verifyCodeSchema, (request) => verifySignInCode(context, request)),
  };
}
