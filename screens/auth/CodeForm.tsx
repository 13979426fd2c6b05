import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { FormTextField } from '@/components/forms/TextField';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { colors, sizes } from '@/components/theme/tokens';
import { codeFormSchema } from '@/domain/auth/signIn';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { describeSentCode, type CodeFlow, type SentRequest } from '@/hooks/session/useCodeFlow';

import { AuthHeading } from './AuthHeading';

const SUBMIT_LABEL_KEYS = {
  signIn: 'auth.signIn',
  create: 'auth.signIn',
  join: 'auth.askToJoin',
  ownAddress: 'ownAddress.confirm',
} as const;

export function CodeForm({ flow, request }: { flow: CodeFlow; request: SentRequest }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useValidatedForm(codeFormSchema, { code: '' });
  const verifyCode = handleSubmit(({ code }) => flow.verifyCode(code));
  const { companyName } = request.response;
  const seconds = flow.resendDelaySeconds;

  function resendCode(): void {
    reset();
    flow.resendCode();
  }

  return (
    <>
      <AuthHeading title={t('auth.codeTitle')} />
      {!!companyName && <Notice tone="brand" message={t('auth.joiningCompany', { companyName })} />}
      <AppText>{describeSentCode(t, request)}</AppText>
      <FormTextField
        control={control}
        name="code"
        label={t('auth.codeLabel')}
        error={flow.errorText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void verifyCode()}
      />
      <Button label={t(SUBMIT_LABEL_KEYS[request.type])} isLoading={flow.isVerifying} onPress={verifyCode} />
      <Column gap="none">
        {seconds > 0 ? (
          <Column style={styles.countdown}>
            <AppText color={colors.secondaryText} isCentered>
              {t('auth.resendCodeIn', { seconds })}
            </AppText>
          </Column>
        ) : (
          <Button
            variant="text"
            isCompact
            label={t('auth.resendCode')}
            isLoading={flow.isSending}
            onPress={resendCode}
          />
        )}
        <Button variant="text" isCompact label={t('auth.changeAddress')} onPress={flow.cancelRequest} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' } });
