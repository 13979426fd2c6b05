import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/feedback/LoadingState';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import type { InviteKey } from '@/domain/auth/inviteLinks';
import { formatAddress } from '@/domain/people/addresses';
import type { CodeFlow } from '@/hooks/session/useCodeFlow';
import { formatFailure } from '@/lib/formatMessages';

import { AuthHeading } from './AuthHeading';
import { useInvite } from './useInvite';

interface InviteFormProps {
  flow: CodeFlow;
  inviteKey: InviteKey;
  onBack(): void;
}

export function InviteForm({ flow, inviteKey, onBack }: InviteFormProps) {
  const { t } = useTranslation();
  const { invite, failure, isRetryable, refetch } = useInvite(inviteKey);

  if (invite) {
    const { companyName, role, address } = invite;
    return (
      <>
        <AuthHeading title={t('auth.inviteTitle', { companyName })} onBack={onBack} />
        <AppText>
          {t('auth.inviteMessage', { role: t(`roles.${role}`), address: formatAddress(address) })}
        </AppText>
        {!!flow.errorText && <Notice tone="danger" message={flow.errorText} />}
        <Button
          label={t('auth.acceptInvite')}
          isLoading={flow.isSending}
          onPress={() => flow.requestCode({ type: 'signIn', address, inviteKey })}
        />
      </>
    );
  }
  if (!failure) return <LoadingState />;
  return (
    <>
      <Notice tone="warning" message={formatFailure(t, failure)} />
      {isRetryable && <Button label={t('common.tryAgain')} onPress={refetch} />}
      <Button variant={isRetryable ? 'secondary' : 'primary'} label={t('auth.title')} onPress={onBack} />
    </>
  );
}
