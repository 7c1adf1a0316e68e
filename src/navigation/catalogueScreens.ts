import { createNativeStackScreen } from '@react-navigation/native-stack';

import {
  CampsiteScreen,
  CampsitesScreen,
  PlaceMapScreen,
  PlaceScreen,
  WaypointsScreen,
} from '@/features/place-details';

export const catalogueScreens = {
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
};
