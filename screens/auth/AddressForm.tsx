import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { LanguageChoice } from '@/components/forms/LanguageChoice';
import { FormTextField } from '@/components/forms/TextField';
import { AppText } from '@/components/layout/AppText';
import { requestCodeSchema } from '@/domain/auth/signIn';
import { toFailure } from '@/domain/operations/errors';
import { useValidatedForm } from '@/hooks/data/useValidatedForm';
import { useCodeRequest } from '@/hooks/useSignIn';
import { formatFailure } from '@/lib/formatMessages';

const formSchema = requestCodeSchema.pick({ address: true });

export function AddressForm({ onCodeSent }: { onCodeSent(address: string): void }) {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const { control, handleSubmit } = useValidatedForm(formSchema, { address: '' });
  const sendCode = handleSubmit(({ address }) =>
    codeRequest.mutate(address, { onSuccess: () => onCodeSent(address) }),
  );
  return (
    <>
      <AppText variant="headline" role="heading">
        {t('auth.title')}
      </AppText>
      <FormTextField
        control={control}
        name="address"
        label={t('auth.addressLabel')}
        error={codeRequest.error ? formatFailure(t, toFailure(codeRequest.error)) : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => void sendCode()}
      />
      <Button label={t('auth.sendCode')} isLoading={codeRequest.isPending} onPress={sendCode} />
      <LanguageChoice />
    </>
  );
}
