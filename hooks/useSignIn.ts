import { useMutation } from '@tanstack/react-query';

import type { SignInResponse } from '@/domain/auth/signIn';
import { startSession } from '@/redux/slices/sessionSlice';

import { useAppDispatch } from './useInterfaceStore';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

export function useCodeRequest() {
  const { backend } = useServices();
  const locale = useLocale();
  return useMutation({
    mutationFn: (address: string) => backend.callFunction('requestSignInCode', { address, locale }),
  });
}

/** Calls the callable `functionName`, which answers with a custom token, and starts that user's session. */
export function useTokenSignIn<Request>(functionName: string) {
  const { backend } = useServices();
  const dispatch = useAppDispatch();
  return useMutation({
    async mutationFn(request: Request) {
      const { token, session } = await backend.callFunction<SignInResponse>(functionName, request);
      await backend.signInWithToken(token);
      dispatch(startSession(session));
    },
  });
}
