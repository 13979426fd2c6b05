import { Button, Stack } from '@mantine/core';
import type { FormEventHandler, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { TextField } from '@/console/src/forms/fields';
import { addressFormSchema, codeFormSchema } from '@/domain/auth/signIn';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import type { CodeFlow } from '@/hooks/session/useCodeFlow';

export interface StepProps {
  flow: CodeFlow;
}

export function StepForm({
  flow,
  submitLabel,
  onSubmit,
  children,
}: PropsWithChildren<StepProps & { submitLabel: string; onSubmit: FormEventHandler }>) {
  return (
    <form noValidate onSubmit={onSubmit}>
      <Stack>
        {children}
        {flow.errorText && <Notice tone="danger" text={flow.errorText} />}
        <Button type="submit" size="lg" fz="md" loading={flow.isSending || flow.isVerifying}>
          {submitLabel}
        </Button>
      </Stack>
    </form>
  );
}

export function AddressStep({ flow, type }: StepProps & { type: 'signIn' | 'ownAddress' }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useValidatedForm(addressFormSchema, { address: '' });
  return (
    <StepForm
      flow={flow}
      submitLabel={t('auth.sendCode')}
      onSubmit={handleSubmit((values) => flow.requestCode({ type, ...values }))}
    >
      <TextField
        control={control}
        name="address"
        label={t(type === 'signIn' ? 'auth.addressLabel' : 'ownAddress.label')}
        inputMode="email"
        autoComplete="username"
        size="md"
        autoFocus
      />
    </StepForm>
  );
}

export function CodeStep({ flow, submitLabel }: StepProps & { submitLabel: string }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useValidatedForm(codeFormSchema, { code: '' });
  const seconds = flow.resendDelaySeconds;
  return (
    <>
      <StepForm
        flow={flow}
        submitLabel={submitLabel}
        onSubmit={handleSubmit(({ code }) => flow.verifyCode(code))}
      >
        <TextField
          control={control}
          name="code"
          label={t('auth.codeLabel')}
          inputMode="numeric"
          autoComplete="one-time-code"
          size="md"
          autoFocus
        />
      </StepForm>
      <Stack gap={4}>
        <Button variant="subtle" disabled={seconds > 0} onClick={flow.resendCode}>
          {seconds > 0 ? t('auth.resendCodeIn', { seconds }) : t('auth.resendCode')}
        </Button>
        <Button variant="subtle" onClick={flow.cancelRequest}>
          {t('auth.changeAddress')}
        </Button>
      </Stack>
    </>
  );
}
