import { Button } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useEffect, useLayoutEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/console/src/hooks/useServices';
import { useStoredLocale, useStoredSession } from '@/console/src/hooks/useStoredState';
import { consoleI18n } from '@/console/src/locales/i18n';
import { Shell } from '@/console/src/shell/Shell';
import type { Session } from '@/domain/operations/protocol';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { RecordViewContext } from '@/hooks/data/useRecords';
import { SyncClientContext, useSyncClient } from '@/hooks/data/useSyncClient';
import { useProfileLocale } from '@/hooks/session/useProfileLocale';
import { useSessionClient } from '@/hooks/session/useSessionClient';

import { AccessPage } from './AccessPage';
import { BrandLayout } from './BrandLayout';
import { SignInPage } from './SignInPage';
import { useInitialTimeZone } from './useInitialTimeZone';
import { useSignOut } from './useSignOut';
import { requestLockRelease, useLockReleaseOnRequest, useWriterLock } from './writerLock';

/** The console is for the people who maintain the catalogue. */
function RoleGate() {
  const [, setLocale] = useStoredLocale();
  useProfileLocale(setLocale);
  useInitialTimeZone();
  return useCanSubmit('registerTool') ? <Shell /> : <AccessPage isFieldRole />;
}

function ViewGate() {
  const { backend } = useServices();
  const client = useSyncClient();
  const signOut = useSignOut();
  const view = useSyncExternalStore(client.subscribeToState, client.getView);
  useLockReleaseOnRequest(client);
  // A computer that slept has lost its sockets without any event.
  useWindowEvent('visibilitychange', () => document.hidden || client.restartSync());
  useEffect(() => backend.subscribeToAuthUser((userId) => void (userId ?? signOut())), [backend, signOut]);
  return <RecordViewContext value={view}>{view ? <RoleGate /> : <AccessPage />}</RecordViewContext>;
}

function ClientGate({ session }: { session: Session }) {
  const client = useSessionClient(useServices(), session);
  return <SyncClientContext value={client}>{client && <ViewGate />}</SyncClientContext>;
}

function LockGate({ session }: { session: Session }) {
  const { t } = useTranslation();
  const lockState = useWriterLock(session);
  if (lockState === 'requesting') return null;
  if (lockState === 'held') return <ClientGate session={session} />;
  return (
    <BrandLayout title={t('console.access.otherTab.title')} message={t('console.access.otherTab.message')}>
      <Button size="md" onClick={() => requestLockRelease(session)}>
        {t('console.access.otherTab.action')}
      </Button>
    </BrandLayout>
  );
}

export function SessionSwitch() {
  const [session] = useStoredSession();
  const [locale] = useStoredLocale();
  useLayoutEffect(() => {
    document.documentElement.lang = locale;
    void consoleI18n.changeLanguage(locale);
  }, [locale]);
  return session ? (
    <LockGate key={`${session.companyId}/${session.userId}`} session={session} />
  ) : (
    <SignInPage />
  );
}
