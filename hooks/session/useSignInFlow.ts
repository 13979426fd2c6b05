import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeResponse, SignInRequest } from '@/domain/auth/signIn';
import { toFailure } from '@/domain/operations/errors';
import type { Locale } from '@/domain/people/types';
import { useCountdown } from '@/hooks/interface/useCountdown';
import { formatFailure } from '@/lib/formatMessages';

import { useTokenSignIn, type TokenSignInOptions } from './useTokenSignIn';

const RESEND_DELAY_SECONDS = 30;
const FUNCTION_NAMES = { signIn: 'verifySignInCode', join: 'joinCompany', create: 'createCompany' };

export type SentRequest = SignInRequest & { response: CodeResponse };

/** The steps of signing in, joining by company code and creating a company: send a code, then verify it. */
export function useSignInFlow({ locale, ...signInOptions }: TokenSignInOptions & { locale: Locale }) {
  const { t } = useTranslation();
  const [sentRequest, setSentRequest] = useState<SentRequest | null>(null);
  const [resendDelaySeconds, startCountdown] = useCountdown();
  const signIn = useTokenSignIn(signInOptions);
  const codeRequest = useMutation({
    mutationFn: (request: SignInRequest) =>
      signInOptions.backend.callFunction<CodeResponse>('requestSignInCode', { ...request, locale }),
    onSuccess(response, request) {
      setSentRequest({ ...request, response });
      startCountdown(RESEND_DELAY_SECONDS);
    },
  });
  const isBusy = codeRequest.isPending || signIn.isPending;
  const error = signIn.error ?? codeRequest.error;

  function requestCode(request: SignInRequest): void {
    if (isBusy) return;
    signIn.reset();
    codeRequest.mutate(request);
  }

  return {
    /** Null until a code has been sent. */
    sentRequest,
    resendDelaySeconds,
    isSending: codeRequest.isPending,
    isVerifying: signIn.isPending,
    errorCode: error ? toFailure(error).code : undefined,
    errorText: error ? formatFailure(t, toFailure(error)) : undefined,
    requestCode,
    resendCode(): void {
      if (sentRequest) requestCode(sentRequest);
    },
    verifyCode(code: string): void {
      if (!sentRequest || isBusy) return;
      codeRequest.reset();
      signIn.mutate({
        functionName: FUNCTION_NAMES[sentRequest.type],
        data: { ...sentRequest, code, locale },
      });
    },
    cancelRequest(): void {
      setSentRequest(null);
      signIn.reset();
      codeRequest.reset();
    },
  };
}

export type SignInFlow = ReturnType<typeof useSignInFlow>;
