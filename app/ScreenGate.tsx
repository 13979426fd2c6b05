import type { RouteProp } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { PhotoLoadProvider } from '@/components/forms/photoLoading';
import { Screen } from '@/components/layout/Screen';
import { useDisplayFilter } from '@/hooks/data/useDisplayFilter';
import { useCurrentUser } from '@/hooks/data/useRecords';
import type { StackRoutes } from '@/screens/routes';
import { getScreenConditions } from '@/screens/screenConditions';
import { useOpenRoute } from '@/screens/useOpenRoute';

function RestrictedScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const openRoute = useOpenRoute();
  return (
    <Screen
      title={t('common.appName')}
      footer={<Button label={t('common.goHome')} onPress={() => openRoute(['Tabs', { screen: 'Home' }])} />}
    >
      <EmptyState
        icon={Lock}
        title={t('common.restrictedTitle')}
        message={t('common.restrictedHint', { role: t(`roles.${role}`) })}
      />
    </Screen>
  );
}

/** Surrounds every screen of the stack, and replaces one that the user's present role may not use. */
export function ScreenGate({ route, children }: PropsWithChildren<{ route: RouteProp<StackRoutes> }>) {
  const user = useCurrentUser();
  const isDisplayed = useDisplayFilter();
  if (!isDisplayed(getScreenConditions(route.name, route.params, user.id))) return <RestrictedScreen />;
  return <PhotoLoadProvider>{children}</PhotoLoadProvider>;
}
