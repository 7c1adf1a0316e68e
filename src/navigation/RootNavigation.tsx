import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { HomeScreen } from '@/features/home';
import { SearchScreen } from '@/features/search';
import { ConfirmDialogHost, ToastHost } from '@/shared/components';
import { useColorScheme } from '@/shared/design';
import { buildNavigationTheme } from '@/shared/design/libraryThemes';

import { AccountListeners, accountScreens, accountTabs } from './accountScreens';
import { catalogueScreens } from './catalogueScreens';
import { offlineScreens } from './offlineScreens';
import { TabBar } from './TabBar';
import { TrackListeners, trackScreens, trackTabs } from './trackScreens';

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Map: { screen: HomeScreen, linking: '' },
    Search: { screen: SearchScreen, linking: 'search' },
    ...trackTabs,
    ...accountTabs,
  },
});

const RootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false },
  layout: ({ children }): ReactElement => (
    // This host is inside the navigation container, so sheets and dialogs can navigate.
    <Portal.Host>
      {children}
      <TrackListeners />
      <AccountListeners />
      <ToastHost />
      <ConfirmDialogHost />
    </Portal.Host>
  ),
  screens: { Tabs, ...catalogueScreens, ...offlineScreens, ...trackScreens, ...accountScreens },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

/** Every screen of the app. Only those with a `linking` path can be opened by a link. */
export function RootNavigation(): ReactNode {
  return (
    <Navigation
      theme={buildNavigationTheme(useColorScheme())}
      linking={{ enabled: true, prefixes: ['tarnway://'] }}
    />
  );
}
