import { Button, Divider, Group, Stack } from '@mantine/core';
import { useState, type FormEventHandler, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageControl } from '@/console/src/components/LanguageControl';
import { Notice } from '@/console/src/components/Notice';
import { TextField } from '@/console/src/forms/fields';
import { useServices } from '@/console/src/hooks/useServices';
import { useStoredLocale, useStoredSession } from '@/console/src/hooks/useStoredState';
import { addressFormSchema, codeFormSchema, companyFormSchema } from '@/domain/auth/signIn';
import { formatAddress, isEmailAddress } from '@/domain/people/addresses';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { useSignInFlow, type SignInFlow } from '@/hooks/session/useSignInFlow';

import { BrandLayout } from './BrandLayout';

interface StepProps {
  flow: SignInFlow;
}

function StepForm({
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

function AddressForm({ flow }: StepProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useValidatedForm(addressFormSchema, { address: '' });
  return (
    <StepForm
      flow={flow}
      submitLabel={t('auth.sendCode')}
      onSubmit={handleSubmit((values) => flow.requestCode({ type: 'signIn', ...values }))}
    >
      <TextField
        control={control}
        name="address"
        label={t('auth.addressLabel')}
        inputMode="email"
        autoComplete="username"
        size="md"
        autoFocus
      />
    </StepForm>
  );
}

function CompanyForm({ flow }: StepProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useValidatedForm(companyFormSchema, {
    companyName: '',
    displayName: '',
    address: '',
  });
  return (
    <StepForm
      flow={flow}
      submitLabel={t('auth.sendCode')}
      onSubmit={handleSubmit((values) => flow.requestCode({ type: 'create', ...values }))}
    >
      <TextField
        control={control}
        name="companyName"
        label={t('console.settings.companyName')}
        autoComplete="organization"
        size="md"
        autoFocus
      />
      <TextField
        control={control}
        name="displayName"
        label={t('auth.nameLabel')}
        autoComplete="name"
        size="md"
      />
      <TextField
        control={control}
        name="address"
        label={t('console.fields.email')}
        inputMode="email"
        autoComplete="email"
        size="md"
      />
    </StepForm>
  );
}

function CodeStep({ flow, address }: StepProps & { address: string }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useValidatedForm(codeFormSchema, { code: '' });
  const seconds = flow.resendDelaySeconds;
  const message = t(isEmailAddress(address) ? 'auth.codeSent' : 'auth.codeSentIfKnown', {
    address: formatAddress(address),
  });
  return (
    <BrandLayout title={t('auth.codeTitle')} message={message}>
      <StepForm
        flow={flow}
        submitLabel={t(flow.sentRequest?.type === 'create' ? 'console.access.createCompany' : 'auth.signIn')}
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
    </BrandLayout>
  );
}

export function SignInPage() {
  const { t } = useTranslation();
  const [locale] = useStoredLocale();
  const [, setSession] = useStoredSession();
  const [isCreating, setIsCreating] = useState(false);
  const flow = useSignInFlow({ backend: useServices().backend, locale, onSignedIn: setSession });
  if (flow.sentRequest) return <CodeStep flow={flow} address={flow.sentRequest.address} />;

  function switchForm(): void {
    flow.cancelRequest();
    setIsCreating(!isCreating);
  }

  return (
    <BrandLayout title={t(isCreating ? 'console.access.createCompany' : 'auth.title')}>
      {isCreating ? <CompanyForm flow={flow} /> : <AddressForm flow={flow} />}
      <Divider />
      <Group justify="space-between" gap="xs">
        <Button variant="subtle" px="xs" onClick={switchForm}>
          {t(isCreating ? 'auth.signIn' : 'console.access.createCompany')}
        </Button>
        <LanguageControl />
      </Group>
    </BrandLayout>
  );
}
