import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { FormTextField } from '@/components/forms/TextField';
import { joinFormSchema } from '@/domain/auth/signIn';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import type { CodeFlow } from '@/hooks/session/useCodeFlow';

import { AddressField } from './AddressField';
import { AuthHeading } from './AuthHeading';

export function JoinForm({ flow, onBack }: { flow: CodeFlow; onBack(): void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useValidatedForm(joinFormSchema, {
    joinCode: '',
    displayName: '',
    address: '',
  });
  const sendCode = handleSubmit((values) => flow.requestCode({ type: 'join', ...values }));
  const isJoinCodeInvalid = flow.errorCode === 'join_code_wrong';
  return (
    <>
      <AuthHeading title={t('auth.joinTitle')} onBack={onBack} />
      <FormTextField
        control={control}
        name="joinCode"
        label={t('auth.joinCodeLabel')}
        hint={t('auth.joinCodeHint')}
        error={isJoinCodeInvalid ? flow.errorText : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('displayName')}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.nameLabel')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('address')}
      />
      <AddressField
        control={control}
        name="address"
        error={isJoinCodeInvalid ? undefined : flow.errorText}
        onSubmit={sendCode}
      />
      <Button label={t('auth.sendCode')} isLoading={flow.isSending} onPress={sendCode} />
    </>
  );
}
