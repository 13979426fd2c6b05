import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { FormTextField } from '@/components/forms/TextField';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { verifyCodeSchema } from '@/domain/auth/signIn';
import { toFailure } from '@/domain/operations/errors';
import { useValidatedForm } from '@/hooks/data/useValidatedForm';
import { useCodeRequest, useTokenSignIn } from '@/hooks/useSignIn';
import { formatFailure } from '@/lib/formatMessages';

const formSchema = verifyCodeSchema.pick({ code: true });

export function CodeForm({ address, onChangeAddress }: { address: string; onChangeAddress(): void }) {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const signIn = useTokenSignIn<{ address: string; code: string }>('verifySignInCode');
  const { control, handleSubmit, reset } = useValidatedForm(formSchema, { code: '' });
  const verifyCode = handleSubmit(({ code }) => signIn.mutate({ address, code }));
  const error = signIn.error ?? codeRequest.error;

  function resendCode(): void {
    signIn.reset();
    reset();
    codeRequest.mutate(address);
  }

  return (
    <>
      <AppText variant="headline" role="heading">
        {t('auth.codeTitle')}
      </AppText>
      <AppText>{t('auth.codeSent', { address })}</AppText>
      <FormTextField
        control={control}
        name="code"
        label={t('auth.codeLabel')}
        error={error ? formatFailure(t, toFailure(error)) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void verifyCode()}
      />
      <Button label={t('auth.signIn')} isLoading={signIn.isPending} onPress={verifyCode} />
      <Column gap="none">
        <Button
          variant="text"
          isCompact
          label={t('auth.resendCode')}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
        <Button variant="text" isCompact label={t('auth.changeAddress')} onPress={onChangeAddress} />
      </Column>
    </>
  );
}
