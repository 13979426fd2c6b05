import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { SheetHost } from '@/components/sheets/SheetHost';
import { colors } from '@/components/theme/tokens';
import { AREAS } from '@/screens/areas';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MenuScreen } from '@/screens/home/MenuScreen';
import type { RouteName, StackRoutes, TabRoutes } from '@/screens/routes';
import { ToolsScreen } from '@/screens/tools/ToolsScreen';
import { InboxScreen } from '@/screens/transfers/InboxScreen';

import { navigationRef } from './navigationRef';
import { ScreenGate } from './ScreenGate';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};
const SCREEN_OPTIONS = { headerShown: false };
const SCREENS = AREAS.flatMap((area) => Object.entries(area.screens)) as [RouteName, () => ComponentType][];
const BACKGROUND_COMPONENTS = AREAS.flatMap((area) => area.backgroundComponents ?? []);

function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Tools" getComponent={() => ToolsScreen} />
      <Tabs.Screen name="Inbox" getComponent={() => InboxScreen} />
      <Tabs.Screen name="Menu" getComponent={() => MenuScreen} />
    </Tabs.Navigator>
  );
}

export function AppNavigator() {
  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      {/* Sheets render at this host, where they can read the view and navigate. */}
      <SheetHost>
        <Stack.Navigator
          screenOptions={SCREEN_OPTIONS}
          screenLayout={(layoutProps) => <ScreenGate {...layoutProps} />}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {SCREENS.map(([name, getComponent]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Navigator>
        {BACKGROUND_COMPONENTS.map((Component, index) => (
          <Component key={index} />
        ))}
      </SheetHost>
    </NavigationContainer>
  );
}
