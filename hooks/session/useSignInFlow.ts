import type { Locale } from '@/domain/people/types';

import { useCodeFlow, type CodeFlow } from './useCodeFlow';
import { useTokenSignIn, type TokenSignInOptions } from './useTokenSignIn';

/** The flow of signing in, joining by company code and creating a company. */
export function useSignInFlow({
  locale,
  ...signInOptions
}: TokenSignInOptions & { locale: Locale }): CodeFlow {
  const signIn = useTokenSignIn(signInOptions);
  return useCodeFlow({
    sendCode: (request) => signInOptions.backend.callFunction('requestSignInCode', { ...request, locale }),
    verifyCode: (functionName, data) => signIn.mutateAsync({ functionName, data: { ...data, locale } }),
  });
}
