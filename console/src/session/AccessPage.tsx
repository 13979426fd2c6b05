import { Button, Loader, Progress, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useServices } from '@/console/src/hooks/useServices';
import { useStoredSession } from '@/console/src/hooks/useStoredState';
import { DeleteAccountDialog } from '@/console/src/pages/settings/DeleteAccountDialog';
import { useSyncStatus } from '@/hooks/data/useSyncClient';
import { useAccessState } from '@/hooks/session/useAccessState';

import { BrandLayout } from './BrandLayout';
import { useSignOut } from './useSignOut';

/** Says why the console is closed to the user, or shows the progress of the first load. */
export function AccessPage({ isFieldRole = false }: { isFieldRole?: boolean }) {
  const { t } = useTranslation();
  const { isOffline, loadProgress } = useSyncStatus();
  const [, setSession] = useStoredSession();
  const access = useAccessState({ backend: useServices().backend, onSignedIn: setSession });
  const signOut = useSignOut();
  const loadState = isOffline ? 'offline' : 'loading';
  const state = isFieldRole ? 'fieldRole' : access === 'active' ? loadState : access;
  const textKey = state === 'erased' ? 'auth.access.erased' : (`console.access.${state}` as const);
  const [dialog, openDialog] = useDialog();
  return (
    <BrandLayout title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
      {!isFieldRole && loadProgress?.totalCount ? (
        <Stack gap="xs">
          <Progress
            aria-label={t('console.access.loading.title')}
            value={loadProgress.percent}
            size="lg"
            color={colors.accent}
            transitionDuration={200}
          />
          <Text ta="center">{t('sync.loadedCount', { ...loadProgress })}</Text>
        </Stack>
      ) : (
        state === 'loading' && <Loader mx="auto" />
      )}
      <Button variant="default" size="md" onClick={signOut}>
        {t('auth.signOut')}
      </Button>
      {(state === 'pending' || state === 'disabled') && (
        <>
          <Button variant="subtle" onClick={() => openDialog((props) => <DeleteAccountDialog {...props} />)}>
            {t('erasure.account.action')}
          </Button>
          {dialog}
        </>
      )}
    </BrandLayout>
  );
}
