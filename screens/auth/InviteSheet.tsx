import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/feedback/LoadingState';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Sheet } from '@/components/sheets/Sheet';
import type { InviteKey } from '@/domain/auth/inviteLinks';
import { useSyncClient, useSyncStatus } from '@/hooks/data/useSyncClient';
import { useSignOut } from '@/hooks/useSignOut';
import { formatFailure } from '@/lib/formatMessages';

import { useInvite } from './useInvite';

/** Offers to leave the open account, or the demo, for the invite of a link. */
export function InviteSheet({ inviteKey, onClose }: { inviteKey: InviteKey; onClose(): void }) {
  const { t } = useTranslation();
  const client = useSyncClient();
  const { unsyncedCount } = useSyncStatus();
  const signOut = useSignOut();
  const { invite, failure, isRetryable, refetch } = useInvite(inviteKey);
  const isDemo = client.getView()?.getRecord('companies', client.session.companyId)?.isDemo;

  function renderContent() {
    if (invite)
      return (
        <>
          <AppText>{t(isDemo ? 'auth.inviteLeavesDemo' : 'auth.inviteSignsOut')}</AppText>
          {!isDemo && unsyncedCount > 0 && (
            <Notice tone="warning" message={t('auth.signOutUnsynced', { count: unsyncedCount })} />
          )}
          <Button label={t(isDemo ? 'demo.leave' : 'auth.signOut')} onPress={signOut} />
        </>
      );
    if (!failure) return <LoadingState />;
    return (
      <>
        <Notice
          tone="warning"
          message={failure.code === 'invite_used' ? t('auth.inviteUsed') : formatFailure(t, failure)}
        />
        {isRetryable && <Button label={t('common.tryAgain')} onPress={refetch} />}
      </>
    );
  }

  return (
    <Sheet
      icon={MailOpen}
      title={invite ? t('auth.inviteTitle', { companyName: invite.companyName }) : t('auth.invite')}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}
