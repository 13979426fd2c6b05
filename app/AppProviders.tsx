import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { use, useLayoutEffect, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Provider as ReduxProvider } from 'react-redux';

import { DoubleTapOverlay } from '@/components/layout/doubleTapGuard';
import { paperTheme } from '@/components/theme/paperTheme';
import { useLocale } from '@/hooks/useLocale';
import { ServicesContext } from '@/hooks/useServices';
import { i18n } from '@/lib/i18n';
import { queryClient } from '@/lib/queryClient';
import type { InterfaceStore } from '@/redux/store';
import type { AppServices } from '@/services/AppServices';

function LanguageSync(): null {
  const locale = useLocale();
  useLayoutEffect(() => void i18n.changeLanguage(locale), [locale]);
  return null;
}

interface AppProvidersProps {
  services: AppServices;
  storePromise: Promise<InterfaceStore>;
}

export function AppProviders({ services, storePromise, children }: PropsWithChildren<AppProvidersProps>) {
  const store = use(storePromise);
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />

      <ServicesContext value={services}>
        <ReduxProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <LanguageSync />
            <PaperProvider theme={paperTheme}>{children}</PaperProvider>
          </QueryClientProvider>
        </ReduxProvider>
      </ServicesContext>
      <DoubleTapOverlay />
    </GestureHandlerRootView>
  );
}
