import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { SignInSheetHost } from '@/features/auth';
import { HomeScreen } from '@/features/home';
import { InterruptionPrompt, RecordScreen } from '@/features/recording';
import { SavedScreen } from '@/features/saved';
import { SearchScreen } from '@/features/search';
import { MoreScreen } from '@/features/settings';
import { ConfirmDialogHost, ToastHost } from '@/shared/components';
import { useColorScheme } from '@/shared/design';
import { buildNavigationTheme } from '@/shared/design/libraryThemes';

import { AccountListeners } from './AccountListeners';
import { stackScreens } from './stackScreens';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Map: { screen: HomeScreen, linking: '' },
    Search: { screen: SearchScreen, linking: 'search' },
    Record: { screen: RecordScreen, linking: 'record' },
    Saved: { screen: SavedScreen, linking: 'saved' },
    More: { screen: MoreScreen, linking: 'more' },
  },
});

const RootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false },
  layout: ({ children }): ReactElement => (
    // This host is inside the navigation container, so sheets and dialogs can navigate.
    <Portal.Host>
      {children}
      <AccountListeners />
      <InterruptionPrompt />
      <SignInSheetHost />
      <ToastHost />
      <ConfirmDialogHost />
    </Portal.Host>
  ),
  screens: { Tabs, ...stackScreens },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

/** Every screen of the app. */
export function RootNavigation(): ReactNode {
  return (
    <Navigation
      theme={buildNavigationTheme(useColorScheme())}
      // `initialRouteName` puts the tabs under a screen that a link launches the app on.
      linking={{ enabled: true, prefixes: ['tarnway://'], config: { initialRouteName: 'Tabs' } }}
    />
  );
}
