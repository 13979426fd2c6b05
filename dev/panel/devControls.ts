import { CommonActions } from '@react-navigation/native';

import { navigationRef } from '@/app/navigationRef';
import { devServices, simulatedNfcClient, simulatedRadio } from '@/dev/services/devServices';
import { DevSwitch } from '@/dev/services/DevSwitch';
import { locationPermissionSwitch } from '@/dev/services/fakeLocationProvider';
import { signalSwitch } from '@/dev/services/simulatedSignal';
import type { SignInResponse } from '@/domain/auth/signIn';
import type { Session } from '@/domain/operations/protocol';
import { endSession, startSession } from '@/redux/slices/sessionSlice';
import type { InterfaceStore } from '@/redux/store';
import { AREAS } from '@/screens/areas';

/** What the dev panel does, also published as `globalThis.toolmusterDev` for the browser tests. */
export function createDevControls(store: InterfaceStore) {
  async function startTestSession({ token, session }: SignInResponse): Promise<void> {
    store.dispatch(endSession());
    await devServices.backend.signInWithToken(token);
    store.dispatch(startSession(session));
  }

  return {
    services: devServices,
    navigation: navigationRef,
    radio: simulatedRadio,
    nfc: simulatedNfcClient,
    signalSwitch,
    locationPermissionSwitch,
    tabletSwitch: new DevSwitch(false),
    startTestSession,
    signInAsTestUser: (session: Session) =>
      devServices.backend.callFunction<SignInResponse>('signInAsTestUser', session).then(startTestSession),
    listRouteNames: () => AREAS.flatMap((area) => Object.keys(area.screens)),
    /** Shows a screen directly above Home. */
    openRoute(name: string, params?: object) {
      const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
      navigationRef.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
    },
  };
}

export type DevControls = ReturnType<typeof createDevControls>;
