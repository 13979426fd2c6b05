import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { FormTextField } from '@/components/forms/TextField';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { colors, sizes } from '@/components/theme/tokens';
import { codeFormSchema } from '@/domain/auth/signIn';
import { formatAddress, isEmailAddress } from '@/domain/people/addresses';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import type { SentRequest, SignInFlow } from '@/hooks/session/useSignInFlow';

import { AuthHeading } from './AuthHeading';

export function CodeForm({ flow, request }: { flow: SignInFlow; request: SentRequest }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useValidatedForm(codeFormSchema, { code: '' });
  const verifyCode = handleSubmit(({ code }) => flow.verifyCode(code));
  const { companyName } = request.response;
  const seconds = flow.resendDelaySeconds;
  // The server texts no number that it does not know, and does not say which it knows.
  const isCodeAlwaysSent = request.type === 'join' || isEmailAddress(request.address);

  function resendCode(): void {
    reset();
    flow.resendCode();
  }

  return (
    <>
      <AuthHeading title={t('auth.codeTitle')} />
      {!!companyName && <Notice tone="brand" message={t('auth.joiningCompany', { companyName })} />}
      <AppText>
        {t(isCodeAlwaysSent ? 'auth.codeSent' : 'auth.codeSentIfKnown', {
          address: formatAddress(request.address),
        })}
      </AppText>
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
      <Button
        label={t(request.type === 'join' ? 'auth.askToJoin' : 'auth.signIn')}
        isLoading={flow.isVerifying}
        onPress={verifyCode}
      />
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
