import { Button, Loader } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/hooks/data/useSyncClient';

import { BrandLayout } from './BrandLayout';
import { useSignOut } from './useSignOut';

/** Says why the console is closed to the user, or shows the progress of the first load. */
export function AccessPage({ isFieldRole = false }: { isFieldRole?: boolean }) {
  const { t } = useTranslation();
  const { access, isOffline, loadedRecordCount } = useSyncStatus();
  const signOut = useSignOut();
  const loadState = isOffline ? 'offline' : 'loading';
  const state = isFieldRole ? 'fieldRole' : access === 'active' ? loadState : access;
  return (
    <BrandLayout
      title={t(`console.access.${state}.title`)}
      message={t(`console.access.${state}.message`, { recordCount: loadedRecordCount ?? 0 })}
    >
      {state === 'loading' && <Loader mx="auto" />}
      <Button variant="default" size="md" onClick={signOut}>
        {t('auth.signOut')}
      </Button>
    </BrandLayout>
  );
}
