import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { createHashRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';

import { setDeviceSeparators } from '@/domain/numberFormat';
import { ToasterContext } from '@/hooks/interface/useToaster';
import { queryClient } from '@/lib/queryClient';

import type { ConsoleServices } from './browserServices';
import { pushToast } from './components/pushToast';
import { ServicesContext } from './hooks/useServices';
import { ignoreDoubleClicks } from './ignoreDoubleClicks';
import { consoleI18n } from './locales/i18n';
import { ROUTES } from './shell/routes';
import { mantineTheme, resolveCssVariables } from './theme/mantineTheme';

import '@fontsource/montserrat/800.css';
import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './theme/console.css';

export function renderConsole(container: HTMLElement, services: ConsoleServices): void {
  const [group, decimal] =
    (10_000.5).toLocaleString(navigator.language, { numberingSystem: 'latn' }).match(/\D/g) ?? [];
  if (decimal && group) setDeviceSeparators({ decimal, group });
  ignoreDoubleClicks();
  createRoot(container).render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={consoleI18n}>
          <MantineProvider
            theme={mantineTheme}
            cssVariablesResolver={resolveCssVariables}
            forceColorScheme="light"
          >
            <Notifications position="top-center" className="toasts" />
            <ToasterContext value={pushToast}>
              {/* Routes are in the URL's fragment, so the host needs no rewrite rule. */}
              <RouterProvider router={createHashRouter(ROUTES)} />
            </ToasterContext>
          </MantineProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>,
  );
}
