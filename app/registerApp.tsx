import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, Suspense, useEffect, type ComponentType, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { setDeviceSeparators } from '@/domain/numberFormat';
import { i18n } from '@/lib/i18n';
import { openInterfaceStore } from '@/redux/persistence';
import type { AppServices } from '@/services/AppServices';
import { sendOutbox } from '@/services/background/sendOutbox';

import { AppProviders } from './AppProviders';
import { CrashBoundary } from './CrashBoundary';
import { SessionSwitch } from './SessionSwitch';

interface AppOptions {
  /** Surrounds the screens, inside the providers. */
  Frame?: ComponentType<PropsWithChildren>;
  reportCrash?(error: unknown): void;
}

export function registerApp(services: AppServices, { Frame = Fragment, reportCrash }: AppOptions): void {
  void preventAutoHideAsync();
  const [{ decimalSeparator: decimal, digitGroupingSeparator: group }] = getLocales();
  if (decimal && group) setDeviceSeparators({ decimal, group });
  let storePromise = openInterfaceStore(services.keyValueStore);

  function reopenStore(): void {
    storePromise = openInterfaceStore(services.keyValueStore);
  }

  async function runBackgroundTask(signal: AbortSignal): Promise<void> {
    const store = await storePromise;
    await sendOutbox(services, () => store.getState().session, signal);
  }

  function AppContent() {
    return (
      <AppProviders services={services} storePromise={storePromise}>
        <Frame>
          <SessionSwitch />
        </Frame>
      </AppProviders>
    );
  }

  services.backgroundScheduler.scheduleTask(runBackgroundTask).catch(reportCrash);
  registerRootComponent(function AppRoot() {
    useEffect(() => void services.linkDispatcher.dispatchInitialLink(), []);
    return (
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <CrashBoundary onCrash={reportCrash} onRestart={reopenStore}>
            <Suspense>
              <AppContent />
            </Suspense>
          </CrashBoundary>
        </SafeAreaProvider>
      </I18nextProvider>
    );
  });
}
