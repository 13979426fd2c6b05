import { useMutation } from '@tanstack/react-query';

import type { SignInResponse } from '@/domain/auth/signIn';
import { OperationError } from '@/domain/operations/errors';
import type { Session } from '@/domain/operations/protocol';
import type { Backend } from '@/services/backend/Backend';

export interface TokenSignInOptions {
  backend: Backend;
  onSignedIn(session: Session): void | Promise<void>;
}

/** Returns a mutation that calls a callable which answers with a custom token, and signs in with that token. */
export function useTokenSignIn({ backend, onSignedIn }: TokenSignInOptions) {
  return useMutation({
    async mutationFn({ functionName, data }: { functionName: string; data: object }) {
      const { token, session } = await backend.callFunction<SignInResponse>(functionName, data);
      await backend.signInWithToken(token).catch(() => {
        throw new OperationError('server_unreachable');
      });
      await onSignedIn(session);
    },
  });
}
