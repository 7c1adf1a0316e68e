import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import {
  ActivitiesScreen,
  ActivityMapScreen,
  ActivityScreen,
  EditActivityScreen,
  ImportScreen,
} from '@/features/activities';
import { AddDeviceScreen, DevicesScreen, SendRoutePage } from '@/features/devices';
import {
  FollowScreen,
  InterruptionPrompt,
  RecordScreen,
  RouteLoader,
  type RouteReference,
  SaveActivityScreen,
} from '@/features/recording';

function SendRouteScreen({ route: { params } }: StaticScreenProps<RouteReference>): ReactNode {
  return (
    <RouteLoader title="Send route" reference={params}>
      {(route) => <SendRoutePage route={route} />}
    </RouteLoader>
  );
}

export const trackTabs = { Record: { screen: RecordScreen, linking: 'record' } };

export const trackScreens = {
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
};

/** Mounted once, inside the navigation container. */
export function TrackListeners(): ReactNode {
  return <InterruptionPrompt />;
}
