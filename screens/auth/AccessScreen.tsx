import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { ProgressMeter } from '@/components/feedback/ProgressMeter';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { colors } from '@/components/theme/tokens';
import type { AccessState } from '@/domain/operations/protocol';
import { useSyncStatus } from '@/hooks/data/useSyncClient';
import { useAccessState } from '@/hooks/session/useAccessState';
import { useAppDispatch } from '@/hooks/useInterfaceStore';
import { useServices } from '@/hooks/useServices';
import { useSignInOptions } from '@/hooks/useSignIn';
import { useSignOut } from '@/hooks/useSignOut';
import { discardDrafts } from '@/redux/slices/sessionSlice';
import { DeleteAccountSheet } from '@/screens/settings/DeleteAccountSheet';
import { deleteDraftPhotos } from '@/services/media/draftPhotos';

import { AuthLayout } from './AuthLayout';
import { SignOutSheet } from './SignOutSheet';

function AccessMessage({ access }: { access: AccessState }) {
  const { t } = useTranslation();
  const { isOffline } = useSyncStatus();
  if (access !== 'active') {
    return (
      <EmptyState
        icon={access === 'pending' ? Hourglass : Lock}
        title={t(`auth.access.${access}.title`)}
        message={t(`auth.access.${access}.message`)}
      />
    );
  }
  if (isOffline)
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('sync.offline')}
        message={t('sync.firstLoadOffline')}
      />
    );
  return <LoadingState title={t('sync.firstLoad')} />;
}

function FirstLoadProgress() {
  const { t } = useTranslation();
  const { loadProgress } = useSyncStatus();
  if (!loadProgress?.totalCount) return null;
  return (
    <Column gap="sm">
      <ProgressMeter label={t('sync.firstLoad')} fraction={loadProgress.percent / 100} />
      <AppText color={colors.secondaryText} isCentered>
        {t('sync.loadedCount', { ...loadProgress })}
      </AppText>
    </Column>
  );
}

function useDraftErasure(isErased: boolean): void {
  const { fileStore } = useServices();
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!isErased) return;
    dispatch(discardDrafts());
    void deleteDraftPhotos(fileStore);
  }, [dispatch, fileStore, isErased]);
}

/** Shown to a signed-in user without a replica: during the first load, before approval, or after access ended. */
export function AccessScreen() {
  const { t } = useTranslation();
  const access = useAccessState(useSignInOptions());
  const signOut = useSignOut();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const canDeleteAccount = access === 'pending' || access === 'disabled';
  useDraftErasure(access === 'erased');
  return (
    <AuthLayout>
      <AccessMessage access={access} />
      <FirstLoadProgress />
      {access === 'revoked' || access === 'erased' ? (
        <Button label={t(access === 'erased' ? 'common.done' : 'auth.signInAgain')} onPress={signOut} />
      ) : (
        <Button variant="text" label={t('auth.signOut')} onPress={() => setIsSigningOut(true)} />
      )}
      {canDeleteAccount && (
        <Button variant="text" label={t('erasure.account.action')} onPress={() => setIsDeleting(true)} />
      )}
      {canDeleteAccount && isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </AuthLayout>
  );
}
