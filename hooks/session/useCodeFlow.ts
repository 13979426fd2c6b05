import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeResponse, VerifiedRequest } from '@/domain/auth/signIn';
import { toFailure } from '@/domain/operations/errors';
import { formatAddress, isEmailAddress } from '@/domain/people/addresses';
import { useCountdown } from '@/hooks/interface/useCountdown';
import { formatFailure } from '@/lib/formatMessages';

const RESEND_DELAY_SECONDS = 30;

const VERIFYING_FUNCTION_NAMES = {
  signIn: 'verifySignInCode',
  join: 'joinCompany',
  create: 'createCompany',
  ownAddress: 'confirmOwnAddress',
};

export type SentRequest = VerifiedRequest & { response: CodeResponse };

interface CodeFlowSteps {
  sendCode(request: VerifiedRequest): Promise<CodeResponse>;
  verifyCode(functionName: string, data: VerifiedRequest & { code: string }): Promise<unknown>;
}

export function describeSentCode(t: TFunction, { type, response, ...request }: SentRequest): string {
  const address = formatAddress(request.address);
  if (response.sendDelayMinutes > 0)
    return t('auth.codeSentBefore', { address, count: response.sendDelayMinutes });
  // The server texts no number that it does not know, and does not say which it knows.
  const isConcealed = type === 'signIn' && !isEmailAddress(address);
  return t(isConcealed ? 'auth.codeSentIfKnown' : 'auth.codeSent', { address });
}

/** The steps of a request that needs proof of an address: send a code, then verify it. */
export function useCodeFlow({ sendCode, verifyCode }: CodeFlowSteps) {
  const { t } = useTranslation();
  const [sentRequest, setSentRequest] = useState<SentRequest | null>(null);
  const [resendDelaySeconds, startCountdown] = useCountdown();
  const verification = useMutation({
    mutationFn: (data: VerifiedRequest & { code: string }) =>
      verifyCode(VERIFYING_FUNCTION_NAMES[data.type], data),
  });
  const codeRequest = useMutation({
    mutationFn: sendCode,
    onSuccess(response, request) {
      setSentRequest({ ...request, response });
      startCountdown(RESEND_DELAY_SECONDS);
    },
  });
  const isBusy = codeRequest.isPending || verification.isPending;
  const error = verification.error ?? codeRequest.error;

  function requestCode(request: VerifiedRequest): void {
    if (isBusy) return;
    verification.reset();
    codeRequest.mutate(request);
  }

  return {
    /** Null until a code has been sent. */
    sentRequest,
    resendDelaySeconds,
    isSending: codeRequest.isPending,
    isVerifying: verification.isPending,
    errorCode: error ? toFailure(error).code : undefined,
    errorText: error ? formatFailure(t, toFailure(error)) : undefined,
    requestCode,
    resendCode(): void {
      if (sentRequest) requestCode(sentRequest);
    },
    verifyCode(code: string): void {
      if (!sentRequest || isBusy) return;
      codeRequest.reset();
      verification.mutate({ ...sentRequest, code });
    },
    cancelRequest(): void {
      setSentRequest(null);
      verification.reset();
      codeRequest.reset();
    },
  };
}

export type CodeFlow = ReturnType<typeof useCodeFlow>;
