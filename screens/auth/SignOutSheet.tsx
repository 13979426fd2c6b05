import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useSyncStatus } from '@/hooks/data/useSyncClient';
import { useSignOut } from '@/hooks/useSignOut';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { unsyncedCount } = useSyncStatus();
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      icon={LogOut}
      tone="danger"
      title={t('auth.signOutTitle')}
      message={
        unsyncedCount > 0 ? t('auth.signOutUnsynced', { count: unsyncedCount }) : t('auth.signOutMessage')
      }
      confirmLabel={t('auth.signOut')}
      isDestructive
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
