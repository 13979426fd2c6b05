import { UnstyledButton } from '@mantine/core';
import { LogOut } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useSignOut } from '@/console/src/session/useSignOut';
import { useSyncClient } from '@/hooks/data/useSyncClient';

export function SignOutButton() {
  const { t } = useTranslation();
  const client = useSyncClient();
  const signOut = useSignOut();
  const [dialog, openDialog] = useDialog();

  function requestSignOut(): void {
    const count = client.getStatus().unsyncedCount;
    if (count === 0) return void signOut();
    openDialog((props) => (
      <ConfirmDialog
        title={t('auth.signOutTitle')}
        message={t('console.sync.signOutUnsynced', { count })}
        confirmLabel={t('auth.signOut')}
        onConfirm={signOut}
        {...props}
      />
    ));
  }

  return (
    <>
      <UnstyledButton className="nav-link" onClick={requestSignOut}>
        <LogOut size={20} />
        {t('auth.signOut')}
      </UnstyledButton>
      {dialog}
    </>
  );
}
