import { Button, Divider, Group } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageControl } from '@/console/src/components/LanguageControl';
import { TextField } from '@/console/src/forms/fields';
import { useServices } from '@/console/src/hooks/useServices';
import { useStoredLocale, useStoredSession } from '@/console/src/hooks/useStoredState';
import { companyFormSchema } from '@/domain/auth/signIn';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { describeSentCode } from '@/hooks/session/useCodeFlow';
import { useSignInFlow } from '@/hooks/session/useSignInFlow';

import { BrandLayout } from './BrandLayout';
import { AddressStep, CodeStep, StepForm, type StepProps } from './codeForms';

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

export function SignInPage() {
  const { t } = useTranslation();
  const [locale] = useStoredLocale();
  const [, setSession] = useStoredSession();
  const [isCreating, setIsCreating] = useState(false);
  const flow = useSignInFlow({ backend: useServices().backend, locale, onSignedIn: setSession });
  if (flow.sentRequest)
    return (
      <BrandLayout title={t('auth.codeTitle')} message={describeSentCode(t, flow.sentRequest)}>
        <CodeStep flow={flow} submitLabel={t(isCreating ? 'console.access.createCompany' : 'auth.signIn')} />
      </BrandLayout>
    );

  function switchForm(): void {
    flow.cancelRequest();
    setIsCreating(!isCreating);
  }

  return (
    <BrandLayout title={t(isCreating ? 'console.access.createCompany' : 'auth.title')}>
      {isCreating ? <CompanyForm flow={flow} /> : <AddressStep flow={flow} type="signIn" />}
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
