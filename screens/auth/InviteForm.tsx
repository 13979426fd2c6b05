import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/feedback/LoadingState';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import type { InviteKey, InviteSummary } from '@/domain/auth/inviteLinks';
import { toFailure } from '@/domain/operations/errors';
import { formatAddress } from '@/domain/people/addresses';
import type { SignInFlow } from '@/hooks/session/useSignInFlow';
import { useServices } from '@/hooks/useServices';
import { formatFailure } from '@/lib/formatMessages';

import { AuthHeading } from './AuthHeading';

interface InviteFormProps {
  flow: SignInFlow;
  inviteKey: InviteKey;
  onBack(): void;
}

export function InviteForm({ flow, inviteKey, onBack }: InviteFormProps) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const {
    data: invite,
    error,
    refetch,
  } = useQuery({
    queryKey: ['invite', inviteKey],
    queryFn: () => backend.callFunction<InviteSummary>('getInvite', inviteKey),
    retry: false,
  });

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
          onPress={() => flow.requestCode({ type: 'signIn', address })}
        />
      </>
    );
  }
  if (!error) return <LoadingState />;
  const failure = toFailure(error);
  const isPermanentFailure = failure.code === 'invite_used' || failure.code === 'invite_expired';
  return (
    <>
      <Notice tone="warning" message={formatFailure(t, failure)} />
      {!isPermanentFailure && <Button label={t('common.tryAgain')} onPress={refetch} />}
      <Button
        variant={isPermanentFailure ? 'primary' : 'secondary'}
        label={t('auth.title')}
        onPress={onBack}
      />
    </>
  );
}
