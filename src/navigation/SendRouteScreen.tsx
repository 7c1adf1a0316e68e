import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SendRoutePage } from '@/features/devices';
import { RouteLoader, type RouteReference } from '@/features/recording';

/** Loads a trail, section or activity for the page that sends it to a device. */
export function SendRouteScreen({
  route: { params },
}: StaticScreenProps<RouteReference>): ReactNode {
  return (
    <RouteLoader title="Send route" reference={params}>
      {(route) => <SendRoutePage route={route} />}
    </RouteLoader>
  );
}
