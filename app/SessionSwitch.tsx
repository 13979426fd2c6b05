import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';

import { Toaster } from '@/components/feedback/Toaster';
import { SheetHost } from '@/components/sheets/SheetHost';
import { HEADING_FONT_FAMILY } from '@/components/theme/tokens';
import { parseInviteUrl, type InviteKey } from '@/domain/auth/inviteLinks';
import type { Session } from '@/domain/operations/protocol';
import { RecordViewContext } from '@/hooks/data/useRecords';
import { SyncClientContext, useSyncClient } from '@/hooks/data/useSyncClient';
import { useSessionClient } from '@/hooks/session/useSessionClient';
import { useAppSelector } from '@/hooks/useInterfaceStore';
import { useServices } from '@/hooks/useServices';
import { useSignOut } from '@/hooks/useSignOut';
import { AccessScreen } from '@/screens/auth/AccessScreen';
import { InviteSheet } from '@/screens/auth/InviteSheet';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { useLinkHandler } from '@/screens/tags/useLinks';

import { AppNavigator } from './AppNavigator';

function VisibleContent({ children }: PropsWithChildren) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <Toaster>
      <SheetHost>{children}</SheetHost>
    </Toaster>
  );
}

function SessionContent() {
  const { backend, foregroundSignal } = useServices();
  const client = useSyncClient();
  const signOut = useSignOut();
  const view = useSyncExternalStore(client.subscribeToState, client.getView);

  // Firebase ends a sign-in by itself when the server refuses its refresh token.
  useEffect(() => backend.subscribeToAuthUser((userId) => void (userId ?? signOut())), [backend, signOut]);

  useEffect(
    () => foregroundSignal.subscribeToChanges((isForeground) => isForeground && client.restartSync()),
    [client, foregroundSignal],
  );

  if (!view) return <AccessScreen />;
  return (
    <RecordViewContext value={view}>
      <AppNavigator />
    </RecordViewContext>
  );
}

/** Opens the stored data while the font loads. */
function SessionRoot({
  session,
  isFontLoading,
  children,
}: PropsWithChildren<{ session: Session; isFontLoading: boolean }>) {
  const client = useSessionClient(useServices(), session);
  if (!client || isFontLoading) return null;
  return (
    <SyncClientContext value={client}>
      <VisibleContent>
        <SessionContent />
        {children}
      </VisibleContent>
    </SyncClientContext>
  );
}

/** Chooses between sign-in and the signed-in app from the local profile alone, so it needs no connection. */
export function SessionSwitch() {
  const session = useAppSelector((state) => state.session);
  const [isFontLoaded, fontError] = useFonts({ [HEADING_FONT_FAMILY]: Montserrat_800ExtraBold });
  const isFontLoading = !isFontLoaded && !fontError;
  const [inviteKey, setInviteKey] = useState<InviteKey | null>(null);
  const closeInvite = () => setInviteKey(null);
  useLinkHandler(true, ({ url }) => {
    const linkInviteKey = parseInviteUrl(url);
    if (linkInviteKey) setInviteKey(linkInviteKey);
    return linkInviteKey !== null;
  });
  if (session)
    return (
      <SessionRoot session={session} isFontLoading={isFontLoading}>
        {inviteKey && <InviteSheet inviteKey={inviteKey} onClose={closeInvite} />}
      </SessionRoot>
    );
  if (isFontLoading) return null;
  return (
    <VisibleContent>
      <SignInScreen inviteKey={inviteKey} onCloseInvite={closeInvite} />
    </VisibleContent>
  );
}
