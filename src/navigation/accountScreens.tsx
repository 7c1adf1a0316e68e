import { useLinkTo } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { SignInSheetHost } from '@/features/auth';
import { BookmarksScreen } from '@/features/bookmarks';
import { LiveShareScreen } from '@/features/live-share';
import { ReviewFormScreen, ReviewsScreen } from '@/features/reviews';
import { SavedScreen } from '@/features/saved';
import {
  AccountScreen,
  DataSourcesScreen,
  MoreScreen,
  PrivacyScreen,
  SyncScreen,
  useAccountUnits,
} from '@/features/settings';
import { UserMapScreen, UserMapsScreen } from '@/features/user-maps';
import { AlertsScreen } from '@/features/watches';
import { useToast } from '@/shared/components';
import { type NotifierMessage, useServices } from '@/shared/services';
import { getSyncStore, RESOURCES, useSession } from '@/shared/sync';

export const accountTabs = {
  Saved: { screen: SavedScreen, linking: 'saved' },
  More: { screen: MoreScreen, linking: 'more' },
};

export const accountScreens = {
  Account: { screen: AccountScreen, linking: 'account' },
  Alerts: { screen: AlertsScreen, linking: 'alerts' },
  Bookmarks: { screen: BookmarksScreen, linking: 'bookmarks' },
  DataSources: { screen: DataSourcesScreen, linking: 'data-sources' },
  LiveShare: { screen: LiveShareScreen, linking: 'follow-my-hike' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  ReviewForm: ReviewFormScreen,
  Reviews: ReviewsScreen,
  Sync: { screen: SyncScreen, linking: 'sync' },
  UserMap: { screen: UserMapScreen, linking: 'my-maps/:mapId' },
  UserMaps: { screen: UserMapsScreen, linking: 'my-maps' },
};

/** Mounted once, inside the navigation container. */
export function AccountListeners(): ReactNode {
  const services = useServices();
  const linkTo = useLinkTo();
  const showToast = useToast();
  const sessionToken = useSession()?.token;
  useAccountUnits();

  const showMessage = useEffectEvent(({ text, path }: NotifierMessage) =>
    showToast({ message: text, action: { label: 'View', onPress: () => linkTo(path) } }),
  );
  useEffect(() => services.notifier.onMessage((message) => showMessage(message)), [services]);
  useEffect(
    () => (sessionToken ? services.notifier.register(sessionToken) : undefined),
    [services, sessionToken],
  );
  useEffect(
    () =>
      getSyncStore(services).subscribe(({ lastSentEntry: entry }, previous) => {
        if (entry?.rejection && entry !== previous.lastSentEntry)
          showMessage({
            text: `${RESOURCES[entry.kind].label} not synced. ${entry.rejection}`,
            path: '/sync',
          });
      }),
    [services],
  );

  return <SignInSheetHost />;
}
