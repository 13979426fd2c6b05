import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, Suspense, type ComponentType, type PropsWithChildren } from 'react';

import { openInterfaceStore } from '@/redux/persistence';
import type { AppServices } from '@/services/AppServices';

import { AppProviders } from './AppProviders';
import { SessionSwitch } from './SessionSwitch';

/** Starts the app with `services`. `Frame` surrounds its screens, inside the providers. */
export function registerApp(services: AppServices, Frame: ComponentType<PropsWithChildren> = Fragment): void {
  void preventAutoHideAsync();
  const storePromise = openInterfaceStore(services.keyValueStore);
  registerRootComponent(() => (
    <Suspense>
      <AppProviders services={services} storePromise={storePromise}>
        <Frame>
          <SessionSwitch />
        </Frame>
      </AppProviders>
    </Suspense>
  ));
}
