import { createNativeStackScreen } from '@react-navigation/native-stack';

import {
  ActivitiesScreen,
  ActivityMapScreen,
  ActivityScreen,
  EditActivityScreen,
  ImportScreen,
} from '@/features/activities';
import { BookmarksScreen } from '@/features/bookmarks';
import { AddDeviceScreen, DevicesScreen } from '@/features/devices';
import { LiveShareScreen } from '@/features/live-share';
import { AddRegionScreen, OfflineScreen, RegionScreen } from '@/features/offline';
import {
  CampsiteScreen,
  CampsitesScreen,
  PlaceMapScreen,
  PlaceScreen,
  WaypointsScreen,
} from '@/features/place-details';
import { FollowScreen, SaveActivityScreen } from '@/features/recording';
import { ReviewFormScreen, ReviewsScreen } from '@/features/reviews';
import { AccountScreen, DataSourcesScreen, PrivacyScreen, SyncScreen } from '@/features/settings';
import { UserMapScreen, UserMapsScreen } from '@/features/user-maps';
import { AlertsScreen } from '@/features/watches';

import { SendRouteScreen } from './SendRouteScreen';

/** The screens that cover the tabs. Only those with a `linking` path can be opened by a link. */
export const stackScreens = {
  Place: createNativeStackScreen({
    screen: PlaceScreen,
    linking: 'places/:placeId',
    // Without an id, navigating from one place to another would replace the page.
    getId: ({ params }) => params.placeId,
  }),
  PlaceMap: { screen: PlaceMapScreen, linking: 'places/:placeId/map' },
  Campsites: { screen: CampsitesScreen, linking: 'places/:placeId/sites' },
  Campsite: { screen: CampsiteScreen, linking: 'places/:placeId/sites/:siteId' },
  Waypoints: WaypointsScreen,

  Offline: { screen: OfflineScreen, linking: 'offline' },
  AddRegion: AddRegionScreen,
  Region: RegionScreen,

  Follow: { screen: FollowScreen, linking: 'follow' },
  SaveActivity: SaveActivityScreen,
  Activities: { screen: ActivitiesScreen, linking: 'activities' },
  Activity: { screen: ActivityScreen, linking: 'activities/:activityId' },
  ActivityMap: ActivityMapScreen,
  EditActivity: EditActivityScreen,
  Import: ImportScreen,
  SendRoute: { screen: SendRouteScreen, linking: 'send-route' },
  Devices: { screen: DevicesScreen, linking: 'devices' },
  AddDevice: AddDeviceScreen,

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
