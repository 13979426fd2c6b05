import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { use, useLayoutEffect, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';

import { paperTheme } from '@/components/theme/paperTheme';
import { HEADING_FONT_FAMILY } from '@/components/theme/tokens';
import { useLocale } from '@/hooks/useLocale';
import { ServicesContext } from '@/hooks/useServices';
import { i18n } from '@/lib/i18n';
import { queryClient } from '@/lib/queryClient';
import type { InterfaceStore } from '@/redux/store';
import type { AppServices } from '@/services/AppServices';

function LanguageProvider({ children }: PropsWithChildren) {
  const locale = useLocale();
  useLayoutEffect(() => void i18n.changeLanguage(locale), [locale]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

interface AppProvidersProps {
  services: AppServices;
  storePromise: Promise<InterfaceStore>;
}

export function AppProviders({ services, storePromise, children }: PropsWithChildren<AppProvidersProps>) {
  const store = use(storePromise);
  const [areFontsLoaded, fontError] = useFonts({ [HEADING_FONT_FAMILY]: Montserrat_800ExtraBold });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ReduxProvider store={store}>
            <QueryClientProvider client={queryClient}>
              <LanguageProvider>
                <PaperProvider theme={paperTheme}>{children}</PaperProvider>
              </LanguageProvider>
            </QueryClientProvider>
          </ReduxProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
